import { MemoryStorage, type StorageOperation } from '../../app/src/testing/memoryStorage';
import { ASYNC_STORAGE, MANIFEST, parseManifest, type Platform } from './asyncStorage';
import { never, sleep } from './time';

/** What a phone keeps when the app dies. */
export class Disk {
  /** Rows on Android, and files on iOS. */
  readonly items = new Map<string, string>();
  /** In characters. A write that needs more fails. */
  capacity = Infinity;
  latency = (): number => 2;
  /** Runs just before an operation takes effect. It may delay it or make it fail. */
  before: (operation: StorageOperation, key: string, value?: string) => unknown = () => undefined;
  /** Goes off once this many more writes and removals have landed, just before the next. */
  fuse: { writes: number; blow: () => void } | undefined;
  isPatched = true;

  /** With a platform, the app reaches it through that platform's AsyncStorage. */
  constructor(private readonly platform?: Platform) {}

  /** Those that the app would find at its next start. */
  get keys(): string[] {
    const listed = this.platform === 'ios' ? parseManifest(this.items.get(MANIFEST)) : this.items;
    return [...listed.keys()];
  }

  get text(): string {
    return [...this.items].flat().join('');
  }

  /** As one run of the app sees it. Once that has died, none of its calls takes effect or returns. */
  mount(isAlive: () => boolean): MemoryStorage {
    const storage = this.platform
      ? new ASYNC_STORAGE[this.platform](this.items, this.isPatched)
      : new MemoryStorage(this.items);
    storage.before = async (operation, key, value) => {
      await sleep(this.latency());
      if (isAlive() && (operation === 'write' || operation === 'remove')) this.burnFuse();
      if (isAlive()) await this.before(operation, key, value);
      if (!isAlive()) await never();
      if (value !== undefined && !this.hasRoomFor(key, value)) throw new Error('Storage is full');
    };
    return storage;
  }

  private burnFuse(): void {
    const { fuse } = this;
    if (!fuse || fuse.writes-- > 0) return;
    this.fuse = undefined;
    fuse.blow();
  }

  private hasRoomFor(key: string, value: string): boolean {
    if (this.capacity === Infinity) return true;
    const growth = value.length - (this.items.get(key)?.length ?? -key.length);
    return this.text.length + growth <= this.capacity;
  }
}
