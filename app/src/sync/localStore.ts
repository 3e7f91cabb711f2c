import { SECOND } from '@social-care-shift/core';
import { shallowEqual } from 'react-redux';
import type { Device } from '../platform/device';
import { selectCacheWindow } from '../store/cacheWindow';
import { planActions } from '../store/plan.slice';
import { initialRuntime, runtimeChanged } from '../store/runtime.slice';
import { createAppStore, type AppStore } from '../store/store';
import { dayOf } from '../utils/calendar';
import { createTurns, succeeds } from '../utils/promises';
import { journalSlice, type Journal } from './state/journal';
import { blocksSignOut } from './state/outbox';
import { leftAfterSignOut, offersOf, withoutOldWork } from './state/retention';
import { openEmployeeStorage, type EmployeeStorage } from './storage/employee.storage';

const RETRY_SAVE_AFTER = 5 * SECOND;

/** More snapshots than a phone makes while its storage is failing. */
const REVISION_GAP = 10_000;

type Change = (journal: Journal) => Journal | Promise<Journal>;

/**
 * The only way to change an employee's journal: one change at a time, written to storage first and
 * dispatched after. So what screens and the sender find in the store is on disk, or `saveFailed` is set.
 */
export interface LocalStore {
  store: AppStore;
  /** `change` sees every earlier change. Resolves to whether the result is on disk. */
  commit(change: Change): Promise<boolean>;
  /** A change that drops what the phone need no longer keep. */
  withoutOld(journal: Journal): Journal;
  /** Drops the days that have left the cache window, and commits that change. */
  purge(): Promise<void>;
  /** Writes what was not worth a write of its own. */
  flush(): Promise<void>;
  /** Stops writing, unless some work is in memory only. Resolves to whether it did. */
  close(): Promise<boolean>;
  /** Removes the employee's data and closes, unless items block that. Resolves to their count. */
  erase(): Promise<number>;
}

export async function openLocalStore(device: Device, prefix: string): Promise<LocalStore> {
  const disk = await openEmployeeStorage(device.storage, prefix, device.newId);
  const store = createAppStore({
    ...disk.stored,
    journal: await withFreshRevisions(disk, device),
    runtime: { ...initialRuntime(dayOf(device.now())), setAside: disk.setAside },
  });
  const inTurn = createTurns();
  let isOpen = true;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function write(change: Change): Promise<boolean> {
    if (!isOpen) return false;
    const { journal, runtime } = store.getState();
    const changed = await change(journal);
    const isOnDisk = !runtime.saveFailed && !isWorthWriting(changed, journal);
    const saved = isOnDisk || (await succeeds(disk.saveJournal(changed)));
    if (saved === runtime.saveFailed) store.dispatch(runtimeChanged({ saveFailed: !saved }));
    if (changed !== journal) store.dispatch(journalSlice.actions.journalChanged(changed));
    clearTimeout(retry);
    if (!saved) retry = setTimeout(() => void commit((same) => same), RETRY_SAVE_AFTER);
    return saved;
  }

  const commit = (change: Change): Promise<boolean> => inTurn(() => write(change));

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

  function withoutOld(journal: Journal): Journal {
    const now = device.now();
    const state = { ...store.getState(), journal };
    const window = selectCacheWindow(state, now);
    return withoutOldWork(journal, window[0], now, offersOf(state.plan, window));
  }

  return {
    store,
    commit,
    withoutOld,
    async purge() {
      const window = selectCacheWindow(store.getState(), device.now());
      store.dispatch(planActions.oldPlanPurged({ today: dayOf(device.now()), window }));
      await commit(withoutOld);
    },
    flush: () =>
      inTurn(async () => {
        if (isOpen) await succeeds(disk.saveJournal(store.getState().journal));
      }),
    close: () =>
      inTurn(async () => {
        isOpen &&= !(await write((same) => same));
        return !isOpen;
      }),
    erase: () =>
      inTurn(async () => {
        const { journal } = store.getState();
        const blocking = journal.outbox.filter(blocksSignOut).length;
        if (blocking > 0) return blocking;
        await disk.erase(leftAfterSignOut(journal));
        isOpen = false;
        return 0;
      }),
  };
}

/** A refresh that brings nothing new only moves the time of the last sync. That can wait. */
function isWorthWriting(changed: Journal, journal: Journal): boolean {
  const { lastSyncAt = changed.lastSyncAt } = journal;
  return changed !== journal && !shallowEqual({ ...changed, lastSyncAt }, journal);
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
