import type { TaskPayload } from '@social-care-shift/core';
import { dayOf } from '../days';
import { byId, upsert } from '../db/batches';
import { rowsWith } from '../db/lookups';
import type { TaskRecordRow, TaskRow } from '../db/tables';
import { notFound } from '../http/apiError';
import { wasOwner } from '../plan/ownership';
import type { Arrival } from './delivery';
import { raisedFlags } from './flags';
import type { Round } from './round';
import { purgedAmong } from './tombstones';

export async function applyTasks(round: Round, arrivals: Arrival<'task'>[]): Promise<void> {
  const { tx, orgId, timeZone } = round.scope;
  const ids = arrivals.map(({ entityId }) => entityId);
  const tasks = byId(await rowsWith(tx, orgId, 'tasks', 'id', ids));
  const stored = await rowsWith(tx, orgId, 'taskRecords', 'taskId', ids);
  const purged = await purgedAmong(
    round.scope,
    'task',
    ids.filter((id) => !tasks.has(id)),
  );

  const records: TaskRecordRow[] = [];
  const done: TaskRow[] = [];
  for (const arrival of arrivals) {
    const { entityId: taskId, employeeId, payload } = arrival;
    if (purged.has(taskId)) {
      round.losesToPurged(arrival);
      continue;
    }
    const task = tasks.get(taskId);
    const reassigned = task && task.employeeId !== employeeId;
    const mayRecord = task
      ? !reassigned || wasOwner(task, employeeId)
      : payload.title !== undefined;
    if (!round.admits(arrival, mayRecord ? undefined : notFound('task'))) continue;

    const earlier = stored.filter((record) => record.taskId === taskId);
    const own = earlier.find((record) => record.employeeId === employeeId);
    const state = own && {
      day: dayOf(own.receivedAt, timeZone),
      payload: JSON.parse(own.payload) as TaskPayload,
    };
    if (!round.prevails(arrival, payload, state)) continue;

    const record = { ...round.received(arrival), taskId, payload: JSON.stringify(payload) };
    records.push(record);
    if (task) done.push({ ...task, comment: payload.comment ?? null, doneAt: record.receivedAt });
    const duplicate = earlier.some((other) => other !== own);
    const flags = raisedFlags({ reassigned, duplicate, not_in_plan: !task });
    round.publish(arrival, { type: 'task', flags, data: record.payload });
  }
  await upsert(tx, 'taskRecords', ['orgId', 'taskId', 'employeeId'], records);
  await upsert(tx, 'tasks', ['orgId', 'id'], done);
}
