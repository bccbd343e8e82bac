import { useNavigation } from '@react-navigation/native';
import { PictureCount } from '@/components/PictureCount';
import { PlantRow } from '@/components/PlantRow';
import type { ListPlantSummary } from '@/systems/lists/ListPlantQueries';

interface ListPlantRowProps {
  listId: string;
  plant: ListPlantSummary;
}

export function ListPlantRow({ listId, plant }: ListPlantRowProps) {
  const navigation = useNavigation();
  return (
    <PlantRow
      plant={plant}
      size="large"
      trailing={<PictureCount count={plant.pictureCount} />}
      onPress={() => navigation.navigate('ListPlant', { listId, entryId: plant.id })}
    />
  );
}
