import { distance } from 'fastest-levenshtein';
import type { Detail } from '../../http/apiError';
import type { Row } from './rows';

export const MOST_UNKNOWN_NAMES = 50;
const LONGEST_QUOTED = 60;
const MOST_TYPOS = 2;

/** Leaves what tells two names apart, so that `Care notes` is `careNotes`. */
export function plainName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

/** The warning for a field or column that is not read, with the name that was probably meant. */
export function unknownName(kind: 'field' | 'column', name: string, known: string[]): string {
  const quoted = name.slice(0, LONGEST_QUOTED);
  const typos = (other: string): number => distance(plainName(quoted), plainName(other));
  const [meant] = known
    .filter((other) => typos(other) <= Math.min(MOST_TYPOS, other.length / 2))
    .sort((a, b) => typos(a) - typos(b));
  return `"${quoted}" is no ${kind}, and was ignored.${meant ? ` Did you mean "${meant}"?` : ''}`;
}

/** One warning for each unknown field of these rows, where it first comes. */
export function unknownFields(rows: Row[], known: string[]): Detail[] {
  const seen = new Set(known);
  const warnings: Detail[] = [];
  for (const { value, locate } of rows) {
    if (typeof value !== 'object' || Array.isArray(value)) continue;
    for (const name of Object.keys(value ?? {}).filter((each) => !seen.has(each))) {
      if (warnings.length >= MOST_UNKNOWN_NAMES) return warnings;
      seen.add(name);
      const path = locate(name.slice(0, LONGEST_QUOTED));
      warnings.push({ path, message: unknownName('field', name, known) });
    }
  }
  return warnings;
}
