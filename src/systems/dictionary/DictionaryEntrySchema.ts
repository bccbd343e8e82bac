import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_LONG_TEXT_LENGTH,
} from '@/systems/validation/TextSchemas';

export const MAX_PLANT_NAME_LENGTH = 200;

export const dictionaryEntrySchema = z.object({
  scientificName: createRequiredTextSchema(
    MAX_PLANT_NAME_LENGTH,
    'The scientific name is missing.'
  ),
  commonNames: z
    .array(createRequiredTextSchema(MAX_PLANT_NAME_LENGTH, 'A common name is empty.'))
    .default([]),
  family: createOptionalTextSchema(MAX_PLANT_NAME_LENGTH),
  description: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
  habitat: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
  bloomMonths: z.array(z.int().min(1).max(12)).default([]),
});

export type DictionaryEntryInput = z.input<typeof dictionaryEntrySchema>;
export type DictionaryEntryFields = z.output<typeof dictionaryEntrySchema>;
