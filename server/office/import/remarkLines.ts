import { toLine, type Detail } from '../../http/apiError';

const NAMED_PER_LINE = 10;

/** One line for each kind of remark: the first in full, then how often it comes, and where else. */
export function remarkLines(remarks: Detail[]): string[] {
  const kinds = new Map<string, [Detail, ...Detail[]]>();
  for (const remark of remarks) {
    // A folded remark is named by its item's id. One about a column or field has only what it quotes.
    const wording = remark.id ? remark.message.replace(/"[^"]*"/g, '') : remark.message;
    const kind = remark.path.replace(/\d+/g, '') + wording;
    const alike = kinds.get(kind);
    if (alike) alike.push(remark);
    else kinds.set(kind, [remark]);
  }
  return [...kinds.values()].map(([first, ...others]) => toLine(first) + repeats(others));
}

function repeats(others: Detail[]): string {
  if (others.length === 0) return '';
  const named = others.slice(0, NAMED_PER_LINE).map(({ path, id }) => id ?? path);
  const more = others.length > NAMED_PER_LINE ? ', …' : '';
  return ` (${others.length + 1} times: also ${[...new Set(named)].join(', ')}${more})`;
}
