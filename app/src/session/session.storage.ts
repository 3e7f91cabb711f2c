import type { Tokens } from '@social-care-shift/core';
import { documentWriter, readDocument } from '../storage/document.storage';
import type { KeyValueStorage, SecretStorage } from '../storage/keyValue';
import { UnreadableError } from '../storage/keyValue';
import type { DeviceSettings } from './signIn.slice';

const SETTINGS_KEY = 'device';

export async function readDeviceSettings(storage: KeyValueStorage): Promise<DeviceSettings> {
  if (!(await storage.getAllKeys()).includes(SETTINGS_KEY)) return {};
  return readDocument<DeviceSettings>(storage, SETTINGS_KEY).catch(() => {
    throw new UnreadableError(() => storage.removeItem(SETTINGS_KEY));
  });
}

export function writeDeviceSettings(
  storage: KeyValueStorage,
  { login, language }: DeviceSettings,
): Promise<void> {
  return documentWriter<DeviceSettings>(storage, SETTINGS_KEY)({ login, language });
}

const TOKENS_KEY = 'tokens';

/** They name their owner, because the secure store and the app's storage can outlive each other. */
interface StoredTokens {
  account: string;
  tokens: Tokens;
}

export async function readTokens(
  secrets: SecretStorage,
  prefix: string,
): Promise<Tokens | undefined> {
  try {
    const stored = JSON.parse((await secrets.getItem(TOKENS_KEY)) ?? 'null') as StoredTokens | null;
    return stored?.account === prefix ? stored.tokens : undefined;
  } catch {
    throw new UnreadableError(() => removeTokens(secrets));
  }
}

export function writeTokens(secrets: SecretStorage, stored: StoredTokens): Promise<void> {
  return secrets.setItem(TOKENS_KEY, JSON.stringify(stored));
}

export function removeTokens(secrets: SecretStorage): Promise<void> {
  return secrets.removeItem(TOKENS_KEY);
}
