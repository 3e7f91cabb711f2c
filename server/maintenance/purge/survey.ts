import { sql, type RawBuilder } from 'kysely';
import type { Queries } from '../../db/tables';
import { cutoffOf, type Cutoff, type PurgeScope } from './cutoff';
import { isUnplanned, leftoversOf } from './leftovers';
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
  const { orgId, day, readPosition } = cutoff;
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
  for (const thing of THINGS) {
    const going = new Set(await goingIds(db, thing, cutoff));
    const unread = (await goingIds(db, thing, asIfRead(cutoff))).filter((id) => !going.has(id));
    counts[thing.label] = going.size;
    keep(`unread ${thing.label}`, unread);
  }
  for (const { label, table, isOld } of leftoversOf(cutoff, dueIds(VISIT, cutoff))) {
    counts[label] = await count(sql`${sql.table(table)} where "orgId" = ${orgId} and ${isOld}`);
  }
  const unreadEvents = await count(
    sql`"feedEvents" where "orgId" = ${orgId} and position > ${readPosition} and day < ${day}`,
  );
  return { counts, kept, unreadEvents };
}

function* keptIds(cutoff: Cutoff): Generator<[string, Ids]> {
  const { orgId, day, clientsSentOn } = cutoff;
  yield [
    'unfinished visits',
    sql`select distinct "assignmentId" as id from ${unfinishedVisits(cutoff)} and day < ${day}`,
  ];
  yield [
    'open time entries',
    sql`select kind || ' of ' || "employeeId" || ' on ' || day as id
      from ${openEntries(cutoff)} and day < ${day}`,
  ];
  yield [
    'clients that the office still sends',
    sql`select id from clients where "orgId" = ${orgId} and "lastSentOn" >= ${clientsSentOn}
      and ${isUnplanned('clients', cutoff, dueIds(VISIT, cutoff))}`,
  ];
}
