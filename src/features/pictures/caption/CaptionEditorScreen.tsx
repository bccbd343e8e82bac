import { Screen } from '@/components/Screen';
import { CaptionForm } from '@/features/pictures/caption/CaptionForm';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLeaveWhenDeleted } from '@/hooks/useLeaveWhenDeleted';
import { getPictureDetails } from '@/systems/pictures/PictureQueries';
import type { ScreenProps } from '@/types/Routes';

export function CaptionEditorScreen({ route }: ScreenProps<'CaptionEditor'>) {
  const picture = useDatabaseQuery(getPictureDetails, route.params.pictureId);
  useLeaveWhenDeleted(picture === null);
  return picture ? <CaptionForm picture={picture} /> : <Screen />;
}
