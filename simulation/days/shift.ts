import {
  endShift,
  isUnfinished,
  MINUTE,
  SECOND,
  startShift,
  workStatus,
} from '@social-care-shift/core';
import {
  selectAssignmentsOn,
  selectUnfinishedAssignments,
  type CarerAssignment,
} from '../../app/src/store/assignments.selectors';
import type { Carer } from '../rig/carer';
import type { Dice } from '../rig/dice';
import type { CarerId } from '../rig/plan';
import type { Rig } from '../rig/rig';
import { sleep } from '../rig/time';
import { makeMove } from './moves';

/** Works until `end`, whatever happens to the phone, and then closes the app. */
export async function workShift(rig: Rig, carer: Carer, end: number): Promise<void> {
  const { dice } = rig;
  while (Date.now() < end) {
    if (!carer.isSignedIn) await getBackIn(rig, carer);
    else if (workStatus(carer.state.journal.work) === 'off') await carer.tap(startShift);
    else await carryOn(carer, dice);
    await sleep(dice.chance(0.5) ? dice.between(100, 5 * SECOND) : dice.between(1, 10) * MINUTE);
  }
  if (!carer.isSignedIn) await getBackIn(rig, carer);
  if (carer.isSignedIn && dice.chance(0.95)) await carer.tap(endShift);
  await sleep(dice.between(0, MINUTE));
  carer.handset.kill();
  if (dice.chance(0.3)) await wakeInBackground(carer, dice);
}

async function wakeInBackground({ handset }: Carer, dice: Dice): Promise<void> {
  await sleep(dice.between(MINUTE, 30 * MINUTE));
  void handset.boot().sendInBackground();
  await sleep(dice.between(0, 30 * SECOND));
  handset.kill();
}

/** Kills are aimed at the writes of a tap, and most of all at those of a signing. */
async function carryOn(carer: Carer, dice: Dice): Promise<void> {
  const visit = currentVisit(carer);
  const risk = visit?.status === 'ended' ? 0.25 : 0.02;
  if (dice.chance(risk)) carer.handset.killAfterWrites(dice.between(0, 3));
  await makeMove(carer, visit, dice);
}

export function currentVisit({ state }: Carer): CarerAssignment | undefined {
  const planned = Object.keys(state.plan.days).flatMap((date) => selectAssignmentsOn(state, date));
  return [...selectUnfinishedAssignments(state), ...planned].find(
    ({ status, record }) => status === 'planned' || isUnfinished(record),
  );
}

/** One step towards being signed in, on a phone that may be a colleague's. */
async function getBackIn({ office, oracle }: Rig, carer: Carer): Promise<void> {
  const { handset } = carer;
  const { sessionManager } = handset;
  if (!sessionManager) return handset.launch();
  if (sessionManager.store.getState().phase === 'unreadable') {
    await handset.unlessKilled(sessionManager.start());
  } else if (!sessionManager.session) {
    await carer.signIn();
  } else {
    const colleague = sessionManager.session.employee.id as CarerId;
    const result = await handset.unlessKilled(sessionManager.signOut());
    // Blocked by the colleague's unsent records. The office frees the phone, and they stay on it.
    if (typeof result === 'object') await office.endSessions(colleague);
    else oracle.phoneOf(colleague, handset).signOuts.push(Date.now());
  }
}
