import type { ReactNode } from 'react';
import { SelectableTileList } from '@/features/pictures/grid/SelectableTileList';
import type { Selection } from '@/hooks/createSelection';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getSectionedPicturePage } from '@/systems/pictures/PictureSections';
import type { PictureSequence } from '@/systems/pictures/PictureSequences';

interface SectionedGridProps {
  sequence: PictureSequence;
  selection: Selection;
  emptyState: ReactNode;
}

/** Large previews under a header for each day or plant. */
export function SectionedGrid(props: SectionedGridProps) {
  const pictures = usePagedQuery(getSectionedPicturePage, props.sequence);
  return <SelectableTileList {...props} pictures={pictures} columnCount={2} />;
}
