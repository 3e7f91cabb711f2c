import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import {
  lookUp,
  recordOf,
  withoutStrokes,
  type Day,
  type Instant,
  type Snapshot,
  type Work,
} from '@social-care-shift/core';
import { dayOf } from '../../utils/calendar';
import { emptyJournal, type AssignmentHeading, type DoneTask, type Journal } from './journal';
import {
  isAbout,
  isKeptByOffice,
  isSigned,
  MAX_ATTEMPTS,
  toOutboxItem,
  type OutboxItem,
  type Rejection,
} from './outbox';
import { withoutOldWork, withoutRecords } from './retention';

interface WorkChange {
  work: Work;
  headings: AssignmentHeading[];
  snapshots: Snapshot[];
}

/** Dispatched by the local store alone, and only after it has written the result to storage. */
export const journalSlice = createSlice({
  name: 'journal',
  initialState: emptyJournal(''),
  reducers: {
    workChanged(journal, { payload }: PayloadAction<WorkChange>) {
      journal.work = payload.work;
      for (const heading of payload.headings) journal.headings[heading.id] = heading;
      enqueue(journal, payload.snapshots);
    },
    taskDone(
      journal,
      action: PayloadAction<{ id: string; task: DoneTask; snapshots: Snapshot[] }>,
    ) {
      journal.doneTasks[action.payload.id] = action.payload.task;
      enqueue(journal, action.payload.snapshots);
    },
    itemAcknowledged(journal, { payload }: PayloadAction<{ id: string; at: Instant }>) {
      journal.lastSyncAt = payload.at;
      const item = remove(journal, payload.id, payload.at);
      const heading = item && isSigned(item) && journal.headings[item.entityId];
      if (heading) heading.transmitted = true;
    },
    attemptFailed(journal, { payload: id }: PayloadAction<string>) {
      const item = find(journal, id);
      if (item && ++item.attempts >= MAX_ATTEMPTS) reject(item, { cause: 'unreachable' });
    },
    itemRefused(journal, { payload }: PayloadAction<{ id: string; error: Rejection }>) {
      const item = find(journal, payload.id);
      if (item) reject(item, payload.error);
    },
    itemRequeued(journal, { payload: id }: PayloadAction<string>) {
      const item = find(journal, id);
      if (item) Object.assign(item, { attempts: 0, state: 'pending', error: undefined });
    },
    itemDismissed(journal, { payload }: PayloadAction<{ id: string; at: Instant }>) {
      const item = find(journal, payload.id);
      if (item && isKeptByOffice(item)) remove(journal, payload.id, payload.at);
    },
    recordsWithdrawn: (journal, { payload: ids }: PayloadAction<string[]>) =>
      withoutRecords(current(journal), new Set(ids)),
    oldWorkPurged: (journal, { payload: today }: PayloadAction<Day>) =>
      withoutOldWork(current(journal), today),
    planSynced(journal, { payload: at }: PayloadAction<Instant>) {
      journal.lastSyncAt = at;
    },
  },
});

export const journalActions = journalSlice.actions;
export type JournalAction = ReturnType<(typeof journalActions)[keyof typeof journalActions]>;

/** Purging in the same write keeps ten days of drained records from piling up in the main key. */
export function acknowledgement(id: string, at: Instant): JournalAction[] {
  return [journalActions.itemAcknowledged({ id, at }), journalActions.oldWorkPurged(dayOf(at))];
}

function enqueue(journal: Journal, snapshots: Snapshot[]): void {
  const isSuperseded = (item: OutboxItem): boolean =>
    snapshots.some(({ entity, entityId }) => isAbout(item, entity, entityId));
  // Read through `current`, so that a long queue is not wrapped in drafts item by item.
  const others = current(journal.outbox).filter((item) => !isSuperseded(item));
  journal.outbox = [...others, ...snapshots.map(toOutboxItem)];
  journal.revision += snapshots.length;
}

function find(journal: Journal, id: string): OutboxItem | undefined {
  return journal.outbox.find((item) => item.id === id);
}

function reject(item: OutboxItem, error: Rejection): void {
  item.state = 'rejected';
  item.error = error;
}

/** The office has it now. An item that a newer snapshot has replaced meanwhile settles nothing. */
function remove(journal: Journal, id: string, at: Instant): OutboxItem | undefined {
  const outbox = current(journal.outbox);
  const item = outbox.find((other) => other.id === id);
  if (!item) return undefined;
  journal.outbox = outbox.filter((other) => other !== item);
  const { entityId } = item;
  const task = item.entity === 'task' && lookUp(journal.doneTasks, entityId);
  if (task) task.sentAt = at;
  if (isSigned(item)) {
    journal.work.records[entityId] = withoutStrokes(recordOf(current(journal.work), entityId));
  }
  return item;
}
