import type { z } from 'zod';
import {
  dictionaryEntrySchema,
  MAX_PLANT_NAME_LENGTH,
} from '@/systems/dictionary/DictionaryEntrySchema';
import { splitCommonNames } from '@/systems/import/FormulaEscaping';
import { InvalidRowError } from '@/systems/import/ImportErrors';
import { formatExcerpt } from '@/systems/import/table/CellExcerpts';
import { formatNumber } from '@/utils/formatText';

/** Returns the parsed value, or throws `InvalidRowError` with the schema's message. */
export function parseField<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const messages = result.error.issues.map((issue) =>
    issue.code === 'too_big'
      ? `“${formatExcerpt(String(value))}” is longer than ${formatNumber(Number(issue.maximum))} characters.`
      : issue.message
  );
  throw new InvalidRowError(messages[0] ?? result.error.message);
}

/** Returns the name with single spaces. Throws `InvalidRowError` when it is blank or too long. */
export function parseScientificName(cell: string): string {
  return parseField(dictionaryEntrySchema.shape.scientificName, cell);
}

/** A comma can be part of a name, so it separates names only in text that is too long for one. */
function splitOverlongName(name: string): string[] {
  return name.length > MAX_PLANT_NAME_LENGTH ? splitCommonNames(name.replaceAll(',', ';')) : [name];
}

/** Splits a cell at its semicolons. Throws `InvalidRowError` when a name is too long. */
export function parseCommonNames(cell: string): string[] {
  return splitCommonNames(parseLongText(cell) ?? '')
    .flatMap(splitOverlongName)
    .map((name) => parseField(dictionaryEntrySchema.shape.commonNames.unwrap().element, name));
}

/** Returns null for a blank cell. Throws `InvalidRowError` when it is too long. */
export function parseFamily(cell: string): string | null {
  return cell === '' ? null : parseField(dictionaryEntrySchema.shape.family, cell);
}

/** Reads a description or notes, as `parseFamily` does. */
export function parseLongText(cell: string): string | null {
  return cell === '' ? null : parseField(dictionaryEntrySchema.shape.description, cell);
}
