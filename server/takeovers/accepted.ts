import type { Takeover, TakeoverRequest } from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import type { Database } from '../db/database';
import type { Queries, TakeoverRow } from '../db/tables';
import { idReused, notFound } from '../http/apiError';

/** For a carer whose reply was lost. Throws the 404 unless her takeover was accepted. */
export async function readTakeover(db: Database, carer: Carer, id: string): Promise<Takeover> {
  // In turn with the writes, since the takeover itself may still be waiting among them.
  const row = await db.write(carer.orgId, (tx) => findRow(tx, carer.orgId, id));
  if (row?.toEmployeeId !== carer.employeeId) throw notFound('takeover');
  return toTakeover(row);
}

/** The accepted takeover that this request repeats, if it does. */
export async function findEarlier(
  tx: Queries,
  { orgId, employeeId }: Carer,
  { id, targetType, targetId }: TakeoverRequest,
): Promise<Takeover | undefined> {
  const row = await findRow(tx, orgId, id);
  if (!row) return undefined;
  const isSameTarget = row.targetType === targetType && row.targetId === targetId;
  if (!isSameTarget || row.toEmployeeId !== employeeId) throw idReused();
  return toTakeover(row);
}

export function toTakeover(row: TakeoverRow): Takeover {
  const { id, targetType, targetId, fromEmployeeId, toEmployeeId, requestedAt } = row;
  return {
    id,
    targetType,
    targetId,
    fromEmployeeId,
    toEmployeeId,
    requestedAt,
    status: 'accepted',
  };
}

function findRow(tx: Queries, orgId: string, id: string): Promise<TakeoverRow | undefined> {
  return tx
    .selectFrom('takeovers')
    .selectAll()
    .where((eb) => eb.and({ orgId, id }))
    .executeTakeFirst();
}
