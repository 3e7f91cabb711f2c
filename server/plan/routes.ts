import {
  assignmentSchema,
  catalogueItemSchema,
  dayPlanSchema,
  daySchema,
} from '@social-care-shift/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import { readAtOneMoment } from '../db/lookups';
import { idParamsSchema } from '../http/schemas';
import type { Server } from '../http/server';
import { isIssued, lostRecords, shownCursor } from '../office/feed/cursors';
import { activeCatalogue } from './catalogue';
import { readAssignment, readDayPlan } from './dayPlan';

export function planRoutes(app: Server, { db, now }: Context): void {
  app.get(
    '/tours',
    {
      schema: {
        summary: "The caller's day, with what they left unfinished on earlier days",
        querystring: z.object({ date: daySchema }),
        response: { 200: dayPlanSchema },
      },
    },
    (request) =>
      readAtOneMoment(db.query, async (tx) => {
        // A phone must not adopt a state that is older than what it was told had arrived.
        if (!(await isIssued(tx, request.carer.orgId, shownCursor(request)))) throw lostRecords();
        return readDayPlan(tx, request.carer, request.query.date, now());
      }),
  );

  app.get(
    '/assignments/:id',
    {
      schema: {
        summary: 'An assignment that the caller owns or has recorded',
        params: idParamsSchema,
        response: { 200: assignmentSchema },
      },
    },
    ({ carer, params }) => readAssignment(db.query, carer, params.id, now()),
  );

  app.get(
    '/catalogue',
    {
      schema: {
        summary: 'The services that can be recorded',
        response: { 200: z.array(catalogueItemSchema) },
      },
    },
    ({ carer }) => activeCatalogue(db.query, carer.orgId),
  );
}
