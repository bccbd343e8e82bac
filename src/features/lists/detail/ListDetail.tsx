import { ListDetailLayout } from '@/features/lists/detail/ListDetailLayout';
import { usePlantContent } from '@/features/lists/plants/usePlantContent';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';

export function ListDetail({ list }: { list: PlantListDetails }) {
  const plantContent = usePlantContent(list);
  return <ListDetailLayout list={list} toggle={null} content={plantContent} />;
}
