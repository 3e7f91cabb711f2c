import { toInstant, type TaskPayload } from '@social-care-shift/core';
import { upsert } from '../db/batches';
import { notFound } from '../http/apiError';
import { wasOwner } from '../plan/ownership';
import { isStale, type Arrival, type Outcome, type SnapshotOf } from './arrival';
import { raisedFlags } from './flags';

export async function applyTask(
  { tx, carer: { orgId, employeeId }, stamp }: Arrival,
  { entityId: taskId, payload }: SnapshotOf<'task'>,
): Promise<Outcome> {
  const task = await tx
    .selectFrom('tasks')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', taskId)
    .executeTakeFirst();
  const reassigned = task?.employeeId !== employeeId;
  if (!task || (reassigned && !wasOwner(task, employeeId))) throw notFound('task');

  const records = await tx
    .selectFrom('taskRecords')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('taskId', '=', taskId)
    .execute();
  const own = records.find((record) => record.employeeId === employeeId);
  if (own && isStale(payload, JSON.parse(own.payload) as TaskPayload)) return undefined;

  const { comment = null } = payload;
  const record = {
    orgId,
    taskId,
    employeeId,
    receivedAt: toInstant(stamp.millis),
    payload: JSON.stringify(payload),
  };
  await upsert(tx, 'taskRecords', ['orgId', 'taskId', 'employeeId'], [record]);
  await upsert(
    tx,
    'tasks',
    ['orgId', 'id'],
    [{ ...task, comment, doneAt: toInstant(stamp.millis) }],
  );
  return { flags: raisedFlags({ reassigned, duplicate: records.some((other) => other !== own) }) };
}
