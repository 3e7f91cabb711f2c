import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Organisation } from '../../auth/organisations';
import type { Context } from '../../context';
import { ApiError } from '../../http/apiError';
import { idParamsSchema } from '../../http/schemas';
import type { Server } from '../../http/server';
import { downloadOf, downloadSchema } from '../download';
import { asPage, documentOf, languageSchema, printingFor, type Paper } from '../print/document';
import { billedClients, visitsOf } from './month';
import { statementPaper } from './page';

const querystring = z.object({
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Expected a month, written like 2027-01.'),
  lang: languageSchema,
});
const response = { 200: { content: { 'text/html': { schema: downloadSchema } } } };

interface Order extends z.infer<typeof querystring> {
  organisation: Organisation;
  /** Without it, every client's. */
  clientId?: string;
}

export function statementRoutes(app: Server, context: Context): void {
  app.get(
    '/office/clients/:id/statement',
    {
      schema: {
        summary: "A client's billable visits of a month, as a page to print or file",
        params: idParamsSchema,
        querystring,
        response,
      },
    },
    ({ params, query, organisation }, reply) =>
      statements(context, { ...query, organisation, clientId: params.id }, reply),
  );
  app.get(
    '/office/statements',
    {
      schema: { summary: "All clients' statements of a month, as one page", querystring, response },
    },
    ({ query, organisation }, reply) => statements(context, { ...query, organisation }, reply),
  );
}

async function statements(
  { db, now }: Context,
  order: Order,
  reply: FastifyReply,
): Promise<Readable> {
  const { organisation, month, lang, clientId } = order;
  const scope = { query: db.query, orgId: organisation.id, month };
  const clients = await billedClients(scope, clientId);
  if (clients.length === 0) {
    const whose = clientId ? 'of this client ' : '';
    throw new ApiError(404, 'not_recorded', `No visit ${whose}in ${month} is completed.`);
  }
  const printing = printingFor(organisation, lang, now());
  async function* papers(): AsyncGenerator<Paper> {
    for (const client of clients) {
      yield statementPaper(month, await visitsOf(scope, client), printing);
    }
  }
  const title = `${printing.t.statement.title} ${month} ${clientId ?? ''}`.trim();
  return downloadOf(documentOf(title, papers(), printing), asPage(reply));
}
