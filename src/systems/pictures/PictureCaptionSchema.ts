import { z } from 'zod';
import { createOptionalTextSchema, MAX_LONG_TEXT_LENGTH } from '@/systems/validation/TextSchemas';

export const pictureCaptionSchema = z.object({
  caption: createOptionalTextSchema(MAX_LONG_TEXT_LENGTH),
});

export type PictureCaptionInput = z.input<typeof pictureCaptionSchema>;
