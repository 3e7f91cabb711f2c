import type { Day } from '@social-care-shift/core';
import { sql, type RawBuilder } from 'kysely';
import { dayPlus } from '../../days';
import type { Queries } from '../../db/tables';
import { visitsWhere, type RecordedVisit } from '../visits';

/** `YYYY-MM` */
export type Month = string;

interface Scope {
  query: Queries;
  orgId: string;
  month: Month;
}

/** A client whose name a carer typed has no id. */
type BilledClient = { id: string } | { visits: RecordedVisit[] };

export function daysOf(month: Month): Day[] {
  const days = Array.from({ length: 31 }, (_, index) => dayPlus(`${month}-01`, index));
  return days.filter((day) => day.startsWith(month));
}

/** Those with a billable visit, or `onlyId` if it has one: by id, and last those without an id. */
export async function billedClients(scope: Scope, onlyId?: string): Promise<BilledClient[]> {
  const known = await scope.query
    .selectFrom('assignmentRecords')
    .select('clientId as id')
    .distinct()
    .where(inMonth(scope))
    .where('clientId', onlyId ? '=' : 'is not', onlyId ?? null)
    .where('billable', '=', 1)
    .$narrowType<{ id: string }>()
    .execute();
  const naturally = new Intl.Collator('de', { numeric: true });
  known.sort((a, b) => naturally.compare(a.id, b.id));
  return onlyId ? known : [...known, ...(await typedClients(scope))];
}

export async function visitsOf(scope: Scope, client: BilledClient): Promise<RecordedVisit[]> {
  if ('visits' in client) return client.visits;
  return visitsWhere(scope.query, (eb) => eb('clientId', '=', client.id).and(inMonth(scope)));
}

async function typedClients(scope: Scope): Promise<BilledClient[]> {
  const visits = await visitsWhere(scope.query, (eb) =>
    eb('clientId', 'is', null).and(inMonth(scope)),
  );
  const nameOf = ({ record }: RecordedVisit): string | undefined => record.client?.displayName;
  const names = new Set(visits.filter(({ billable }) => billable).map(nameOf));
  return [...names].map((name) => ({ visits: visits.filter((visit) => nameOf(visit) === name) }));
}

function inMonth({ orgId, month }: Scope): RawBuilder<boolean> {
  return sql`${sql.ref('orgId')} = ${orgId} and day between ${`${month}-01`} and ${`${month}-31`}`;
}
