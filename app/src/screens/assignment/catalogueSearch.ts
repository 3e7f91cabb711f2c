import type { ServiceCatalogItem } from '@social-care-shift/core';

/** Finds the items whose code or label holds every typed word, in any order. */
export function searchCatalogue(
  catalogue: readonly ServiceCatalogItem[],
  query: string,
): ServiceCatalogItem[] {
  const words = query.split(/\s+/).map(fold);
  return catalogue.filter(({ code, label }) => {
    const text = fold(`${code} ${label}`);
    return words.every((word) => text.includes(word));
  });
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
