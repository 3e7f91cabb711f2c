import type { z } from 'zod';
import { ApiError, faulty, type Detail } from './apiError';

/** No route reads this deep, and deeper values could overflow the stack. */
const MAX_DEPTH = 32;
const MAX_DETAILS = 100;
/** Parsed, three bytes of JSON can take a hundred. No real request comes near this. */
const MAX_VALUES = 2_500_000;
/** PostgreSQL cannot store NUL, and half a surrogate pair is not UTF-8. */
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

const utf8 = new TextDecoder('utf-8', { fatal: true });

/** The decoder drops the byte order mark that Windows tools write. */
export function parseJson(bytes: Buffer): unknown {
  if (hasTooManyValues(bytes)) {
    const limit = `${MAX_VALUES.toLocaleString('en')} values`;
    throw new ApiError(413, 'too_large', `The request is larger than the limit of ${limit}.`);
  }
  try {
    return tidy(JSON.parse(utf8.decode(bytes)));
  } catch (error) {
    throw new ApiError(
      400,
      'invalid_json',
      `This is not valid JSON in UTF-8: ${(error as Error).message}`,
    );
  }
}

/** Counts what can stand before a value, without parsing. */
function hasTooManyValues(bytes: Buffer): boolean {
  if (bytes.length <= MAX_VALUES) return false;
  const [comma, brace, bracket] = Buffer.from(',{[');
  let count = 0;
  return bytes.some(
    (byte) => (byte === comma || byte === brace || byte === bracket) && ++count > MAX_VALUES,
  );
}

/** Makes `null` mean absent, and all text storable. */
export function tidy(value: unknown, depth = 0): unknown {
  if (typeof value === 'string') return value.replace(UNSTORABLE, '\uFFFD');
  if (value === null || depth > MAX_DEPTH) return undefined;
  if (typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map((element) => tidy(element, depth + 1));
  const fields = value as Record<string, unknown>;
  for (const key of Object.keys(fields)) fields[key] = tidy(fields[key], depth + 1);
  return fields;
}

export function validate<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const { data, details } = check(schema, input);
  if (details) throw faulty(400, 'invalid_request', details);
  return data;
}

export function check<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): { data: Output; details?: undefined } | { data?: undefined; details: Detail[] } {
  const result = schema.safeParse(input, { error: explain });
  if (result.success) return { data: result.data };
  return {
    details: result.error.issues
      .slice(0, MAX_DETAILS)
      .map(({ path, message }) => ({ path: path.join('.'), message })),
  };
}

function explain(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) return 'This is required.';
  if (issue.code !== 'invalid_format') return undefined;
  if (issue.format === 'date') return 'Expected a date that exists, written like 2027-01-31.';
  if (issue.format !== 'datetime') return undefined;
  return /^[\d-]{10}T[\d:.]+$/.test(String(issue.input))
    ? 'This time has no offset, so it is ambiguous. Add one, as in 2027-01-31T07:30:00+01:00.'
    : 'Expected a time that exists, written like 2027-01-31T07:30:00+01:00.';
}
