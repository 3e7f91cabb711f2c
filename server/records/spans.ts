import type { Instant } from '@social-care-shift/core';
import { sql, type RawBuilder } from 'kysely';
import { inBatches } from '../db/batches';
import type { WriteScope } from '../db/scope';

/** Some of one carer's time. While it lacks a start or an end, it overlaps nothing. */
export interface Span {
  employeeId: string;
  start: Instant | null;
  end: Instant | null;
}

/** The assignments of those records that reach into one of the spans. */
export async function visitsDuring({ tx, orgId }: WriteScope, spans: Span[]): Promise<string[]> {
  const rows = await inBatches(spans.filter(isClosed), (batch) =>
    tx
      .selectFrom('assignmentRecords')
      .select('assignmentId')
      .where((eb) => eb.or(batch.map((span) => reachesInto(orgId, span))))
      .execute(),
  );
  return [...new Set(rows.map(({ assignmentId }) => assignmentId))];
}

/** Leaves out those with a wrong date, which may last for decades. */
export function breaksDuring(
  { tx, orgId }: WriteScope,
  spans: Span[],
): Promise<(Span & { start: Instant })[]> {
  return inBatches(spans.filter(isClosed), (batch) =>
    tx
      .selectFrom('timeEntries')
      .select(['employeeId', 'start', 'end'])
      .where('flags', 'not like', '%wrong_date%')
      // The kind is written out as in the partial index, which a bound parameter would not match.
      .where((eb) =>
        eb.or(batch.map((span) => sql<boolean>`kind = 'break' and ${reachesInto(orgId, span)}`)),
      )
      .execute(),
  );
}

function reachesInto(orgId: string, { employeeId, start, end }: Span): RawBuilder<boolean> {
  return sql`"orgId" = ${orgId} and "employeeId" = ${employeeId} and "end" > ${start} and start < ${end}`;
}

function isClosed({ start, end }: Span): boolean {
  return !!start && !!end;
}
