import type { Device } from '../platform/device';
import { openLocalStore, type LocalStore } from '../sync/localStore';
import { keyPrefixesIn } from '../sync/storage/keys';

/** The local stores of everybody who uses this phone, each open at most once. */
export class LocalStores {
  private readonly open = new Map<string, LocalStore>();

  constructor(private readonly device: Device) {}

  async take(prefix: string): Promise<LocalStore> {
    const localStore = this.open.get(prefix) ?? (await openLocalStore(this.device, prefix));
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
      unsent.set(prefix, localStore.store.getState().journal.outbox.length);
      await this.release(prefix);
    }
    return unsent;
  }
}
