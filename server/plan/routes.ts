import {
  assignmentSchema,
  catalogueItemSchema,
  dayPlanSchema,
  daySchema,
  storedStateSchema,
} from '@social-care-shift/core/wire';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { readAtOneMoment } from '../db/lookups';
import type { Queries } from '../db/tables';
import { idParamsSchema } from '../http/schemas';
import type { Server } from '../http/server';
import { isIssued, lostRecords, shownCursor } from '../office/feed/cursors';
import { activeCatalogue } from './catalogue';
import { readAssignment, readDayPlan } from './dayPlan';
import { readStoredState } from './storedState';

export function planRoutes(app: Server, { db, now }: Context): void {
  /** A phone must not take on a state that is older than what it was told had arrived. */
  function unlessRestored<Reply>(
    request: FastifyRequest,
    read: (tx: Queries) => Promise<Reply>,
  ): Promise<Reply> {
    return readAtOneMoment(db.query, async (tx) => {
      if (!(await isIssued(tx, request.carer.orgId, shownCursor(request)))) throw lostRecords();
      return read(tx);
    });
  }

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
      unlessRestored(request, (tx) => readDayPlan(tx, request.carer, request.query.date, now())),
  );

  app.get(
    '/states/:entity/:id',
    {
      schema: {
        summary: "The state that stands of the caller's record or time entry",
        params: idParamsSchema.extend({ entity: z.enum(['assignment', 'timeEntry']) }),
        response: { 200: storedStateSchema },
      },
    },
    (request) =>
      unlessRestored(request, (tx) => readStoredState(tx, request.carer, request.params)),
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
