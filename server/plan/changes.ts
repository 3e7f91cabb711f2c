import type { TaskPayload } from '@social-care-shift/core';
import { sql } from 'kysely';
import { upsert } from '../db/batches';
import { rowsWith } from '../db/lookups';
import type { WriteScope } from '../db/scope';
import type { AssignmentRow, WithdrawalRow } from '../db/tables';
import { reviewVisits } from '../records/review';

// What follows from a change of plan. Each of these is called once the change is saved.

export interface Change<Row> {
  /** Absent for a new one. */
  before?: Row;
  after: Row;
}

/**
 * Notes whose day each assignment has left, and flags its records anew.
 * Returns the ids of those that are already recorded.
 */
export async function followAssignmentChanges(
  scope: WriteScope,
  changes: Change<AssignmentRow>[],
  takenById: string | null = null,
): Promise<string[]> {
  const withdrawals = changes.flatMap(({ before, after }): WithdrawalRow | [] => {
    if (!before) return [];
    const { orgId, id: assignmentId, ownerEmployeeId: employeeId, day } = before;
    const stays = after.ownerEmployeeId === employeeId && after.day === day;
    return stays ? [] : { orgId, assignmentId, employeeId, day, takenById };
  });
  await upsert(
    scope.tx,
    'withdrawals',
    ['orgId', 'assignmentId', 'employeeId', 'day'],
    withdrawals,
  );
  return reviewVisits(
    scope,
    changes.map(({ after }) => after.id),
  );
}

/** Takes `catalogue_mismatch` from the records that the catalogue now fits. */
export async function followCatalogueChange(scope: WriteScope): Promise<void> {
  const doubted = await scope.tx
    .selectFrom('assignmentRecords')
    .select('assignmentId')
    .where('orgId', '=', scope.orgId)
    // The first condition is that of the partial index.
    .where(sql<boolean>`flags <> '[]' and flags like '%"catalogue_mismatch"%'`)
    .execute();
  await reviewVisits(
    scope,
    doubted.map(({ assignmentId }) => assignmentId),
  );
}

/** A task may have been done before this database knew it, as after a restore. It stays done. */
export async function followNewTasks({ tx, orgId }: WriteScope, ids: string[]): Promise<void> {
  for (const record of await rowsWith(tx, orgId, 'taskRecords', 'taskId', ids)) {
    const { comment = null } = JSON.parse(record.payload) as TaskPayload;
    await tx
      .updateTable('tasks')
      .set({ doneAt: record.receivedAt, comment })
      .where((eb) => eb.and({ orgId, id: record.taskId, employeeId: record.employeeId }))
      .where('doneAt', 'is', null)
      .execute();
  }
}
