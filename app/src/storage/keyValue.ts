/** The part of AsyncStorage that the app uses. A write is whole or not at all, key by key. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SecretStorage = Omit<KeyValueStorage, 'getAllKeys'>;

/** Stored state could not be read. It stays untouched unless the carer chooses `setAside`. */
export class UnreadableError extends Error {
  override name = 'UnreadableError';

  constructor(readonly setAside: () => Promise<void>) {
    super('Stored state could not be read');
  }
}
