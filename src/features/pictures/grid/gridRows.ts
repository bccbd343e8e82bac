import type { PictureSummary } from '@/systems/pictures/PictureQueries';
import type { PictureSection, SectionedPicture } from '@/systems/pictures/PictureSections';

/** With each tile's own padding, this makes the 16 pt screen margin. */
export const GRID_PADDING = 13;

export interface GridPicture extends PictureSummary {
  /** Absent in a grid without section headers. */
  section?: PictureSection;
}

export type GridRow =
  | { kind: 'header'; key: string; firstPicture: SectionedPicture }
  | { kind: 'tiles'; key: string; firstIndex: number; pictures: GridPicture[] };

/** Arranges `pictures` in rows of up to `columnCount`. Each section starts with a header row. */
export function buildGridRows(pictures: GridPicture[], columnCount: number): GridRow[] {
  const rows: GridRow[] = [];
  for (const [index, picture] of pictures.entries()) {
    const { section } = picture;
    if (section && picture[section.field] !== pictures[index - 1]?.[section.field]) {
      rows.push({ kind: 'header', key: `header ${index}`, firstPicture: { ...picture, section } });
    }
    const lastRow = rows.at(-1);
    if (lastRow?.kind === 'tiles' && lastRow.pictures.length < columnCount) {
      lastRow.pictures.push(picture);
    } else {
      rows.push({ kind: 'tiles', key: `tiles ${index}`, firstIndex: index, pictures: [picture] });
    }
  }
  return rows;
}
