import {
  compareText,
  FEED_CURSOR_HEADER,
  LIMITS,
  REFRESH_TOKEN_HEADER,
  type BatchReply,
} from '@social-care-shift/core';
import {
  acknowledgementSchema,
  batchReplySchema,
  batchSchema,
  snapshotSchema,
} from '@social-care-shift/core/wire';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import type { ApiError } from '../http/apiError';
import { toApiError } from '../http/errors';
import { validate } from '../http/input';
import { validatedByHandler } from '../http/schemas';
import type { Server } from '../http/server';
import { shownCursor } from '../office/feed/cursors';
import { readDelivery } from './delivery';
import { Intake } from './intake';

const DESCRIPTION =
  'The reply follows the commit. The same item again has no second effect. ' +
  `With the refresh token in ${REFRESH_TOKEN_HEADER}, an expired access token still counts. ` +
  `A cursor in ${FEED_CURSOR_HEADER} that this database never issued gets 409 unknown_cursor.`;

const anyItemSchema = z.unknown().nonoptional();
const BATCH_LIMIT = `Expected a list of 1 to the limit of ${LIMITS.itemsPerBatch} items.`;
/** Each item is judged by itself, so that a faulty one stops no other. */
const anyItemsSchema = z.object({
  items: z.array(z.unknown(), BATCH_LIMIT).min(1).max(LIMITS.itemsPerBatch),
});

interface Result {
  id: string;
  error: ApiError | undefined;
}

export function outboxRoutes(app: Server, context: Context): void {
  const intake = new Intake(context);

  app.post(
    '/outbox',
    {
      schema: {
        summary: 'Deliver the complete state of one assignment, time entry, task or correction',
        description: DESCRIPTION,
        body: snapshotSchema,
        response: { 200: acknowledgementSchema },
      },
      // A refused item is kept as it came, not as the schema would have cut it.
      validatorCompiler: validatedByHandler,
    },
    async (request) => {
      const { results, cursor } = await deliver(intake, request, [
        validate(anyItemSchema, request.body),
      ]);
      const { id = '', error } = results[0] ?? {};
      if (error) throw error;
      return { id, cursor };
    },
  );

  app.post(
    '/outbox/batch',
    {
      schema: {
        summary: 'Deliver several items, in the order of their createdAt and in one commit',
        description: DESCRIPTION,
        body: batchSchema,
        response: { 200: batchReplySchema },
      },
      bodyLimit: LIMITS.batchBodyBytes,
      validatorCompiler: validatedByHandler,
    },
    async (request) => {
      const { items } = validate(anyItemsSchema, request.body);
      const { results, cursor } = await deliver(intake, request, items);
      return { results: results.map(toBatchResult), cursor };
    },
  );
}

async function deliver(
  intake: Intake,
  request: FastifyRequest,
  items: unknown[],
): Promise<{ results: Result[]; cursor: string }> {
  const sender = { employeeId: request.carer.employeeId, shownCursor: shownCursor(request) };
  const deliveries = items.map((item) => readDelivery(sender, item));
  const oldestFirst = deliveries.toSorted((a, b) => compareText(a.createdAt, b.createdAt));
  const { errors, cursor } = await intake.deliver(request.carer, oldestFirst, (failure) =>
    toApiError(failure, request),
  );
  const results = deliveries.map((delivery) => {
    const error = errors.get(delivery);
    // That is about the request as a whole, and nothing of it was kept.
    if (error?.code === 'unknown_cursor') throw error;
    if (error) error.keptAt = cursor;
    return { id: delivery.id, error };
  });
  return { results, cursor };
}

function toBatchResult({ id, error }: Result): BatchReply['results'][number] {
  return { id, status: error?.status ?? 200, error: error?.toReply().error };
}
