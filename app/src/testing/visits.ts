import {
  endAssignment,
  MINUTE,
  recordAllAsPlanned,
  startAssignment,
} from '@social-care-shift/core';
import type { Session } from '../session/session';
import { selectAssignment, type CarerAssignment } from '../store/assignments.selectors';
import type { TapResult } from '../sync/recorder';
import { SIGNING } from './fixtures';

export function shown(session: Session, id: string): CarerAssignment {
  const assignment = selectAssignment(session.store.getState(), id);
  if (!assignment) throw new Error(`${id} is not on the phone`);
  return assignment;
}

/** Needs Jest's fake timers: the visit takes twenty minutes, during which no timer fires. */
export async function endVisit(session: Session, id: string): Promise<void> {
  const { recorder, store } = session;
  const assignment = shown(session, id);
  await recorder.apply(startAssignment(id, assignment.copy));
  await recorder.apply(recordAllAsPlanned(id, store.getState().plan.catalogue));
  jest.setSystemTime(Date.now() + 20 * MINUTE);
  await recorder.apply(endAssignment(id));
}

export async function signVisit(session: Session, id: string): Promise<TapResult> {
  await endVisit(session, id);
  return session.recorder.sign(id, SIGNING);
}

export function pass(millis = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(millis);
}

export function onFakeClock(): void {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-06T07:00') }));
  afterEach(() => jest.useRealTimers());
}
