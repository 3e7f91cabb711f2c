import {
  chatMessageSchema,
  chatThreadSchema,
  idSchema,
  messageTextSchema,
  nameSchema,
} from '@social-care-shift/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import { idParamsSchema } from '../http/schemas';
import type { Server } from '../http/server';
import { id, lenient } from '../office/import/fields';
import { postAsOffice, readHistory } from './messages';
import { listThreads } from './threads';

export function chatRoutes(app: Server, { db }: Context): void {
  app.get(
    '/chat/threads',
    { schema: { summary: "The caller's threads", response: { 200: z.array(chatThreadSchema) } } },
    ({ carer }) => listThreads(db.query, carer),
  );

  app.get(
    '/chat/threads/:id/messages',
    {
      schema: {
        summary: 'The newest 100 messages of a thread, oldest first',
        params: idParamsSchema,
        querystring: z.object({
          before: idSchema.optional().describe('The id of a message, to get the ones before it.'),
        }),
        response: { 200: z.array(chatMessageSchema) },
      },
    },
    ({ carer, params, query }) => readHistory(db.query, carer, params.id, query.before),
  );
}

export function officeMessageRoute(app: Server, context: Context): void {
  app.post(
    '/office/threads/:id/messages',
    {
      schema: {
        summary: 'Write into a thread',
        description: 'The same clientId again returns the first message and stores no second one.',
        params: idParamsSchema,
        body: z.object({ text: messageTextSchema, clientId: id, senderName: lenient(nameSchema) }),
        response: { 200: chatMessageSchema },
      },
    },
    async ({ organisation, params, body }) => {
      const posted = await postAsOffice(context, organisation, { ...body, threadId: params.id });
      return posted.message;
    },
  );
}
