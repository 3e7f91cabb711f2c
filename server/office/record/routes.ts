import { z } from 'zod';
import type { Context } from '../../context';
import { ApiError } from '../../http/apiError';
import { idParamsSchema } from '../../http/schemas';
import type { Server } from '../../http/server';
import { findAssignment } from '../assignments';
import { downloadOf, downloadSchema } from '../download';
import { asPage, documentOf, languageSchema, printingFor } from '../print/document';
import { visitsWhere } from '../visits';
import { recordPaper } from './page';

export function recordRoutes(app: Server, { db, now }: Context): void {
  app.get(
    '/office/assignments/:id/record',
    {
      schema: {
        summary: "An assignment's service record, as a page to print or file",
        params: idParamsSchema,
        querystring: z.object({ lang: languageSchema }),
        response: { 200: { content: { 'text/html': { schema: downloadSchema } } } },
      },
    },
    async ({ params: { id }, query, organisation }, reply) => {
      const visits = await visitsWhere(db.query, (eb) =>
        eb.and({ orgId: organisation.id, assignmentId: id }).and('status', '!=', 'planned'),
      );
      if (visits.length === 0) {
        // An unknown id has a 404 of its own.
        await findAssignment(db.query, organisation.id, id);
        throw new ApiError(404, 'not_recorded', 'Nobody has recorded this assignment yet.');
      }
      const printing = printingFor(organisation, query.lang, now());
      const papers = visits
        .sort((a, b) => Number(b.billable) - Number(a.billable))
        .map((visit) => recordPaper(visit, printing));
      return downloadOf(documentOf(`${printing.t.title} ${id}`, papers, printing), asPage(reply));
    },
  );
}
