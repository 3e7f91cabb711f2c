import type { Employee } from '@social-care-shift/core';

const ACCOUNT_PREFIX = /^account\/[^/]+\/[^/]+\//;
const SET_ASIDE = '.aside';

/** The prefix of every key that belongs to one employee of one organisation. */
export function accountOf({ orgId, id }: Employee): string {
  return `account/${encodeURIComponent(orgId)}/${encodeURIComponent(id)}/`;
}

export function accountsIn(keys: readonly string[]): string[] {
  return [...new Set(keys.flatMap((key) => ACCOUNT_PREFIX.exec(key)?.[0] ?? []))];
}

/** A text that cannot be read cannot be moved either. This marker makes the app pass it by. */
export function setAsideMarker(key: string): string {
  return key + SET_ASIDE;
}

export function sealKey(account: string, itemId: string): string {
  return `${account}sealed/${itemId}`;
}

export function shelfKey(account: string, shelfId: string): string {
  return `${account}shelved/${shelfId}`;
}

export interface AccountKeys {
  journal: string;
  plan: string;
  drafts: string;
  seals: string[];
  shelves: string[];
}

export function accountKeys(account: string, existing: ReadonlySet<string>): AccountKeys {
  const isSetAside = (key: string): boolean =>
    key.endsWith(SET_ASIDE) || existing.has(setAsideMarker(key));
  const under = (prefix: string): string[] =>
    [...existing].filter((key) => key.startsWith(prefix) && !isSetAside(key));
  let generation = 1;
  while (isSetAside(`${account}journal/${generation}`)) generation++;
  return {
    journal: `${account}journal/${generation}`,
    plan: `${account}plan`,
    drafts: `${account}drafts`,
    seals: under(sealKey(account, '')),
    shelves: under(shelfKey(account, '')),
  };
}
