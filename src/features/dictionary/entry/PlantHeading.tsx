import { Text, View } from 'react-native';
import { TITLE_MAX_FONT_SCALE } from '@/components/LargeTitle';
import { PlantLinks } from '@/features/dictionary/links/PlantLinks';
import type { DictionaryEntry } from '@/types/Models';
import { joinDetails } from '@/utils/formatText';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** About two lines of 30 pt text. */
const MAX_LARGE_NAME_LENGTH = 40;

interface PlantHeadingProps {
  entry: DictionaryEntry;
  className?: string;
}

/** A plant's names and family above its links. */
export function PlantHeading({ entry, className }: PlantHeadingProps) {
  const subtitle = joinDetails(entry.commonNames.join(', '), entry.family);
  const isLong = entry.scientificName.length > MAX_LARGE_NAME_LENGTH;
  return (
    <View className={mergeClassNames('gap-1 px-4 pb-2', className)}>
      <Text
        role="heading"
        selectable
        maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
        className={mergeClassNames(
          'font-semibold italic tracking-tight text-content',
          isLong ? 'text-xl' : 'text-3xl'
        )}
      >
        {entry.scientificName}
      </Text>
      {subtitle !== '' && <Text className="text-base text-content-muted">{subtitle}</Text>}
      <PlantLinks scientificName={entry.scientificName} />
    </View>
  );
}
