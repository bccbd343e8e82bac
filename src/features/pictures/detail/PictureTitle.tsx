import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { PictureDetails } from '@/systems/pictures/PictureQueries';
import { joinDetails } from '@/utils/formatText';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** The plant and list of a picture. The plant leads to its dictionary entry. */
export function PictureTitle({ picture }: { picture: PictureDetails }) {
  const navigation = useNavigation();
  const { entryId } = picture;
  const titleClassName = mergeClassNames(
    'font-medium text-content',
    useIsCompact() ? 'text-base' : 'text-xl'
  );
  const subtitle = (
    <Text className="text-sm text-content-muted">
      {joinDetails(picture.commonName, picture.listName)}
    </Text>
  );

  if (entryId === null) {
    return (
      <View>
        <Text className={titleClassName}>Unlabelled</Text>
        {subtitle}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Entry', { entryId })}
      className="active:opacity-60"
    >
      <View className="flex-row items-center gap-1">
        <Text className={mergeClassNames(titleClassName, 'shrink italic')}>
          {picture.scientificName}
        </Text>
        <Icon icon={ChevronRight} color="content-muted" size={18} />
      </View>
      {subtitle}
    </Pressable>
  );
}
