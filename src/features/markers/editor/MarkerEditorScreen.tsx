import { Screen } from '@/components/Screen';
import { MarkerForm } from '@/features/markers/editor/MarkerForm';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLeaveWhenDeleted } from '@/hooks/useLeaveWhenDeleted';
import { getMarkerDraft } from '@/systems/markers/MarkerDraft';
import type { ScreenProps } from '@/types/Routes';

export function MarkerEditorScreen({ route }: ScreenProps<'MarkerEditor'>) {
  const { listId, markerId } = route.params;
  const draft = useDatabaseQuery(getMarkerDraft, route.params);
  useLeaveWhenDeleted(draft === null);
  return draft ? <MarkerForm listId={listId} markerId={markerId} draft={draft} /> : <Screen />;
}
