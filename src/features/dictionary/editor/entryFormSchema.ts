import type { Control } from 'react-hook-form';
import { z } from 'zod';
import {
  type DictionaryEntryFields,
  dictionaryEntrySchema,
  MAX_PLANT_NAME_LENGTH,
  sanitizeName,
} from '@/systems/dictionary/DictionaryEntrySchema';
import { createOptionalTextSchema } from '@/systems/validation/TextSchemas';

/** `useFieldArray` needs an object for each row. A blank row is dropped, not an error. */
const commonNameRowSchema = z.object({
  name: z.preprocess(sanitizeName, createOptionalTextSchema(MAX_PLANT_NAME_LENGTH)),
});

export const entryFormSchema = dictionaryEntrySchema.extend({
  commonNames: z
    .array(commonNameRowSchema)
    .transform((rows) => rows.flatMap((row) => row.name ?? [])),
});

export type EntryFormValues = z.input<typeof entryFormSchema>;
export type EntryFormControl = Control<EntryFormValues, unknown, DictionaryEntryFields>;

export function createFormValues(fields: Partial<DictionaryEntryFields>): EntryFormValues {
  const commonNames = fields.commonNames?.length ? fields.commonNames : [''];
  return {
    scientificName: fields.scientificName ?? '',
    commonNames: commonNames.map((name) => ({ name })),
    family: fields.family ?? '',
    description: fields.description ?? '',
    habitat: fields.habitat ?? '',
    bloomMonths: fields.bloomMonths ?? [],
  };
}
