/** Finds the items whose text holds every typed word, in any order. */
export function search<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => string,
): Item[] {
  const words = wordsOf(query);
  return items.filter((item) => {
    const text = fold(textOf(item));
    return words.every((word) => text.includes(word));
  });
}

/** "Müller-Schulz, Eva" has the words of "eva mueller schulz". */
export function hasSameWords(a: string, b: string): boolean {
  return wordsOf(a).sort().join() === wordsOf(b).sort().join();
}

function wordsOf(text: string): string[] {
  return text
    .split(/[\s,.-]+/)
    .map(fold)
    .filter(Boolean);
}

/** "Strümpfe", "struempfe" and "STRUMPFE" all become "strumpfe", and "LK 2" becomes "lk2". */
function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s.,/()-]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1');
}
