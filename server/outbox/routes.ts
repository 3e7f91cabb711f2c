import { REFRESH_TOKEN_HEADER } from '@social-care-shift/core';
import { acknowledgementSchema, snapshotSchema } from '@social-care-shift/core/wire';
import type { Context } from '../context';
import { ApiError } from '../http/apiError';
import { validate } from '../http/input';
import { validatedByHandler } from '../http/schemas';
import type { Server } from '../http/server';
import { lastCursor } from '../office/feed/cursors';
import { acceptSnapshot } from './accept';
import { keepRefused } from './keepRefused';

export function outboxRoute(app: Server, context: Context): void {
  app.post(
    '/outbox',
    {
      schema: {
        summary: 'Deliver the complete state of one assignment, time entry or task',
        description:
          'The reply follows the commit. The same item again has no second effect. ' +
          `With the refresh token in ${REFRESH_TOKEN_HEADER}, an expired access token still counts.`,
        body: snapshotSchema,
        response: { 200: acknowledgementSchema },
      },
      // A refused item is kept as it came, not as the schema would have cut it.
      validatorCompiler: validatedByHandler,
    },
    async ({ carer, body }) => {
      try {
        const snapshot = validate(snapshotSchema, body);
        await acceptSnapshot(context, carer, snapshot);
        return { id: snapshot.id, cursor: await lastCursor(context.db.query, carer.orgId) };
      } catch (error) {
        if (error instanceof ApiError && body) {
          await keepRefused(context, carer, body, error);
          error.kept = true;
        }
        throw error;
      }
    },
  );
}
