import type { Device } from '../platform/device';
import { selectSyncStatus, type SyncStatus } from '../store/status.selectors';
import { openLocalStore, type LocalStore } from '../sync/localStore';
import { keyPrefixesIn } from '../sync/storage/keys';

/** The local stores of everybody who uses this phone, each open at most once. */
export class LocalStores {
  private readonly open = new Map<string, LocalStore>();

  /** `onSaved` is called when work that was in memory only has reached the disk. */
  constructor(
    private readonly device: Device,
    private readonly onSaved: () => void,
  ) {}

  async take(prefix: string): Promise<LocalStore> {
    const localStore = this.open.get(prefix) ?? (await this.openWatched(prefix));
    this.open.set(prefix, localStore);
    return localStore;
  }

  /** One whose work is in memory only stays open, so that an expired session cannot lose it. */
  async release(prefix: string): Promise<void> {
    if (await this.open.get(prefix)?.close()) this.open.delete(prefix);
  }

  /** Purges old data of all but the signed-in employee, and counts each one's unsent records. */
  async tidyAllBut(signedIn: string | undefined): Promise<Map<string, number>> {
    const stored = keyPrefixesIn(await this.device.storage.getAllKeys().catch(() => []));
    const unsent = new Map<string, number>();
    for (const prefix of new Set([...stored, ...this.open.keys()])) {
      if (prefix === signedIn) continue;
      // What cannot be read stays as it is, and its owner is told on signing in.
      const localStore = await this.take(prefix).catch(() => undefined);
      if (!localStore) continue;
      await localStore.purge();
      unsent.set(prefix, statusOf(localStore).unsent);
      await this.release(prefix);
    }
    return unsent;
  }

  /** Purges old data of one employee, and tells whether records are left to send. */
  async hasPending(prefix: string): Promise<boolean> {
    const localStore = await this.take(prefix);
    await localStore.purge();
    return statusOf(localStore).pending > 0;
  }

  hasUnsavedBesides(signedIn: string | undefined): boolean {
    return [...this.open].some(
      ([prefix, open]) => prefix !== signedIn && statusOf(open).saveFailed,
    );
  }

  private async openWatched(prefix: string): Promise<LocalStore> {
    const localStore = await openLocalStore(this.device, prefix);
    let hadFailed = false;
    localStore.store.subscribe(() => {
      const { saveFailed } = statusOf(localStore);
      if (hadFailed && !saveFailed) this.onSaved();
      hadFailed = saveFailed;
    });
    return localStore;
  }
}

function statusOf({ store }: LocalStore): SyncStatus {
  return selectSyncStatus(store.getState());
}
