import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Thumbnail } from '@/components/Thumbnail';
import { usePlantChoice } from '@/features/dictionary/choice/usePlantChoice';
import { PlantLinks } from '@/features/dictionary/links/PlantLinks';
import type { MarkerFormApi } from '@/features/markers/editor/useMarkerForm';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getMarkerPlant } from '@/systems/markers/MarkerQueries';

export function PlantField({ form, listId }: { form: MarkerFormApi; listId: string }) {
  const choosePlant = usePlantChoice();
  const entryId = useWatch({ control: form.control, name: 'entryId' });
  const plant = useDatabaseQuery(getMarkerPlant, listId, entryId ?? null);

  const changePlant = useAction(async () => {
    const chosenPlant = await choosePlant({ title: 'Which plant is here?', listId });
    if (!chosenPlant) {
      return;
    }
    form.setValue('entryId', chosenPlant.id, { shouldDirty: true });
    // The title follows the plant until the user writes one.
    const title = form.getValues('title').trim();
    if (title === '' || title === plant?.scientificName) {
      form.setValue('title', chosenPlant.scientificName, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  });

  return (
    <View>
      <SectionLabel label="Plant (optional)" />
      <View className="flex-row items-center rounded-xl bg-surface-raised">
        <ListRow
          title={plant?.scientificName ?? 'Choose a plant'}
          titleClassName={plant ? 'italic' : 'font-normal text-content-muted'}
          leading={<Thumbnail filePath={plant?.pictureFilePath ?? null} className="h-9 w-9" />}
          trailing={!plant && <Icon icon={ChevronRight} color="content-muted" />}
          onPress={changePlant}
          className="flex-1 px-2"
        />
        {plant && (
          <IconButton
            icon={X}
            label="Remove plant"
            variant="plain"
            iconSize={18}
            onPress={() => form.setValue('entryId', null, { shouldDirty: true })}
          />
        )}
      </View>
      {plant && (
        <View className="-mb-2 pt-0.5">
          <PlantLinks scientificName={plant.scientificName} />
        </View>
      )}
    </View>
  );
}
