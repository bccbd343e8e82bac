import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSubmitAndLeave } from '@/components/forms/useSubmitAndLeave';
import { useProgress } from '@/components/overlays/useProgress';
import type { ImportReview } from '@/features/import/readImportReview';
import { useRuntime } from '@/hooks/useRuntime';
import { commitImport } from '@/systems/import/CommitImport';
import type { ImportDraft } from '@/systems/import/ImportDraft';
import { plantListSchema } from '@/systems/lists/PlantListSchema';
import { getQuotaStatus } from '@/systems/purchases/Quota';
import { formatCount, joinDetails } from '@/utils/formatText';

const importFormSchema = plantListSchema
  .pick({ name: true })
  .extend({ isMarkerOptionChecked: z.boolean() });

export type ImportFormValues = z.infer<typeof importFormSchema>;

function formatContents({ plants, markers, pictures }: ImportDraft): string {
  return joinDetails(
    formatCount(plants.length, 'plant'),
    markers.length > 0 && formatCount(markers.length, 'marker'),
    pictures.length > 0 && formatCount(pictures.length, 'picture')
  );
}

/** `submitForm` commits the draft and opens its list. At the quota, it opens Upgrade instead. */
export function useImportForm({ job, draft, markerOption }: ImportReview, initialListName: string) {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const runWithProgress = useProgress();
  const form = useForm({
    resolver: zodResolver(importFormSchema),
    defaultValues: { name: initialListName, isMarkerOptionChecked: false },
  });

  const { submitForm } = useSubmitAndLeave(form, async ({ name, isMarkerOptionChecked }) => {
    const quota = await getQuotaStatus(runtime.database);
    if (!quota.canCreateList) {
      navigation.navigate('Upgrade', {});
      return null;
    }
    const confirmedDraft = {
      ...draft,
      list: { ...draft.list, name },
      markers: markerOption?.selectMarkers(draft.markers, isMarkerOptionChecked) ?? draft.markers,
    };
    const list = await runWithProgress('Importing the list', (monitor) =>
      commitImport(runtime, job, confirmedDraft, monitor)
    );
    const detail = formatContents(confirmedDraft);
    runtime.overlays.showBanner({ tone: 'success', title: 'List imported', detail });
    return StackActions.replace('ListDetail', { listId: list.id });
  });

  return { form, submitForm };
}
