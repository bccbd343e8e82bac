import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_LONG_TEXT_LENGTH,
} from '@/systems/validation/TextSchemas';

export const MAX_LIST_NAME_LENGTH = 80;
const MAX_PLACE_LENGTH = 200;

export const plantListSchema = z.object({
  name: createRequiredTextSchema(MAX_LIST_NAME_LENGTH, 'Give the list a name.'),
  place: createOptionalTextSchema(MAX_PLACE_LENGTH),
  description: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
});

export type PlantListInput = z.input<typeof plantListSchema>;
