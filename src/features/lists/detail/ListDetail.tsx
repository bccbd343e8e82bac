import { useObservable, useValue } from '@legendapp/state/react';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ListDetailLayout } from '@/features/lists/detail/ListDetailLayout';
import { usePlantContent } from '@/features/lists/plants/usePlantContent';
import { useMarkerContent } from '@/features/markers/list/useMarkerContent';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { formatNumber } from '@/utils/formatText';

export function ListDetail({ list }: { list: PlantListDetails }) {
  const view$ = useObservable<'plants' | 'markers'>('plants');
  const view = useValue(view$);
  const plantContent = usePlantContent(list);
  const markerContent = useMarkerContent(list, view === 'markers');

  const toggle = (
    <SegmentedControl
      label="View"
      options={[
        { value: 'plants', label: `Plants ${formatNumber(list.plantCount)}` },
        { value: 'markers', label: `Markers ${formatNumber(list.markerCount)}` },
      ]}
      value={view}
      onChange={(selectedView) => view$.set(selectedView)}
    />
  );
  if (view === 'markers') {
    return <ListDetailLayout list={list} toggle={toggle} content={markerContent} />;
  }
  return <ListDetailLayout list={list} toggle={toggle} content={plantContent} />;
}
