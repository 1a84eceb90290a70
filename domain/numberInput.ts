import { z } from 'zod';

// Commas must separate thousands, so that "12,5" is refused instead of being read as 125.
const NUMBER_PATTERN = /^[+-]?(\d{1,3}(,\d{3})+|\d*)(\.\d*)?$/;

/** Reads a number as people type it, such as "$1,050.50" or "12%". Returns null for other text. */
export function parseNumberInput(text: string): number | null {
  const bareText = text.replace(/[$%\s]/g, '').replace('−', '-');
  if (!NUMBER_PATTERN.test(bareText) || !/\d/.test(bareText)) return null;
  return Number(bareText.replace(/,/g, ''));
}

interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
  /** Shown for any refused text. It names the range. */
  message: string;
}

export function createNumberSchema({
  min,
  max,
  isInteger,
  message,
}: NumberRange): z.ZodType<number, string> {
  const rangeSchema = z.number(message).min(min, message).max(max, message);
  return z
    .string()
    .transform(parseNumberInput)
    .pipe(isInteger ? rangeSchema.int(message) : rangeSchema);
}
