import { NO_DRAFTS, upgradeDrafts, type Drafts } from '../../chat/drafts.slice';
import { documentWriter, readDocument } from '../../storage/document.storage';
import type { KeyValueStorage } from '../../storage/keyValue';
import { UnreadableError } from '../../storage/keyValue';
import { EMPTY_PLAN, type PlanCache } from '../../store/plan.slice';
import { emptyJournal, type Journal } from '../state/journal';
import { JournalWriter } from './journal.storage';
import { employeeKeys, setAsideMarker } from './keys';
import { joinShelved, type Shelf } from './shelving';
import { joinJournal, type MainPart, type Seal } from './signedVisits';

interface Caches {
  plan: PlanCache;
  drafts: Drafts;
}

export interface EmployeeStorage {
  stored: Caches & { journal: Journal };
  saveJournal(journal: Journal): Promise<void>;
  saveCaches(caches: Caches): Promise<void>;
  /** Removes everything but `left`, and that too if its outbox is empty. */
  erase(left: Journal): Promise<void>;
}

/** There is no way to write without having read everything, so nothing unread is overwritten. */
export async function openEmployeeStorage(
  storage: KeyValueStorage,
  prefix: string,
  newId: () => string,
): Promise<EmployeeStorage> {
  const existing = new Set(await storage.getAllKeys());
  const keys = employeeKeys(prefix, existing);
  const unreadable: string[] = [];
  const read = async <Content>(key: string): Promise<Content | undefined> => {
    try {
      return existing.has(key) ? await readDocument<Content>(storage, key) : undefined;
    } catch {
      unreadable.push(key);
      return undefined;
    }
  };
  const [main, plan = EMPTY_PLAN, drafts = NO_DRAFTS, readSeals, readShelves] = await Promise.all([
    read<MainPart>(keys.journal),
    read<PlanCache>(keys.plan),
    read<Drafts>(keys.drafts),
    Promise.all(keys.seals.map(read<Seal>)),
    Promise.all(keys.shelves.map(read<Shelf>)),
  ]);
  if (unreadable.length > 0) {
    throw new UnreadableError(async () => {
      for (const key of unreadable) {
        const isCache = key === keys.plan || key === keys.drafts;
        await (isCache ? storage.removeItem(key) : storage.setItem(setAsideMarker(key), 'true'));
      }
    });
  }

  const seals = readSeals.flatMap((seal) => seal ?? []);
  const shelves = readShelves.flatMap((shelf) => shelf ?? []);
  const mainPart = main ?? { ...emptyJournal(newId()), sealRefusals: {} };
  const journal = joinShelved(joinJournal(mainPart, seals), shelves);
  const writer = new JournalWriter(storage, newId, {
    prefix,
    mainKey: keys.journal,
    journal,
    seals,
    shelves,
  });
  const writePlan = documentWriter<PlanCache>(storage, keys.plan);
  const writeDrafts = documentWriter<Drafts>(storage, keys.drafts);
  return {
    stored: { journal, plan, drafts: upgradeDrafts(drafts) },
    saveJournal: (changed) => writer.save(changed),
    async saveCaches(caches) {
      await writePlan(caches.plan);
      await writeDrafts(caches.drafts);
    },
    async erase(left) {
      await storage.removeItem(keys.plan);
      await storage.removeItem(keys.drafts);
      await writer.save(left);
      if (left.outbox.length === 0) await storage.removeItem(keys.journal);
    },
  };
}
