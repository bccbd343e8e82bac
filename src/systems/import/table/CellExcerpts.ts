import { collapseWhitespace } from '@/utils/formatText';

const EXCERPT_LENGTH = 60;

/** Shortens a cell to one line that includes the character at `focusIndex`. */
export function formatExcerpt(cell: string, focusIndex = 0): string {
  const start = focusIndex < EXCERPT_LENGTH ? 0 : focusIndex - EXCERPT_LENGTH / 2;
  const end = start + EXCERPT_LENGTH;
  const text = collapseWhitespace(cell.slice(start, end));
  return `${start > 0 ? '…' : ''}${text}${end < cell.length ? '…' : ''}`;
}

/** Shortens a cell to the part that depends on its encoding. */
export function formatNonAsciiExcerpt(cell: string): string {
  return formatExcerpt(cell, cell.search(/[\u0080-\uFFFF]/));
}
