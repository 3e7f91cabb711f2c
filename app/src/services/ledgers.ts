import { accountsIn } from '../storage/accountKeys';
import { dayOf } from '../store/calendar';
import type { Device } from './device';
import { openLedger, type Ledger } from './ledger';

/** The ledgers of everybody who uses this phone, each open at most once. */
export class Ledgers {
  private readonly open = new Map<string, Ledger>();

  constructor(private readonly device: Device) {}

  async take(account: string): Promise<Ledger> {
    const ledger = this.open.get(account) ?? (await openLedger(this.device, account));
    this.open.set(account, ledger);
    return ledger;
  }

  /** One whose work is in memory only stays open, so that an expired session cannot lose it. */
  async release(account: string): Promise<void> {
    if (await this.open.get(account)?.close()) this.open.delete(account);
  }

  /** Purges old data of all but the signed-in employee, and counts each one's unsent records. */
  async tidyAllBut(signedIn: string | undefined): Promise<Map<string, number>> {
    const stored = accountsIn(await this.device.storage.getAllKeys().catch(() => []));
    const unsent = new Map<string, number>();
    for (const account of new Set([...stored, ...this.open.keys()])) {
      if (account === signedIn) continue;
      // What cannot be read stays as it is, and its owner is told on signing in.
      const ledger = await this.take(account).catch(() => undefined);
      if (!ledger) continue;
      await ledger.purge(dayOf(this.device.now()));
      unsent.set(account, ledger.store.getState().journal.outbox.length);
      await this.release(account);
    }
    return unsent;
  }
}
