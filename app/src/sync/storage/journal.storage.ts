import { hasThing, HOUR, toMillis } from '@social-care-shift/core';
import { documentWriter, type DocumentWriter } from '../../storage/document.storage';
import type { KeyValueStorage } from '../../storage/keyValue';
import type { Journal } from '../state/journal';
import { snapshotIn, type SignedSnapshot } from '../state/outbox';
import type { EmployeeKeys } from './keys';
import { splitJournal, type MainPart } from './signedVisits';

const LONG_OVERDUE = 48 * HOUR;

export interface SignedKey {
  key: string;
  item: SignedSnapshot;
  /** The key still holds the item as format 1 had it. */
  isOutdated?: boolean;
}

/** Keeps storage in line with a journal, across its main key and those of its signed items. */
export class JournalWriter {
  private readonly writeMain: DocumentWriter<MainPart>;
  /** By item id. */
  private readonly signedKeys: Map<string, SignedKey>;
  private readonly shelfKeys: Set<string>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keys: EmployeeKeys,
    signedKeys: readonly SignedKey[],
  ) {
    this.writeMain = documentWriter(storage, keys.journal);
    this.signedKeys = new Map(signedKeys.map((stored) => [stored.item.id, stored]));
    this.shelfKeys = new Set(keys.shelves);
  }

  /**
   * Rejects if it could not. The order makes a crash between any two writes harmless: signed items,
   * then the main key, then the removal of what is done with.
   */
  async save(journal: Journal): Promise<void> {
    const { main, signed } = splitJournal(journal);
    try {
      for (const item of signed) {
        if (!this.isWritten(item.id) && !isDispensable(journal, item)) await this.write(item);
      }
      await this.writeMain(main);
    } catch (error) {
      await this.remove((item) => isDispensable(journal, item));
      throw error;
    }
    const wanted = new Set(signed.map(({ id }) => id));
    await this.remove(({ id }) => !wanted.has(id));
    for (const key of this.shelfKeys) await this.storage.removeItem(key);
    this.shelfKeys.clear();
  }

  private isWritten(itemId: string): boolean {
    const stored = this.signedKeys.get(itemId);
    return !!stored && !stored.isOutdated;
  }

  private async write(signed: SignedSnapshot): Promise<void> {
    const item = snapshotIn(signed);
    const key = this.signedKeys.get(item.id)?.key ?? this.keys.signedItem(item.id);
    await documentWriter(this.storage, key)({ item });
    this.signedKeys.set(item.id, { key, item });
  }

  private async remove(isSpare: (item: SignedSnapshot) => boolean): Promise<void> {
    for (const { key, item } of [...this.signedKeys.values()]) {
      if (!isSpare(item)) continue;
      await this.storage.removeItem(key);
      this.signedKeys.delete(item.id);
    }
  }
}

/** Storage that a backlog has filled must be able to empty, once the office has that backlog. */
function isDispensable({ work, sent }: Journal, item: SignedSnapshot): boolean {
  if (hasThing(work, item)) return false;
  const sentAt = sent.find(({ id }) => id === item.id)?.sentAt;
  return !sentAt || toMillis(sentAt) - toMillis(item.createdAt) > LONG_OVERDUE;
}
