import { isUnfinished, toInstant, type StoredRecord } from '@social-care-shift/core';
import type { RecordedVisit } from '../../visits';
import { localTime, onPage, type Page } from '../pages';
import { flagsCell } from '../table';
import { editOf, findingsAbout, joined, type Finding, type Reason } from './finding';

const NOT_BILLED = 'signed, but NOT in services, because an assignment is billed only once';

/** Having no record, these alone are told from the plan. */
export async function neverStarted(page: Page): Promise<Finding[]> {
  const rows = await page.query
    .selectFrom('assignments')
    .innerJoin('clients', (join) =>
      join
        .onRef('clients.orgId', '=', 'assignments.orgId')
        .onRef('clients.id', '=', 'assignments.clientId'),
    )
    .leftJoin('assignmentRecords as undone', (join) =>
      join
        .onRef('undone.orgId', '=', 'assignments.orgId')
        .onRef('undone.assignmentId', '=', 'assignments.id')
        .onRef('undone.employeeId', '=', 'ownerEmployeeId'),
    )
    .select(['ownerEmployeeId as employeeId', 'assignments.id as assignment'])
    .select(['displayName as client', 'plannedStart', 'plannedEnd', 'receivedAt as undoneAt'])
    .where(onPage(page, 'assignments'))
    .where('assignments.status', '=', 'planned')
    .where('assignments.missed', '=', 0)
    .where('cancelled', '=', 0)
    .where('plannedEnd', '<', toInstant(page.now))
    .orderBy('plannedStart')
    .execute();
  return rows.map(({ plannedStart, plannedEnd, undoneAt, ...row }) => ({
    ...row,
    reason: 'never_started',
    detail: `planned for ${localTime(page, plannedStart)}`,
    raisedAt: undoneAt && undoneAt > plannedEnd ? undoneAt : plannedEnd,
  }));
}

export function inVisit(page: Page, visit: RecordedVisit): Finding[] {
  const { employeeId, assignmentId: assignment, record, receivedAt: raisedAt } = visit;
  const about = { employeeId, assignment, client: record.client?.displayName, raisedAt };
  const { status, signature, missed, note } = record;
  // An undone start, or a missed visit that is planned anew, leaves only its note.
  if (status === 'planned') {
    return findingsAbout(about, [
      ['missed', visit.missed && joined(': ', missed?.reason, note)],
      ['note', !visit.missed && note],
    ]);
  }
  const lacksStrokes = signature && signature.status !== 'signed';
  const isUnbilled = status === 'signed' && !visit.billable;
  return [
    ...findingsAbout(about, [
      ['unsigned', isUnfinished(record) && status],
      ['no_signature', lacksStrokes && `${signature.status}: ${signature.signerRole}`],
      ...omissionsOf(record),
      ['note', note],
      ['edited', joined(', ', ...record.timeEntries.map((stretch) => editOf(page, stretch)))],
    ]),
    ...findingsAbout({ ...about, raisedAt: visit.flaggedAt }, [
      ['flagged', joined(': ', flagsCell(visit.flags), isUnbilled && NOT_BILLED)],
    ]),
  ];
}

function omissionsOf({ omitted = [], planned }: StoredRecord): [Reason, string][] {
  return omitted.map(({ code, reason }) => {
    const label = planned?.services.find((service) => service.code === code)?.label;
    return ['omitted', joined(': ', label ? `${label} (${code})` : code, reason)];
  });
}
