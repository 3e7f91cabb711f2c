import { compareText } from '@social-care-shift/core';
import { assignmentSchema, idSchema, storedRecordSchema } from '@social-care-shift/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import type { Queries } from '../db/tables';
import { notFound } from '../http/apiError';
import { idParamsSchema } from '../http/schemas';
import type { Server } from '../http/server';
import { FLAGS } from '../outbox/flags';
import { catalogueFor } from '../plan/catalogue';
import { fromCopy, plannedServicesOf, toAssignment } from '../plan/present';
import { stillCounts, loadVisits } from '../records/visit';

const officeAssignmentSchema = assignmentSchema.omit({ record: true }).extend({
  cancelled: z.boolean(),
  records: z
    .array(
      z.object({
        employeeId: idSchema,
        payload: storedRecordSchema,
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
  const [visit] = await loadVisits(db, orgId, [id]);
  const { plan, records = [] } = visit ?? {};
  records.sort((a, b) => b.billable - a.billable || compareText(a.employeeId, b.employeeId));
  const recorded = records.find(stillCounts);
  const assignment = plan
    ? toAssignment(plan, await catalogueFor(db, orgId, plannedServicesOf(plan)))
    : recorded && fromCopy(recorded);
  if (!assignment) throw notFound('assignment');
  return {
    ...assignment,
    cancelled: !!plan?.cancelled,
    records: records.map(({ employeeId, payload, flags, billable }) => ({
      employeeId,
      payload,
      flags,
      billable: !!billable,
    })),
  };
}
