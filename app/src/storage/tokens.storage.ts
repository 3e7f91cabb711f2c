import type { Tokens } from '@social-care-shift/core';
import type { SecretStorage } from './keyValue';
import { UnreadableError } from './unreadableError';

const KEY = 'tokens';

/** They name their owner, because the secure store and the app's storage can outlive each other. */
interface StoredTokens {
  account: string;
  tokens: Tokens;
}

export async function readTokens(
  secrets: SecretStorage,
  account: string,
): Promise<Tokens | undefined> {
  try {
    const stored = JSON.parse((await secrets.getItem(KEY)) ?? 'null') as StoredTokens | null;
    return stored?.account === account ? stored.tokens : undefined;
  } catch {
    throw new UnreadableError(() => removeTokens(secrets));
  }
}

export function writeTokens(secrets: SecretStorage, stored: StoredTokens): Promise<void> {
  return secrets.setItem(KEY, JSON.stringify(stored));
}

export function removeTokens(secrets: SecretStorage): Promise<void> {
  return secrets.removeItem(KEY);
}
