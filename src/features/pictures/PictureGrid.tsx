import type { ReactElement, ReactNode } from 'react';
import { TileList } from '@/features/pictures/grid/TileList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getPicturePage } from '@/systems/pictures/PictureQueries';
import type { PictureFilter } from '@/types/Models';

interface PictureGridProps {
  filter: PictureFilter;
  columnCount: number;
  /** Scrolls with the tiles, at the full width of the screen. */
  header?: ReactNode;
  emptyState: ReactElement;
}

/** The matching pictures, newest first, without sections or selection. */
export function PictureGrid({ filter, ...listProps }: PictureGridProps) {
  const pictures = usePagedQuery(getPicturePage, filter);
  return <TileList {...listProps} pictures={pictures} sequence={{ filter, sortOrder: 'date' }} />;
}
