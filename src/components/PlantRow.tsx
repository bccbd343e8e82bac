import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Thumbnail';
import type { PlantSummary } from '@/systems/dictionary/PlantSummaries';

interface PlantRowProps {
  plant: PlantSummary;
  onPress(): void;
  size?: 'regular' | 'large';
  trailing?: ReactNode;
}

export function PlantRow({ plant, onPress, size = 'regular', trailing }: PlantRowProps) {
  const thumbnailClassName = size === 'large' ? 'h-14 w-14' : 'h-12 w-12';
  return (
    <ListRow
      title={plant.scientificName}
      titleClassName="italic"
      subtitle={plant.commonNames.join(', ')}
      leading={<Thumbnail filePath={plant.pictureFilePath} className={thumbnailClassName} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
