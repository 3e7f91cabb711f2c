import {
  openTakeoversSchema,
  takeoverRequestSchema,
  takeoverSchema,
} from '@social-care-shift/core/wire';
import type { Context } from '../context';
import { idParamsSchema } from '../http/schemas';
import type { Server } from '../http/server';
import { readTakeover } from './accepted';
import { listOpen } from './listOpen';
import { takeOver } from './takeOver';

export function takeoverRoutes(app: Server, context: Context): void {
  app.get(
    '/takeovers/open',
    {
      schema: {
        summary: "What the caller's team has planned for the rest of the night, today and tomorrow",
        response: { 200: openTakeoversSchema },
      },
    },
    ({ carer }) => listOpen(context, carer),
  );

  app.post(
    '/takeovers',
    {
      schema: {
        summary: "Take over a colleague's tour or assignment",
        description:
          'Answers 409 if it has changed or is not on the list. The same id again is harmless.',
        body: takeoverRequestSchema,
        response: { 200: takeoverSchema },
      },
    },
    ({ carer, body }) => takeOver(context, carer, body),
  );

  app.get(
    '/takeovers/:id',
    {
      schema: {
        summary: "The caller's takeover with this id, if it was accepted",
        params: idParamsSchema,
        response: { 200: takeoverSchema },
      },
    },
    ({ carer, params }) => readTakeover(context.db, carer, params.id),
  );
}
