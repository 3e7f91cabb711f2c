import { lookUp } from '@social-care-shift/core';
import type { Journal } from '../store/journal';
import { sealKey } from './accountKeys';
import { documentWriter } from './document.storage';
import type { KeyValueStorage } from './keyValue';
import { splitJournal, type MainPart, type Seal } from './sealing';

export interface JournalPlace {
  account: string;
  mainKey: string;
  storedSeals: readonly Seal[];
}

/**
 * Brings storage in line with a journal, and rejects if it could not. The order makes a crash
 * between any two writes harmless: new seals, then the main key, then seals that are done with.
 */
export function journalWriter(
  storage: KeyValueStorage,
  { account, mainKey, storedSeals }: JournalPlace,
): (journal: Journal) => Promise<void> {
  const writeMain = documentWriter<MainPart>(storage, mainKey);
  const sealedAssignments = new Map(storedSeals.map(({ item }) => [item.id, item.entityId]));

  async function unseal(itemIds: string[]): Promise<void> {
    for (const id of itemIds) {
      await storage.removeItem(sealKey(account, id));
      sealedAssignments.delete(id);
    }
  }

  return async (journal) => {
    const { main, seals } = splitJournal(journal);
    const wanted = new Set(seals.map(({ item }) => item.id));
    const settled = [...sealedAssignments].filter(([id]) => !wanted.has(id));
    try {
      for (const seal of seals.filter(({ item }) => !sealedAssignments.has(item.id))) {
        await documentWriter<Seal>(storage, sealKey(account, seal.item.id))(seal);
        sealedAssignments.set(seal.item.id, seal.item.entityId);
      }
      await writeMain(main);
    } catch (error) {
      // Full storage must be able to empty: these are with the office and no longer on any screen.
      const purged = settled.filter(([, assignmentId]) => !lookUp(journal.headings, assignmentId));
      await unseal(purged.map(([id]) => id));
      throw error;
    }
    await unseal(settled.map(([id]) => id));
  };
}
