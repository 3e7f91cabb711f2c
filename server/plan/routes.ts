import {
  assignmentSchema,
  catalogueItemSchema,
  dayPlanSchema,
  daySchema,
} from '@social-care-shift/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import { idParamsSchema } from '../http/schemas';
import type { Server } from '../http/server';
import { selectActiveCatalogue } from './catalogue';
import { readAssignment, readDayPlan } from './dayPlan';

export function planRoutes(app: Server, { db }: Context): void {
  app.get(
    '/tours',
    {
      schema: {
        summary: "The caller's day, with what they left unfinished on earlier days",
        querystring: z.object({ date: daySchema }),
        response: { 200: dayPlanSchema },
      },
    },
    ({ carer, query }) => readDayPlan(db.query, carer, query.date),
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
    ({ carer, params }) => readAssignment(db.query, carer, params.id),
  );

  app.get(
    '/catalogue',
    {
      schema: {
        summary: 'The services that can be recorded',
        response: { 200: z.array(catalogueItemSchema) },
      },
    },
    ({ carer }) => selectActiveCatalogue(db.query, carer.orgId).orderBy('code').execute(),
  );
}
