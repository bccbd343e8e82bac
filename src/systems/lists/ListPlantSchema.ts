import { z } from 'zod';
import { createOptionalTextSchema, MAX_LONG_TEXT_LENGTH } from '@/systems/validation/TextSchemas';

export const listPlantSchema = z.object({
  notes: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
});

export type ListPlantInput = z.input<typeof listPlantSchema>;
