import {
  endAssignment,
  MINUTE,
  recordAllAsPlanned,
  startAssignment,
} from '@social-care-shift/core';
import { selectAssignment, type CarerAssignment } from '../../store/assignments.selectors';
import type { Account } from '../account';
import type { TapResult } from '../recorder';
import { SIGNING } from './fixtures';

export function shown(account: Account, id: string): CarerAssignment {
  const assignment = selectAssignment(account.store.getState(), id);
  if (!assignment) throw new Error(`${id} is not on the phone`);
  return assignment;
}

/** Needs Jest's fake timers: the visit takes twenty minutes, during which no timer fires. */
export async function endVisit(account: Account, id: string): Promise<void> {
  const { recorder, store } = account;
  const assignment = shown(account, id);
  await recorder.apply(startAssignment(id), assignment);
  await recorder.apply(recordAllAsPlanned(assignment, store.getState().plan.catalogue));
  jest.setSystemTime(Date.now() + 20 * MINUTE);
  await recorder.apply(endAssignment(id));
}

export async function signVisit(account: Account, id: string): Promise<TapResult> {
  await endVisit(account, id);
  return account.recorder.sign(id, SIGNING);
}

export function pass(millis = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(millis);
}

export function onFakeClock(): void {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-06T07:00') }));
  afterEach(() => jest.useRealTimers());
}
