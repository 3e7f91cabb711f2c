import {
  endWorkLeftRunning,
  isUnfinished,
  lookUp,
  recordOf,
  type Assignment,
  type DayPlan,
  type Stamp,
  type TimeEntry,
  type Work,
} from '@social-care-shift/core';
import { headingOf, recordIn, type AssignmentHeading, type Journal } from './state/journal';
import { journalActions, type JournalAction } from './state/journal.slice';
import { idsInOutbox } from './state/outbox';
import { changesBetween, toSnapshots } from './state/snapshots';

/**
 * Takes on work that only the gateway knows, as on a replacement phone. What this phone knows, or
 * knew when it `asked`, only ever moves forward: to signed or closed, and if nothing of it is unsent.
 */
export function mergeFromGateway(
  journal: Journal,
  asked: Journal,
  days: readonly DayPlan[],
  stamp: Stamp,
): JournalAction {
  const unsentRecords = idsInOutbox(journal.outbox, 'assignment');
  const unsentEntries = idsInOutbox(journal.outbox, 'timeEntry');
  const isNewRecord = ({ id, record }: Assignment): boolean => {
    const own = lookUp(journal.work.records, id);
    if (!own) return record?.status !== 'planned' && !lookUp(asked.work.records, id);
    return record?.status === 'signed' && own.status !== 'signed' && !unsentRecords.has(id);
  };
  const isNewEntry = ({ id, end }: TimeEntry): boolean => {
    const own = journal.work.entries[id];
    return own ? !!end && !own.end && !unsentEntries.has(id) : !asked.work.entries[id];
  };

  const incoming: Work = { records: {}, entries: {} };
  const headings: AssignmentHeading[] = [];
  for (const assignment of days.flatMap((day) => day.assignments)) {
    if (!assignment.record || !isNewRecord(assignment)) continue;
    incoming.records[assignment.id] = recordIn(assignment.record);
    const transmitted = assignment.record.status === 'signed' || undefined;
    headings.push({ ...headingOf(assignment), transmitted });
  }
  for (const entry of days.flatMap((day) => day.timeEntries).filter(isNewEntry)) {
    incoming.entries[entry.id] = entry;
  }

  const merged = {
    ...journal.work,
    records: { ...journal.work.records, ...incoming.records },
    entries: { ...journal.work.entries, ...incoming.entries },
  };
  const work = endWorkLeftRunning(merged, incoming, stamp.now);
  const snapshots = toSnapshots(journal, changesBetween(merged, work), stamp);
  return journalActions.workChanged({ work, headings, snapshots });
}

/** Left unfinished on an earlier day, cancelled since, and with the office in full. */
export function abandonedAssignments(journal: Journal, today: DayPlan): AssignmentHeading[] {
  const unsent = idsInOutbox(journal.outbox, 'assignment');
  return today.cancelledAssignmentIds
    .filter((id) => !unsent.has(id) && isUnfinished(recordOf(journal.work, id)))
    .flatMap((id) => lookUp(journal.headings, id) ?? []);
}
