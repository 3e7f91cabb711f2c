import { InvalidArgumentError } from 'commander';

/** Takes 2027-01-31 and 31.01.2027, and nothing that could mean two days. */
export function parseDay(typed: string): string {
  const day = typed
    .trim()
    .replace(/^(\d\d?)\.(\d\d?)\.(\d{4})$/, '$3-$2-$1')
    .replace(/\b\d\b/g, '0$&');
  const parsed = new Date(`${day}T00:00Z`);
  if (parsed.toJSON()?.slice(0, 10) === day) return day;
  throw new InvalidArgumentError('Write a date that exists, like 2027-01-31.');
}
