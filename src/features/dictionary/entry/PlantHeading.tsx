import { Text, View } from 'react-native';
import { TitleText } from '@/components/TitleText';
import { PlantLinks } from '@/features/dictionary/links/PlantLinks';
import type { DictionaryEntry } from '@/types/Models';
import { joinDetails } from '@/utils/formatText';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface PlantHeadingProps {
  entry: DictionaryEntry;
  className?: string;
}

/** A plant's names and family above its links. */
export function PlantHeading({ entry, className }: PlantHeadingProps) {
  const subtitle = joinDetails(entry.commonNames.join(', '), entry.family);
  return (
    <View className={mergeClassNames('gap-1 px-4 pb-2', className)}>
      <TitleText selectable className="italic">
        {entry.scientificName}
      </TitleText>
      {subtitle !== '' && <Text className="text-base text-content-muted">{subtitle}</Text>}
      <PlantLinks scientificName={entry.scientificName} />
    </View>
  );
}
