import { useNavigation } from '@react-navigation/native';
import { Pressable, Text, View } from 'react-native';
import { CoverCaption } from '@/components/covers/CoverCaption';
import { CoverImage } from '@/components/covers/CoverImage';
import type { PlantListSummary } from '@/systems/lists/PlantListQueries';
import { formatCount, joinDetails } from '@/utils/formatText';

export function ListCard({ list }: { list: PlantListSummary }) {
  const navigation = useNavigation();
  const counts = joinDetails(
    formatCount(list.plantCount, 'plant'),
    formatCount(list.pictureCount, 'picture')
  );
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
      className="mx-4 mb-3 min-h-[164px] justify-end overflow-hidden rounded-2xl active:opacity-80"
    >
      <CoverImage filePath={list.coverFilePath} variant="card" />
      <CoverCaption hasPicture={list.coverFilePath !== null}>
        <Text numberOfLines={3} className="text-xl font-semibold leading-6 text-on-picture">
          {list.name}
        </Text>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text className="text-sm text-on-picture">{counts}</Text>
          <Text numberOfLines={1} className="shrink text-sm text-on-picture">
            {list.place}
          </Text>
        </View>
      </CoverCaption>
    </Pressable>
  );
}
