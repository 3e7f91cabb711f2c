import { inBatches, upsert } from '../db/batches';
import type { WriteScope } from '../db/scope';
import type { AssignmentRow } from '../db/tables';
import type { NewEvent } from '../office/feed/events';
import type { VisitAndRecord } from './flagging';
import { putRecord, recordBy, type Visit, type VisitRecord } from './visit';

const PROGRESS = ['status', 'actualStart', 'actualEnd', 'missed', 'version'] as const;

/** Saves the records and lets their assignments follow. Returns each record's feed event. */
export async function saveRecords(
  { tx }: WriteScope,
  pairs: Pick<VisitAndRecord, 'visit' | 'record'>[],
): Promise<NewEvent[]> {
  const written = pairs.map(({ record }) => ({ record, data: JSON.stringify(record.payload) }));
  const rows = written.map(({ record, data }) => ({
    ...record,
    flags: JSON.stringify(record.flags),
    payload: data,
  }));
  await upsert(tx, 'assignmentRecords', ['orgId', 'assignmentId', 'employeeId'], rows);

  for (const { visit, record } of pairs) putRecord(visit, record);
  const progressed = [...new Set(pairs.map(({ visit }) => visit))].flatMap(withProgress);
  await inBatches(progressed, (batch) =>
    tx
      .insertInto('assignments')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(['orgId', 'id'])
          .doUpdateSet((eb) =>
            Object.fromEntries(PROGRESS.map((column) => [column, eb.ref(`excluded.${column}`)])),
          ),
      )
      .execute(),
  );
  return written.map(({ record: { employeeId, assignmentId, clientId, flags }, data }) => ({
    type: 'assignment',
    employeeId,
    entityId: assignmentId,
    clientId,
    flags,
    data,
  }));
}

/** The assignment's row if it must change: it follows the billable record, or else its owner's. */
function withProgress(visit: Visit): AssignmentRow | [] {
  if (!visit.plan) return [];
  const { displayName: _name, addressText: _address, careNotes: _notes, ...before } = visit.plan;
  const billed = visit.records.find((record) => record.billable && !isOfAnotherVisit(record));
  const {
    status = 'planned',
    missed = 0,
    payload,
  } = billed ?? recordBy(visit, before.ownerEmployeeId) ?? {};
  const starts = before.status === 'planned' && status !== 'planned';
  const after = {
    ...before,
    status,
    missed,
    actualStart: payload?.actualStart ?? null,
    actualEnd: payload?.actualEnd ?? null,
    version: starts ? before.version + 1 : before.version,
  };
  return PROGRESS.some((column) => after[column] !== before[column]) ? after : [];
}

/** What another carer did for another client leaves the plan's client still to be cared for. */
function isOfAnotherVisit({ flags }: VisitRecord): boolean {
  return flags.includes('reassigned') && flags.includes('client_changed');
}
