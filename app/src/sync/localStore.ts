import { SECOND, type Day } from '@social-care-shift/core';
import type { Device } from '../platform/device';
import { planActions } from '../store/plan.slice';
import { initialRuntime, runtimeChanged } from '../store/runtime.slice';
import { createAppStore, type AppStore } from '../store/store';
import { cacheWindow, dayOf } from '../utils/calendar';
import { createTurns, succeeds } from '../utils/promises';
import type { Journal } from './state/journal';
import { journalActions, journalSlice, type JournalAction } from './state/journal.slice';
import { isUnanswered } from './state/outbox';
import { leftAfterSignOut } from './state/retention';
import { openEmployeeStorage, type EmployeeStorage } from './storage/employee.storage';

const RETRY_SAVE_AFTER = 5 * SECOND;

/** More snapshots than a phone makes while its storage is failing. */
const REVISION_GAP = 10_000;

type Decide = (journal: Journal) => JournalAction[] | Promise<JournalAction[]>;

/**
 * The only way to change an employee's journal: one change at a time, written to storage first and
 * dispatched after. So what screens and the sender find in the store is on disk, or `saveFailed` is set.
 */
export interface LocalStore {
  store: AppStore;
  /** `decide` sees every earlier change. Resolves to whether the result is on disk. */
  commit(decide: Decide): Promise<boolean>;
  purge(today: Day): Promise<void>;
  /** Stops writing, unless some work is in memory only. Resolves to whether it did. */
  close(): Promise<boolean>;
  /** Removes the employee's data and closes, unless items are unanswered. Resolves to their count. */
  erase(): Promise<number>;
}

export async function openLocalStore(device: Device, prefix: string): Promise<LocalStore> {
  const disk = await openEmployeeStorage(device.storage, prefix, device.newId);
  const store = createAppStore({
    ...disk.stored,
    journal: await withFreshRevisions(disk, device),
    runtime: initialRuntime(dayOf(device.now())),
  });
  const inTurn = createTurns();
  let isOpen = true;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function write(decide: Decide): Promise<boolean> {
    if (!isOpen) return false;
    const { journal, runtime } = store.getState();
    const actions = await decide(journal);
    if (actions.length === 0 && !runtime.saveFailed) return true;
    const saved = await succeeds(disk.saveJournal(actions.reduce(journalSlice.reducer, journal)));
    store.dispatch(runtimeChanged({ saveFailed: !saved }));
    for (const action of actions) store.dispatch(action);
    clearTimeout(retry);
    if (!saved) retry = setTimeout(() => void commit(() => []), RETRY_SAVE_AFTER);
    return saved;
  }

  const commit = (decide: Decide): Promise<boolean> => inTurn(() => write(decide));

  // Plan and drafts follow the store instead. If their write fails, the next change repeats it.
  let savedCaches = disk.stored;
  function saveCaches(): Promise<void> {
    return inTurn(async () => {
      const state = store.getState();
      if (isOpen && (await succeeds(disk.saveCaches(state)))) savedCaches = state;
    });
  }
  store.subscribe(() => {
    const { plan, drafts } = store.getState();
    if (plan !== savedCaches.plan || drafts !== savedCaches.drafts) void saveCaches();
  });

  return {
    store,
    commit,
    async purge(today) {
      await commit(() => [journalActions.oldWorkPurged(today)]);
      const window = cacheWindow(store.getState().journal.work, today);
      store.dispatch(planActions.oldPlanPurged({ today, window }));
    },
    close: () =>
      inTurn(async () => {
        isOpen &&= !(await write(() => []));
        return !isOpen;
      }),
    erase: () =>
      inTurn(async () => {
        const { journal } = store.getState();
        const unanswered = journal.outbox.filter(isUnanswered).length;
        if (unanswered > 0) return unanswered;
        await disk.erase(leftAfterSignOut(journal));
        isOpen = false;
        return 0;
      }),
  };
}

/**
 * Snapshots sent from memory before a crash used revisions that storage never saw, and the gateway
 * would ignore lower ones. So each run first stores a leap past them. One that cannot even do that
 * counts under a new `deviceId`, which no other run has used.
 */
async function withFreshRevisions(disk: EmployeeStorage, device: Device): Promise<Journal> {
  const { journal } = disk.stored;
  const leapt = { ...journal, revision: journal.revision + REVISION_GAP };
  return (await succeeds(disk.saveJournal(leapt))) ? leapt : { ...leapt, deviceId: device.newId() };
}
