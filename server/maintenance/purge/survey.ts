import { sql, type RawBuilder } from 'kysely';
import type { Queries } from '../../db/tables';
import { cutoffOf, type Cutoff, type PurgeScope } from './cutoff';
import { leftoversOf } from './leftovers';
import { dueIds, goingIds, list, THINGS, VISIT, type Ids } from './things';
import { openEntries, unfinishedVisits } from './unfinished';
import { asIfRead } from './unread';

/** What a purge would do. */
export interface Survey {
  /** How many it deletes, by label. */
  counts: Record<string, number>;
  /** The ids of what is old enough but stays, by reason. */
  kept: Record<string, string[]>;
  unreadEvents: number;
}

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
  let goingVisits = new Set<string>();
  for (const thing of THINGS) {
    const going = new Set(await goingIds(db, thing, cutoff));
    const onceRead = await goingIds(db, thing, asIfRead(cutoff));
    counts[thing.label] = going.size;
    keep(`unread ${thing.label}`, without(onceRead, going));
    if (thing !== VISIT) continue;
    goingVisits = going;
    const over = await list(db, dueIds(VISIT, asIfRead(cutoff)));
    keep('visits of a work day that stays', without(over, new Set(onceRead)));
  }

  const planned = await stillPlanned(db, orgId, goingVisits);
  const sent = await list(
    db,
    sql`select id from clients where "orgId" = ${orgId} and "lastSentOn" >= ${clientsSentOn}`,
  );
  keep('clients that the office still sends', without(sent, planned.clientId));
  for (const { label, table, isOld, plannedAs } of leftoversOf(cutoff)) {
    const old = sql`${sql.table(table)} where "orgId" = ${orgId} and ${isOld}`;
    counts[label] = plannedAs
      ? without(await list(db, sql`select id from ${old}`), planned[plannedAs]).length
      : await count(old);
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
