import { HOUR, toInstant, type Task } from '@social-care-shift/core';
import { taskSchema } from '@social-care-shift/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import type { TaskRow } from '../db/tables';
import type { Server } from '../http/server';

const DAYS_SHOWN_WHEN_DONE = 14;

export function taskRoutes(app: Server, { db, now }: Context): void {
  app.get(
    '/tasks',
    {
      schema: {
        summary: `The caller's open tasks, and those done in the last ${DAYS_SHOWN_WHEN_DONE} days`,
        response: { 200: z.array(taskSchema) },
      },
    },
    async ({ carer }) => {
      const since = toInstant(now() - DAYS_SHOWN_WHEN_DONE * 24 * HOUR);
      const own = db.query
        .selectFrom('tasks')
        .selectAll()
        .where('orgId', '=', carer.orgId)
        .where('employeeId', '=', carer.employeeId);
      const rows = await own
        .where('doneAt', 'is', null)
        .unionAll(own.where('doneAt', '>', since))
        .orderBy('dueAt', (order) => order.asc().nullsLast())
        .orderBy('id')
        .execute();
      return rows.map(toTask);
    },
  );
}

function toTask({ id, employeeId, title, body, dueAt, priority, doneAt, comment }: TaskRow): Task {
  return {
    id,
    employeeId,
    title,
    body,
    dueAt: dueAt ?? undefined,
    priority,
    status: doneAt ? 'done' : 'open',
    comment: comment ?? undefined,
  };
}
