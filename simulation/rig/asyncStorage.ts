import { MemoryStorage } from '../../app/src/testing/memoryStorage';
import { createTurns, succeeds } from '../../app/src/utils/promises';

// AsyncStorage 2.2.0's native code, step by step, as published and with `patches/` applied.
// Each call of `super` is one access to the disk, which can fail or be the app's last.

abstract class NativeStorage extends MemoryStorage {
  protected readonly inTurn = createTurns();

  constructor(
    items: Map<string, string>,
    protected readonly isPatched: boolean,
  ) {
    super(items);
  }
}

export const MANIFEST = 'manifest.json';
const LONGEST_INLINE = 1024;

/** Short values by key. `null` stands for a value that has a file of its own. */
type Manifest = Map<string, string | null>;

export function parseManifest(text?: string | null): Manifest {
  return new Map(JSON.parse(text ?? '[]') as [string, string | null][]);
}

/** `RNCAsyncStorage.mm`. The items are files. */
class IosStorage extends NativeStorage {
  private manifest: Manifest | undefined;
  private isManifestUnwritten = false;
  private readonly cache = new Map<string, string>();

  override getAllKeys(): Promise<string[]> {
    return this.withManifest((manifest) => Promise.resolve([...manifest.keys()]));
  }

  override getItem(key: string): Promise<string | null> {
    return this.withManifest(async (manifest) => {
      if (manifest.get(key) !== null) return manifest.get(key) ?? null;
      try {
        const value = this.cache.get(key) ?? (await super.getItem(key));
        if (value === null) manifest.delete(key);
        else this.cache.set(key, value);
        return value;
      } catch (error) {
        if (!this.isPatched) manifest.delete(key);
        throw error;
      }
    });
  }

  override setItem(key: string, value: string): Promise<void> {
    return this.change(async (manifest) => {
      const hasFile = manifest.get(key) === null;
      if (value.length <= LONGEST_INLINE && !(hasFile && this.isPatched)) {
        if (hasFile) await this.removeFile(key);
        manifest.set(key, value);
        return true;
      }
      if (!this.isPatched) this.cache.set(key, value);
      await super.setItem(key, value);
      this.cache.set(key, value);
      manifest.set(key, null);
      return !hasFile;
    });
  }

  override removeItem(key: string): Promise<void> {
    return this.change(async (manifest) => {
      if (manifest.get(key) === null) await this.removeFile(key);
      return manifest.delete(key);
    });
  }

  private async removeFile(key: string): Promise<void> {
    await (this.isPatched ? super.removeItem(key) : succeeds(super.removeItem(key)));
    this.cache.delete(key);
  }

  /** `job` resolves to whether it has changed the manifest. */
  private change(job: (manifest: Manifest) => Promise<boolean>): Promise<void> {
    return this.withManifest(async (manifest) => {
      if (!(await job(manifest)) && !(this.isPatched && this.isManifestUnwritten)) return;
      this.isManifestUnwritten = true;
      await super.setItem(MANIFEST, JSON.stringify([...manifest]));
      this.isManifestUnwritten = false;
    });
  }

  private withManifest<Result>(job: (manifest: Manifest) => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => job((this.manifest ??= await this.readManifest())));
  }

  private async readManifest(): Promise<Manifest> {
    const text = await super.getItem(MANIFEST);
    try {
      return parseManifest(text);
    } catch (error) {
      if (this.isPatched) throw error;
      return new Map();
    }
  }
}

/** SQLite has met a damaged page. */
export class CorruptionError extends Error {}

const LARGEST_DATABASE = 6 * 2 ** 20;
const LARGEST_READABLE_ROW = 2 * 2 ** 20;

/** `ReactDatabaseSupplier.java` and `AsyncStorageModule.java`. The items are rows. */
class AndroidStorage extends NativeStorage {
  private isOpen = false;

  override getAllKeys(): Promise<string[]> {
    return this.query(() => super.getAllKeys());
  }

  override async getItem(key: string): Promise<string | null> {
    const value = await this.query(() => super.getItem(key));
    if (value && value.length > LARGEST_READABLE_ROW) throw new Error('The row is too big');
    return value;
  }

  override setItem(key: string, value: string): Promise<void> {
    return this.query(async () => {
      let size = value.length;
      for (const [other, row] of this.items) if (other !== key) size += row.length;
      if (size > LARGEST_DATABASE) throw new Error('The database is full');
      await super.setItem(key, value);
    });
  }

  override removeItem(key: string): Promise<void> {
    return this.query(() => super.removeItem(key));
  }

  private query<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      try {
        if (!this.isOpen) await this.open();
        return await job();
      } catch (error) {
        if (error instanceof CorruptionError && !this.isPatched) this.items.clear();
        throw error;
      }
    });
  }

  private async open(): Promise<void> {
    await super.getAllKeys().catch(() => {
      if (!this.isPatched) this.items.clear();
      return super.getAllKeys();
    });
    this.isOpen = true;
  }
}

export const ASYNC_STORAGE = { android: AndroidStorage, ios: IosStorage };
export type Platform = keyof typeof ASYNC_STORAGE;
