import { sql, type RawBuilder } from 'kysely';
import type { Tables } from '../../db/tables';
import type { Cutoff } from './cutoff';
import { isFinished, openEntries, unfinishedVisits } from './unfinished';

/** A query with the one column `id`. */
export type Ids = RawBuilder<{ id: string }>;

/**
 * What a phone or a plan can send again. It goes whole, once all its parts are over and the office
 * has read about it, and it leaves a tombstone.
 */
export interface Thing {
  label: string;
  kind: Tables['tombstones']['kind'];
  parts: Part[];
}

interface Part {
  table: keyof Tables;
  idColumn: string;
  isOver: (cutoff: Cutoff) => RawBuilder<unknown>;
}

export const VISIT: Thing = {
  label: 'assignments, with their records',
  kind: 'assignment',
  parts: [
    {
      table: 'assignments',
      idColumn: 'id',
      // A night tour has its day, and may still be under way on the next.
      isOver: ({ day, instant }) => sql`day < ${day} and "plannedEnd" <= ${instant}`,
    },
    {
      table: 'assignmentRecords',
      idColumn: 'assignmentId',
      isOver: (cutoff) => sql`"lastDay" < ${cutoff.day} and ${isFinished('assignmentId', cutoff)}`,
    },
  ],
};

const TIME_ENTRY: Thing = {
  label: 'time entries',
  kind: 'timeEntry',
  parts: [
    {
      table: 'timeEntries',
      idColumn: 'id',
      // A day goes whole: without its shift or its breaks, the work that stays would count wrongly.
      isOver: (cutoff) => sql`case when flags like '%wrong_date%'
          then "receivedAt" < ${cutoff.instant} else day < ${cutoff.day} end
        and ("employeeId", day) not in (
          select "employeeId", day from ${openEntries(cutoff)}
          union select "employeeId", "tourDay" from ${unfinishedVisits(cutoff)})
        and not exists (
          select 1 from "timeEntries" other
          where other."orgId" = ${cutoff.orgId} and other.day = "timeEntries".day
            and other."employeeId" = "timeEntries"."employeeId"
            and other."end" >= ${cutoff.instant} and other.flags not like '%wrong_date%')`,
    },
  ],
};

const TASK: Thing = {
  label: 'done tasks',
  kind: 'task',
  parts: [
    {
      table: 'tasks',
      idColumn: 'id',
      isOver: ({ instant }) => sql`"doneAt" is not null and "doneAt" < ${instant}`,
    },
    {
      table: 'taskRecords',
      idColumn: 'taskId',
      isOver: ({ instant }) => sql`"receivedAt" < ${instant}`,
    },
  ],
};

export const THINGS = [VISIT, TIME_ENTRY, TASK];

/** Those that the purge takes. */
export function dueIds(thing: Thing, cutoff: Cutoff, among?: string[]): Ids {
  return sql`${overIds(thing, cutoff, among)} except ${unreadIds(thing, cutoff)}`;
}

export function overIds({ parts }: Thing, cutoff: Cutoff, among?: string[]): Ids {
  const all = parts.map((part) => idsIn(part, cutoff, among));
  const current = parts.map(
    (part) => sql`${idsIn(part, cutoff, among)} and not (${part.isOver(cutoff)})`,
  );
  return sql`${sql.join(all, sql` union `)} except ${sql.join(current, sql` except `)}`;
}

function unreadIds({ kind }: Thing, { orgId, readPosition }: Cutoff): Ids {
  return sql`select "entityId" as id from "feedEvents" where "orgId" = ${orgId}
    and position > ${readPosition} and type in (${kind}, 'conflict', 'refused')`;
}

function idsIn({ table, idColumn }: Part, { orgId }: Cutoff, among?: string[]): Ids {
  const id = sql.ref(idColumn);
  return sql`select ${id} as id from ${sql.table(table)}
    where "orgId" = ${orgId} and ${among ? sql`${id} in (${sql.join(among)})` : sql`true`}`;
}
