import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Thumbnail } from '@/components/Thumbnail';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { PlantSummary } from '@/systems/dictionary/PlantSummaries';

interface PlantRowProps {
  plant: PlantSummary;
  onPress(): void;
  size?: 'regular' | 'large';
  trailing?: ReactNode;
  /** A control of its own, beside the row's button. */
  accessory?: ReactNode;
  /** A header above the row, which starts a section. */
  sectionLabel?: string;
}

export function PlantRow({
  plant,
  onPress,
  size = 'regular',
  trailing,
  accessory,
  sectionLabel,
}: PlantRowProps) {
  const isLargeText = useIsLargeText();
  const thumbnailClassName = size === 'large' ? 'h-14 w-14' : 'h-12 w-12';
  return (
    <View>
      {sectionLabel !== undefined && (
        <SectionLabel label={sectionLabel} className="px-4 pb-1 pt-3" />
      )}
      <View className="flex-row">
        <ListRow
          title={plant.scientificName}
          titleClassName="italic"
          subtitle={plant.commonNames.join(', ')}
          leading={
            !isLargeText && (
              <Thumbnail filePath={plant.pictureFilePath} className={thumbnailClassName} />
            )
          }
          trailing={trailing}
          onPress={onPress}
          className={accessory ? 'flex-1 pr-0' : 'flex-1'}
        />
        {accessory}
      </View>
    </View>
  );
}
