import { sql, type RawBuilder } from 'kysely';
import type { Queries, Tables } from '../../db/tables';
import { IS_DISCARDED } from '../../records/visit';
import type { Cutoff } from './cutoff';
import { isFinished } from './unfinished';
import { targetsOfUnreadCorrections, unreadIds } from './unread';
import { ofWholeWorkDays, type WorkDay } from './workDays';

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

export type IdsByKind = Record<Thing['kind'], Set<string>>;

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
      // A discarded visit's blank record is what keeps a correction of it off the open list.
      isOver: (cutoff) => sql`"lastDay" < ${cutoff.day} and ${isFinished('assignmentId', cutoff)}
        and not (${IS_DISCARDED} and "assignmentId" in (
          select "targetId" from corrections
          where "orgId" = ${cutoff.orgId} and "receivedAt" >= ${cutoff.instant}))`,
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
      isOver: (cutoff) => sql`${isFinished('id', cutoff)} and case when flags like '%wrong_date%'
        then "receivedAt" else coalesce("end", start) end < ${cutoff.instant}`,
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
export async function goingIds(db: Queries, days: WorkDay[], cutoff: Cutoff): Promise<IdsByKind> {
  const due = async (thing: Thing): Promise<Set<string>> =>
    new Set(await list(db, dueIds(thing, cutoff)));
  const work = { assignment: await due(VISIT), timeEntry: await due(TIME_ENTRY) };
  return { ...ofWholeWorkDays(days, work), task: await due(TASK) };
}

export function storedIds({ parts }: Thing, cutoff: Cutoff, among?: string[]): Ids {
  const all = parts.map((part) => idsIn(part, cutoff, among));
  return sql`${sql.join(all, sql` union `)}`;
}

/** Those that are over and read, each judged by itself. */
export function dueIds(thing: Thing, cutoff: Cutoff, among?: string[]): Ids {
  const { kind, parts } = thing;
  const staying = [
    ...parts.map((part) => sql`${idsIn(part, cutoff, among)} and not (${part.isOver(cutoff)})`),
    unreadIds(cutoff, kind, 'conflict', 'refused'),
    targetsOfUnreadCorrections(cutoff),
  ];
  return sql`${storedIds(thing, cutoff, among)} except ${sql.join(staying, sql` except `)}`;
}

export async function list(db: Queries, ids: Ids): Promise<string[]> {
  return (await ids.execute(db)).rows.map(({ id }) => id);
}

function idsIn({ table, idColumn }: Part, { orgId }: Cutoff, among?: string[]): Ids {
  const id = sql.ref(idColumn);
  return sql`select ${id} as id from ${sql.table(table)}
    where "orgId" = ${orgId} and ${among ? sql`${id} in (${sql.join(among)})` : sql`true`}`;
}
