import { idSchema, quantitySchema } from '@social-care-shift/core/wire';
import { z } from 'zod';

// Back offices spell the same value in many ways. Whatever has one possible meaning is accepted.

/** Trims, reads whole numbers as text, takes blank for absent, and then applies `respell`. */
export function lenient<Output>(
  schema: z.ZodType<Output>,
  respell: (text: string) => unknown = (text) => text,
): z.ZodType<Output> {
  return z.preprocess((value) => {
    if (typeof value !== 'string' && !Number.isSafeInteger(value)) return value;
    const text = String(value).trim();
    return text ? respell(text) : undefined;
  }, schema);
}

export function optional<Output>(
  schema: z.ZodType<Output>,
): z.ZodOptional<z.ZodType<Output | undefined>> {
  const isBlank = (value: unknown): boolean => typeof value === 'string' && !value.trim();
  return z
    .preprocess((value) => (isBlank(value) ? undefined : value), schema.optional())
    .optional();
}

/** Stops reading at the limit, so that a huge list costs no more than a long one. */
export function listOf<Output>(schema: z.ZodType<Output>, limit: number): z.ZodType<Output[]> {
  return z.preprocess(
    (value) => (Array.isArray(value) ? (value.slice(0, limit + 1) as unknown[]) : value),
    z.array(schema).max(limit),
  );
}

export function choice<Output>(schema: z.ZodType<Output>): z.ZodType<Output> {
  return lenient(schema, (text) => text.toLowerCase());
}

export const id = lenient(idSchema);

const TRUTH = new Map([
  ...['true', '1', 'yes', 'y', 'x', 'ja', 'j', 'wahr'].map((word) => [word, true] as const),
  ...['false', '0', 'no', 'n', 'nein', 'falsch'].map((word) => [word, false] as const),
]);
export const yesOrNo = lenient(
  z.boolean('Expected yes or no.'),
  (text) => TRUTH.get(text.toLowerCase()) ?? text,
);

/** `1,000` could be one or a thousand, so text with three decimals is not read as a number. */
export const quantity = lenient(quantitySchema, (text) =>
  /^-?\d+([.,]\d{1,2})?$/.test(text) ? Number(text.replace(',', '.')) : text,
);
