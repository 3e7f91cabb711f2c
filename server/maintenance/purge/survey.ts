import { sql, type RawBuilder } from 'kysely';
import type { Queries } from '../../db/tables';
import { cutoffOf, type Cutoff, type PurgeScope } from './cutoff';
import { leftoversOf, oldRows, type Leftover } from './leftovers';
import { dueIds, goingIds, list, storedIds, THINGS, VISIT, type Ids, type Thing } from './things';
import { openEntries, unfinishedVisits } from './unfinished';
import { asIfRead } from './unread';
import { loadWorkDays } from './workDays';

/** What a purge would do. */
export interface Survey {
  /** How many it deletes, by label. */
  counts: Record<string, number>;
  /** The ids of what is old enough but stays, by reason. */
  kept: Record<string, string[]>;
  unreadEvents: number;
}

type Staying = Map<Thing['kind'], Set<string | null>>;

export async function surveyPurge(db: Queries, scope: PurgeScope): Promise<Survey> {
  const cutoff = await cutoffOf(db, scope);
  const { orgId, day, readPosition, clientsSentOn } = cutoff;
  const count = async (source: RawBuilder<unknown>): Promise<number> => {
    const { rows } = await sql<{ count: unknown }>`select count(*) as count from ${source}`.execute(
      db,
    );
    return Number(rows[0]?.count);
  };

  const counts: Survey['counts'] = {};
  const kept: Survey['kept'] = {};
  const keep = (reason: string, ids: string[]): void => {
    if (ids.length > 0) kept[reason] = ids.sort();
  };
  for (const [reason, ids] of keptIds(cutoff)) keep(reason, await list(db, ids));
  const days = await loadWorkDays(db, cutoff);
  const going = await goingIds(db, days, cutoff);
  const onceRead = await goingIds(db, days, asIfRead(cutoff));
  const staying: Staying = new Map();
  for (const thing of THINGS) {
    const { kind, label } = thing;
    counts[label] = going[kind].size;
    keep(`unread ${label}`, without([...onceRead[kind]], going[kind]));
    staying.set(kind, new Set(without(await list(db, storedIds(thing, cutoff)), going[kind])));
  }
  const over = await list(db, dueIds(VISIT, asIfRead(cutoff)));
  keep('visits of a work day that stays', without(over, onceRead.assignment));

  const planned = await stillPlanned(db, orgId, going.assignment);
  const sent = await list(
    db,
    sql`select id from clients where "orgId" = ${orgId} and "lastSentOn" >= ${clientsSentOn}`,
  );
  keep('clients that the office still sends', without(sent, planned.clientId));
  for (const leftover of leftoversOf(cutoff)) {
    const { label, plannedAs, about } = leftover;
    const old = oldRows(leftover, orgId);
    if (plannedAs) {
      const ids = await list(db, sql`select id from ${old}`);
      counts[label] = without(ids, planned[plannedAs]).length;
    } else counts[label] = await (about ? countOrphans(db, old, about, staying) : count(old));
  }
  const unreadEvents = await count(
    sql`"feedEvents" where "orgId" = ${orgId} and position > ${readPosition} and day < ${day}`,
  );
  return { counts, kept, unreadEvents };
}

function* keptIds(cutoff: Cutoff): Generator<[string, Ids]> {
  const { day } = cutoff;
  yield [
    'unfinished visits',
    sql`select distinct "assignmentId" as id from ${unfinishedVisits(cutoff)} and day < ${day}`,
  ];
  yield [
    'open time entries',
    sql`select kind || ' of ' || "employeeId" || ' on ' || day as id
      from ${openEntries(cutoff)} and day < ${day}`,
  ];
}

/** How many of the `old` rows are about nothing that stays. */
async function countOrphans(
  db: Queries,
  old: RawBuilder<unknown>,
  about: NonNullable<Leftover['about']>,
  staying: Staying,
): Promise<number> {
  type Subjects = Record<Thing['kind'], string | null>;
  const columns = THINGS.map(({ kind }) => sql`${about(kind)} as ${sql.ref(kind)}`);
  const { rows } = await sql<Subjects>`select ${sql.join(columns)} from ${old}`.execute(db);
  return rows.filter((row) => !THINGS.some(({ kind }) => staying.get(kind)?.has(row[kind]))).length;
}

/** The tours and clients of the assignments that stay. */
async function stillPlanned(
  db: Queries,
  orgId: string,
  goingVisits: Set<string>,
): Promise<Record<'tourId' | 'clientId', Set<string>>> {
  const all = await db
    .selectFrom('assignments')
    .select(['id', 'tourId', 'clientId'])
    .where('orgId', '=', orgId)
    .execute();
  const staying = all.filter(({ id }) => !goingVisits.has(id));
  return {
    tourId: new Set(staying.flatMap(({ tourId }) => tourId ?? [])),
    clientId: new Set(staying.map(({ clientId }) => clientId)),
  };
}

function without(ids: string[], others: Set<string>): string[] {
  return ids.filter((id) => !others.has(id));
}
