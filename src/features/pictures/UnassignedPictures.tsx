import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LargeTitle } from '@/components/LargeTitle';
import { NavigationBar } from '@/components/NavigationBar';
import { SelectableTileList } from '@/features/pictures/grid/SelectableTileList';
import { PictureHeaderActions } from '@/features/pictures/PictureHeaderActions';
import { SelectionHeader } from '@/features/pictures/selection/SelectionHeader';
import { SelectionToolbar } from '@/features/pictures/selection/SelectionToolbar';
import { createSelection } from '@/hooks/createSelection';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { PlantListSummary } from '@/systems/lists/PlantListQueries';
import { getPicturePage } from '@/systems/pictures/PictureQueries';
import { formatCount, joinDetails } from '@/utils/formatText';

const EMPTY_STATE = {
  icon: Inbox,
  title: 'Nothing to file',
  detail: 'Pictures that you take or import outside a list collect here.',
};

function formatSubtitle(pictureCount: number): string {
  const pronoun = pictureCount === 1 ? 'it' : 'them';
  return joinDetails(
    formatCount(pictureCount, 'picture'),
    pictureCount > 0 && `label ${pronoun}, then move ${pronoun} to a list`
  );
}

export function UnassignedPictures({ list }: { list: PlantListSummary }) {
  const filter = { listId: list.id };
  const pictures = usePagedQuery(getPicturePage, filter);
  const [selection] = useState(createSelection);

  return (
    <>
      <SelectionHeader selection={selection} filter={filter}>
        <NavigationBar trailing={<PictureHeaderActions />} />
      </SelectionHeader>
      <LargeTitle title="Unassigned" subtitle={formatSubtitle(list.pictureCount)} />
      <SelectableTileList
        pictures={pictures}
        sequence={{ filter, sortOrder: 'date' }}
        columnCount={3}
        selection={selection}
        emptyState={<EmptyState {...EMPTY_STATE} />}
      />
      <SelectionToolbar selection={selection} listId={list.id}>
        {list.pictureCount > 0 && (
          <BottomBar>
            <Button label="Select pictures" onPress={selection.startSelection} className="flex-1" />
          </BottomBar>
        )}
      </SelectionToolbar>
    </>
  );
}
