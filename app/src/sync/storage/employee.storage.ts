import { NO_DRAFTS, upgradeDrafts, type Drafts } from '../../chat/drafts.slice';
import { documentWriter, readDocument } from '../../storage/document.storage';
import type { KeyValueStorage } from '../../storage/keyValue';
import { UnreadableError } from '../../storage/keyValue';
import { EMPTY_PLAN, type PlanCache } from '../../store/plan.slice';
import { emptyJournal, type Journal } from '../state/journal';
import {
  Format1Converter,
  withShelved,
  type Format1Main,
  type Shelf,
  type StoredSigned,
} from './format1';
import { JournalWriter } from './journal.storage';
import { employeeKeys, setAsideMarker } from './keys';
import { joinJournal, type MainPart } from './signedVisits';

interface Caches {
  plan: PlanCache;
  drafts: Drafts;
}

export interface EmployeeStorage {
  stored: Caches & { journal: Journal };
  setAside: number;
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
  // A damaged plan is fetched again. And iOS lists a key whose removal was cut off until it is read.
  const isNoLoss = async (key: string): Promise<boolean> =>
    key === keys.plan || !(await storage.getAllKeys()).includes(key);
  const read = async <Content>(key: string): Promise<Content | undefined> => {
    try {
      return existing.has(key) ? await readDocument<Content>(storage, key) : undefined;
    } catch (error) {
      if (!(error instanceof SyntaxError && (await isNoLoss(key)))) unreadable.push(key);
      return undefined;
    }
  };
  const [main, storedPlan, drafts = NO_DRAFTS, signed, shelved] = await Promise.all([
    read<MainPart | Format1Main>(keys.journal),
    read<PlanCache>(keys.plan),
    read<Drafts>(keys.drafts),
    Promise.all(
      keys.signedItems.map(async (key) => ({ key, stored: await read<StoredSigned>(key) })),
    ),
    Promise.all(keys.shelves.map(read<Shelf>)),
  ]);
  if (unreadable.length > 0) {
    throw new UnreadableError(async () => {
      for (const key of unreadable) {
        const isCache = key === keys.plan;
        await (isCache ? storage.removeItem(key) : storage.setItem(setAsideMarker(key), 'true'));
      }
    });
  }

  const plan = { ...EMPTY_PLAN, ...storedPlan };
  const convert = new Format1Converter(plan, newId);
  const signedKeys = signed.flatMap(({ key, stored }) =>
    stored ? convert.signed(key, stored) : [],
  );
  const shelves = shelved.flatMap((shelf) => shelf ?? []);
  const converted = main && 'headings' in main ? convert.main(main, signedKeys, shelves) : main;
  const journal = joinJournal(
    converted ?? withShelved({ ...emptyJournal(newId()), signedItems: {} }, shelves),
    signedKeys.map(({ item }) => item),
  );
  const writer = new JournalWriter(storage, keys, signedKeys);
  const writePlan = documentWriter<PlanCache>(storage, keys.plan);
  const writeDrafts = documentWriter<Drafts>(storage, keys.drafts);
  return {
    stored: { journal, plan, drafts: upgradeDrafts(drafts) },
    setAside: keys.setAside.length,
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
