import type { Employee } from '@social-care-shift/core';

const KEY_PREFIX = /^account\/[^/]+\/[^/]+\//;
const SET_ASIDE = '.aside';

/** The prefix of every key that belongs to one employee of one organisation. */
export function keyPrefixOf({ orgId, id }: Employee): string {
  return `account/${encodeURIComponent(orgId)}/${encodeURIComponent(id)}/`;
}

export function keyPrefixesIn(keys: readonly string[]): string[] {
  return [...new Set(keys.flatMap((key) => KEY_PREFIX.exec(key)?.[0] ?? []))];
}

/** A text that cannot be read cannot be moved either. This marker makes the app pass it by. */
export function setAsideMarker(key: string): string {
  return key + SET_ASIDE;
}

export interface EmployeeKeys {
  journal: string;
  plan: string;
  drafts: string;
  signedItems: string[];
  signedItem(itemId: string): string;
  /** Left by format 1. */
  shelves: string[];
  setAside: string[];
}

export function employeeKeys(prefix: string, existing: ReadonlySet<string>): EmployeeKeys {
  const isSetAside = (key: string): boolean =>
    key.endsWith(SET_ASIDE) || existing.has(setAsideMarker(key));
  const under = (folder: string): string[] =>
    [...existing].filter((key) => key.startsWith(folder) && !isSetAside(key));
  const inUse = (name: string, first = name): string => {
    let key = prefix + first;
    for (let generation = 2; isSetAside(key); generation++) key = `${prefix}${name}/${generation}`;
    return key;
  };
  return {
    journal: inUse('journal', 'journal/1'),
    plan: `${prefix}plan`,
    drafts: inUse('drafts'),
    signedItems: under(`${prefix}sealed/`),
    signedItem: (itemId) => `${prefix}sealed/${itemId}`,
    shelves: under(`${prefix}shelved/`),
    setAside: [...existing].filter((key) => key.startsWith(prefix) && key.endsWith(SET_ASIDE)),
  };
}
