import { toInstant } from '@social-care-shift/core';
import { instantSchema } from '@social-care-shift/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import { ApiError } from './apiError';
import type { Server } from './server';

export function statusRoutes(app: Server, { db, now }: Context): void {
  app.get(
    '/time',
    {
      schema: {
        summary: "The gateway's clock",
        response: { 200: z.object({ now: instantSchema }) },
      },
    },
    () => ({ now: toInstant(now()) }),
  );

  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether the gateway can read and write its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async (request) => {
      try {
        await db.checkHealth();
        return { status: 'ok' as const };
      } catch (error) {
        request.log.error({ err: error }, 'database unavailable');
        throw new ApiError(
          503,
          'database_unavailable',
          'The gateway cannot read or write its database.',
        );
      }
    },
  );
}
