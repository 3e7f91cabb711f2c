import { InvalidArgumentError } from 'commander';
import { readDay } from '../office/import/spelling';

/** Takes 2027-01-31 and 31.01.2027, and nothing that could mean two days. */
export function parseDay(typed: string): string {
  const day = readDay(typed);
  if (day && /\d{4}/.test(typed)) return day;
  throw new InvalidArgumentError('Write a date that exists, like 2027-01-31.');
}
