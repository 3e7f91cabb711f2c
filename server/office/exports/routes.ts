import { SECOND, type Instant } from '@social-care-shift/core';
import { daySchema } from '@social-care-shift/core/wire';
import moment from 'moment-timezone';
import { z } from 'zod';
import type { Context } from '../../context';
import { faulty, type ApiError } from '../../http/apiError';
import type { Server } from '../../http/server';
import { downloadOf, downloadSchema } from '../download';
import { readClock, readDay } from '../import/spelling';
import { csvOf } from './csv';
import { daysTable } from './days';
import { EXPORT_NAMES, type ExportName } from './names';
import { openTable } from './open';
import type { Scope } from './pages';
import { servicesTable } from './services';
import type { Table } from './table';
import { timesTable } from './times';
import { workbookOf } from './workbook';

const TABLES: Record<ExportName, Table> = {
  services: servicesTable,
  times: timesTable,
  days: daysTable,
  open: openTable,
};

interface Format {
  title: string;
  type: string;
  write: (table: Table, scope: Scope, name: string) => AsyncIterable<string | Uint8Array>;
}

const FORMATS: Record<string, Format> = {
  csv: { title: 'CSV for German Excel', type: 'text/csv; charset=utf-8', write: csvOf },
  xlsx: {
    title: 'a workbook',
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    write: workbookOf,
  },
};

const querySchema = z
  .object({
    from: daySchema.optional().describe('The first day. Without it, from the beginning.'),
    to: daySchema.optional().describe('The last day. Without it, to the end.'),
    since: z
      .string()
      .max(100)
      .optional()
      .describe("For `open`: only what was raised from this day or time on, the organisation's."),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day lies before the first.',
  });

export function exportRoutes(app: Server, { db, now }: Context): void {
  for (const [format, { title, type, write }] of Object.entries(FORMATS)) {
    app.get(
      `/office/export/:name.${format}`,
      {
        schema: {
          summary: `What was recorded on some days, as ${title}`,
          params: z.object({ name: z.enum(EXPORT_NAMES) }),
          querystring: querySchema,
          response: { 200: { content: { [type]: { schema: downloadSchema } } } },
        },
      },
      ({ params: { name }, query: { from, to, since }, organisation }, reply) => {
        const raisedFrom = since && instantOf(since, name, organisation.timeZone);
        const scope = { query: db.query, organisation, now: now(), from, to, raisedFrom };
        reply.type(type).header('content-disposition', `attachment; filename="${name}.${format}"`);
        return downloadOf(write(TABLES[name], scope, name), reply);
      },
    );
  }
}

function instantOf(since: string, name: ExportName, timeZone: string): Instant {
  const refusal = (message: string): ApiError =>
    faulty(400, 'invalid_request', [{ path: 'since', message }]);
  if (name !== 'open') throw refusal('Only the export open has this. Use from and to.');
  const [, dayText = since, clockText = '0:00'] = /^(.*?)[T,\s]+(\d\d?:.*)$/.exec(since) ?? [];
  const [day, clock] = [readDay(dayText), readClock(clockText)];
  if (!day || !clock) throw refusal('Expected a day or a time, written like 2027-01-31 14:30.');
  const time = moment.utc(day).add(clock.secondsSinceMidnight * SECOND);
  const offset = clock.minutesAheadOfUtc;
  // Of a time that the autumn night has twice, this takes the first, and so hides nothing.
  return (
    offset === undefined ? moment.tz(time.toArray(), timeZone) : time.subtract(offset, 'minutes')
  ).toISOString();
}
