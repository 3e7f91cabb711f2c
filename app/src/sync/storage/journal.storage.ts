import { lookUp } from '@social-care-shift/core';
import { documentWriter, type DocumentWriter } from '../../storage/document.storage';
import type { KeyValueStorage } from '../../storage/keyValue';
import type { Journal } from '../state/journal';
import { sealKey, shelfKey } from './keys';
import { itemsToShelve, splitShelved, type Shelf } from './shelving';
import { splitJournal, type MainPart, type Seal } from './signedVisits';

export interface StoredJournal {
  prefix: string;
  mainKey: string;
  journal: Journal;
  seals: readonly Seal[];
  shelves: readonly Shelf[];
}

/** Keeps storage in line with a journal, across its main key, its seals and its shelves. */
export class JournalWriter {
  private readonly prefix: string;
  private readonly writeMain: DocumentWriter<MainPart>;
  /** Assignment ids by item id. */
  private readonly sealed: Map<string, string>;
  private readonly shelves: Set<Shelf>;
  private saved: Journal;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly newId: () => string,
    { prefix, mainKey, journal, seals, shelves }: StoredJournal,
  ) {
    this.prefix = prefix;
    this.writeMain = documentWriter(storage, mainKey);
    this.sealed = new Map(seals.map(({ item }) => [item.id, item.entityId]));
    this.shelves = new Set(shelves);
    this.saved = journal;
  }

  /**
   * Rejects if it could not. The order makes a crash between any two writes harmless: new seals and
   * shelves, then the main key, then those that are done with.
   */
  async save(journal: Journal): Promise<void> {
    // What finds no room on a shelf simply stays in the main key.
    await this.shelve(journal).catch(() => undefined);
    const { rest, spent } = splitShelved(journal, [...this.shelves]);
    const { main, seals } = splitJournal(rest);
    const wanted = new Set(seals.map(({ item }) => item.id));
    const settled = [...this.sealed].filter(([id]) => !wanted.has(id));
    try {
      await this.seal(seals);
      await this.writeMain(main);
    } catch (error) {
      // Full storage must be able to empty: these are with the office and no longer on any screen.
      await this.remove(
        settled.filter(([, assignmentId]) => !lookUp(journal.headings, assignmentId)),
        spent.filter(({ items }) => items.every(({ entityId }) => !journal.work.entries[entityId])),
      );
      throw error;
    }
    this.saved = journal;
    await this.remove(settled, spent);
  }

  private async shelve(journal: Journal): Promise<void> {
    const items = itemsToShelve(journal, this.saved, [...this.shelves]);
    if (items.length === 0) return;
    // Never an item's id: an earlier shelf with that item may have been set aside under it.
    const shelf = { id: this.newId(), items };
    await documentWriter<Shelf>(this.storage, shelfKey(this.prefix, shelf.id))(shelf);
    this.shelves.add(shelf);
  }

  private async seal(seals: Seal[]): Promise<void> {
    for (const seal of seals.filter(({ item }) => !this.sealed.has(item.id))) {
      await documentWriter<Seal>(this.storage, sealKey(this.prefix, seal.item.id))(seal);
      this.sealed.set(seal.item.id, seal.item.entityId);
    }
  }

  private async remove(seals: [itemId: string, string][], shelves: Shelf[]): Promise<void> {
    for (const [id] of seals) {
      await this.storage.removeItem(sealKey(this.prefix, id));
      this.sealed.delete(id);
    }
    for (const shelf of shelves) {
      await this.storage.removeItem(shelfKey(this.prefix, shelf.id));
      this.shelves.delete(shelf);
    }
  }
}
