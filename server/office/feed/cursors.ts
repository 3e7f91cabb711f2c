import { FEED_CURSOR_HEADER } from '@social-care-shift/core';
import type { FastifyRequest } from 'fastify';
import type { FeedEventRow, Queries } from '../../db/tables';
import { ApiError } from '../../http/apiError';

/** The cursor before the first event. */
export const START = '0';
const CURSOR = /^([1-9]\d{0,8})-[0-9a-f]{12}$/;
/** Stands in for the nonce of a purged event. */
const PURGED_NONCE = '000000000000';

export function toCursor({ position, nonce }: Pick<FeedEventRow, 'position' | 'nonce'>): string {
  return `${position}-${nonce}`;
}

/** 0 for the start, and for what is no cursor. */
export function positionOf(cursor: string): number {
  return Number(CURSOR.exec(cursor)?.[1] ?? 0);
}

export async function lastCursor(db: Queries, orgId: string): Promise<string> {
  const { feedPosition: position, nonce } = await db
    .selectFrom('organisations')
    .leftJoin('feedEvents', (join) =>
      join.onRef('orgId', '=', 'organisations.id').onRef('position', '=', 'feedPosition'),
    )
    .select(['feedPosition', 'nonce'])
    .where('organisations.id', '=', orgId)
    .executeTakeFirstOrThrow();
  return position > 0 ? toCursor({ position, nonce: nonce ?? PURGED_NONCE }) : START;
}

/**
 * After a restore, positions are given out a second time; their nonces are not. A purge takes that
 * proof away, so a cursor from before it counts as not issued.
 */
export async function issuedAmong(
  db: Queries,
  orgId: string,
  cursors: string[],
): Promise<Set<string>> {
  const issued = new Set([START]);
  const wellFormed = [...new Set(cursors)].filter(positionOf);
  if (wellFormed.length === 0) return issued;
  const rows = await db
    .selectFrom('organisations')
    .leftJoin('feedEvents', (join) =>
      join.on('orgId', '=', orgId).on('position', 'in', wellFormed.map(positionOf)),
    )
    .select(['feedPosition', 'position', 'nonce'])
    .where('organisations.id', '=', orgId)
    .execute();
  const end = rows[0]?.feedPosition ?? 0;
  const nonces = new Map(rows.map(({ position, nonce }) => [position, nonce]));
  for (const cursor of wellFormed) {
    const position = positionOf(cursor);
    const nonce = nonces.get(position) ?? PURGED_NONCE;
    if (position <= end && toCursor({ position, nonce }) === cursor) issued.add(cursor);
  }
  return issued;
}

export async function isIssued(db: Queries, orgId: string, cursor: string): Promise<boolean> {
  return (await issuedAmong(db, orgId, [cursor])).has(cursor);
}

/** A reader of the feed may also go on from an event that has been purged. */
export async function isReadable(db: Queries, orgId: string, cursor: string): Promise<boolean> {
  const forms = [cursor, toCursor({ position: positionOf(cursor), nonce: PURGED_NONCE })];
  const issued = await issuedAmong(db, orgId, forms);
  return forms.some((form) => issued.has(form));
}

/** The newest cursor that the phone behind this request has been given. */
export function shownCursor({ headers }: FastifyRequest): string {
  return headers[FEED_CURSOR_HEADER]?.toString() || START;
}

export function lostRecords(): ApiError {
  return unknownCursor('send the acknowledged items again, without the cursor');
}

export function unknownCursor(remedy: string): ApiError {
  const cause = 'This database never issued that cursor. If it was restored from a backup';
  return new ApiError(409, 'unknown_cursor', `${cause}, ${remedy}.`);
}
