import type { KeyValueStorage } from '../storage/keyValue';

export type StorageOperation = 'list' | 'read' | 'write' | 'remove';

export class MemoryStorage implements KeyValueStorage {
  /** Runs before every operation, and may delay it or make it fail. */
  before: (operation: StorageOperation, key: string, value?: string) => unknown = () => undefined;

  constructor(readonly items = new Map<string, string>()) {}

  async getAllKeys(): Promise<string[]> {
    await this.before('list', '');
    return [...this.items.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    await this.before('read', key);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.before('write', key, value);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    await this.before('remove', key);
    this.items.delete(key);
  }

  get text(): string {
    return [...this.items].flat().join('');
  }
}
