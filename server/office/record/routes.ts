import { z } from 'zod';
import type { Context } from '../../context';
import { ApiError } from '../../http/apiError';
import { idParamsSchema } from '../../http/schemas';
import type { Server } from '../../http/server';
import { recordPage } from './page';
import { sheetsOf } from './sheets';

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

export function recordRoutes(app: Server, { db, now }: Context): void {
  app.get(
    '/office/assignments/:id/record',
    {
      schema: {
        summary: "An assignment's service record, as a page to print or file",
        params: idParamsSchema,
        querystring: z.object({ lang: z.enum(['de', 'en']).default('de') }),
        response: { 200: { content: { 'text/html': { schema: z.string() } } } },
      },
    },
    async ({ params: { id }, query, organisation }, reply) => {
      const sheets = await sheetsOf(db.query, organisation.id, id);
      if (sheets.length === 0) {
        throw new ApiError(404, 'not_recorded', 'Nobody has recorded this assignment yet.');
      }
      return reply
        .type('text/html; charset=utf-8')
        .header('content-security-policy', POLICY)
        .send(recordPage(id, sheets, { organisation, language: query.lang, now: now() }));
    },
  );
}
