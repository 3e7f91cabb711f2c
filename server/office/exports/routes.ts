import { Readable } from 'node:stream';
import { daySchema } from '@social-care-shift/core/wire';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Server } from '../../http/server';
import { csvOf, type Export } from './csv';
import { daysExport } from './days';
import { EXPORT_NAMES, type ExportName } from './names';
import { openExport } from './open';
import { servicesExport } from './services';
import { timesExport } from './times';

const EXPORTS: Record<ExportName, Export> = {
  services: servicesExport,
  times: timesExport,
  days: daysExport,
  open: openExport,
};

const daysSchema = z
  .object({
    from: daySchema.optional().describe('The first day. Without it, from the beginning.'),
    to: daySchema.optional().describe('The last day. Without it, to the end.'),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day lies before the first.',
  });

export function exportRoutes(app: Server, { db, now }: Context): void {
  app.get(
    '/office/export/:name.csv',
    {
      schema: {
        summary: 'What was recorded on some days, as CSV for German Excel',
        params: z.object({ name: z.enum(EXPORT_NAMES) }),
        querystring: daysSchema,
        response: {
          200: {
            content: { 'text/csv': { schema: z.custom<Readable>().meta({ type: 'string' }) } },
          },
        },
      },
    },
    ({ params: { name }, query: days, organisation }, reply) => {
      const csv = csvOf(EXPORTS[name], { query: db.query, organisation, now: now(), ...days });
      reply.type('text/csv; charset=utf-8');
      reply.header('content-disposition', `attachment; filename="${name}.csv"`);
      return Readable.from(csv, { objectMode: false });
    },
  );
}
