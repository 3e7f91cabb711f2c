import type { AssignmentPayload } from '@social-care-shift/core';
import { assignmentPayloadSchema, assignmentSchema, idSchema } from '@social-care-shift/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import type { Queries } from '../db/tables';
import { notFound } from '../http/apiError';
import { idParamsSchema } from '../http/schemas';
import type { Server } from '../http/server';
import { FLAGS, type Flag } from '../outbox/flags';
import { selectAssignments, toAssignment } from '../plan/present';

const officeAssignmentSchema = assignmentSchema.omit({ record: true }).extend({
  cancelled: z.boolean(),
  records: z
    .array(
      z.object({
        employeeId: idSchema,
        payload: assignmentPayloadSchema,
        flags: z.array(z.enum(FLAGS)),
        billable: z.boolean(),
      }),
    )
    .describe('One for each employee who recorded it, the billable one first.'),
});
export type OfficeAssignment = z.infer<typeof officeAssignmentSchema>;

export function assignmentRoute(app: Server, { db }: Context): void {
  app.get(
    '/office/assignments/:id',
    {
      schema: {
        summary: 'An assignment as it stands, with its records',
        params: idParamsSchema,
        response: { 200: officeAssignmentSchema },
      },
    },
    ({ organisation, params }) => findAssignment(db.query, organisation.id, params.id),
  );
}

/** Throws the 404 if there is none. */
export async function findAssignment(
  db: Queries,
  orgId: string,
  id: string,
): Promise<OfficeAssignment> {
  const row = await selectAssignments(db, orgId)
    .where('assignments.id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('assignment');
  const records = await db
    .selectFrom('assignmentRecords')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('assignmentId', '=', id)
    .orderBy('billable', 'desc')
    .orderBy('employeeId')
    .execute();
  return {
    ...toAssignment(row),
    cancelled: !!row.cancelled,
    records: records.map(({ employeeId, payload, flags, billable }) => ({
      employeeId,
      payload: JSON.parse(payload) as AssignmentPayload,
      flags: JSON.parse(flags) as Flag[],
      billable: !!billable,
    })),
  };
}
