import { randomUUID } from 'node:crypto';
import type { TakeoverRequest } from '@social-care-shift/core';

/** Asks for what Anna had in the first version of the plan. */
export function takeover(
  targetType: TakeoverRequest['targetType'],
  targetId: string,
  fields: Partial<TakeoverRequest> = {},
): TakeoverRequest {
  return { id: randomUUID(), targetType, targetId, fromEmployeeId: 'anna', version: 1, ...fields };
}
