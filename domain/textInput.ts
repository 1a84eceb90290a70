import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Fill this in.')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

/** Wraps schema so that blank text parses to null. */
export function allowBlankText<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
