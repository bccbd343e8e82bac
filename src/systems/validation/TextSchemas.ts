import { z } from 'zod';
import { collapseWhitespace, formatNumber, normalizeLineEndings } from '@/utils/formatText';

export const MAX_LONG_TEXT_LENGTH = 100_000;

function formatLengthMessage(maxLength: number): string {
  return `Use at most ${formatNumber(maxLength)} characters.`;
}

/** SQLite's text functions stop at a NUL character, and a CSV import reads every line end as LF. */
const textSchema = z.string().overwrite((text) => normalizeLineEndings(text.replaceAll('\0', '')));

/** One line of required text, with its whitespace collapsed. */
export function createRequiredTextSchema(maxLength: number, emptyMessage: string) {
  return textSchema
    .overwrite(collapseWhitespace)
    .min(1, emptyMessage)
    .max(maxLength, formatLengthMessage(maxLength));
}

/** Trimmed text. Blank and missing values become null. */
export function createOptionalTextSchema(maxLength: number) {
  return textSchema
    .trim()
    .max(maxLength, formatLengthMessage(maxLength))
    .nullish()
    .transform((text) => text || null);
}
