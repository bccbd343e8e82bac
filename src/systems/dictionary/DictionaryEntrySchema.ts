import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_LONG_TEXT_LENGTH,
} from '@/systems/validation/TextSchemas';
import { collapseWhitespace } from '@/utils/formatText';

export const MAX_PLANT_NAME_LENGTH = 200;

const CONTROL_CHARACTER = /\p{Cc}/gu;
/** The soft hyphen and the zero-width space, which text copied from web pages contains. */
const INVISIBLE_CHARACTER = /[\u00ad\u200b]/g;

/** Reduces `name` to one line of visible text with single spaces. */
export function sanitizeName(name: string): string {
  return collapseWhitespace(name.replace(CONTROL_CHARACTER, ' ').replace(INVISIBLE_CHARACTER, ''));
}

function createNameSchema(emptyMessage: string) {
  return z
    .string()
    .overwrite(sanitizeName)
    .pipe(createRequiredTextSchema(MAX_PLANT_NAME_LENGTH, emptyMessage));
}

export const dictionaryEntrySchema = z.object({
  scientificName: createNameSchema('The scientific name is missing.'),
  commonNames: z.array(createNameSchema('A common name is empty.')).default([]),
  family: createOptionalTextSchema(MAX_PLANT_NAME_LENGTH),
  description: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
  habitat: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
  bloomMonths: z.array(z.int().min(1).max(12)).default([]),
});

export type DictionaryEntryInput = z.input<typeof dictionaryEntrySchema>;
export type DictionaryEntryFields = z.output<typeof dictionaryEntrySchema>;
