import type { Entity } from '@social-care-shift/core';
import type { WriteScope } from '../db/scope';
import type { ApiError } from '../http/apiError';
import { issuedAmong, lastCursor, lostRecords } from '../office/feed/cursors';
import { appendEvents } from '../office/feed/events';
import { reviewVisits } from '../records/review';
import { visitsDuring } from '../records/spans';
import { applyAssignments } from './assignment';
import { saveConflicts } from './conflicts';
import { applyCorrections } from './correction';
import type { Arrival, Delivery } from './delivery';
import { saveReceipts, withoutReceipts } from './receipts';
import { keepRefused, withdrawRefusals } from './refusals';
import { Round } from './round';
import { applyTasks } from './task';
import { applyTimeEntries } from './timeEntry';

export interface Answer {
  /** Of the deliveries that are not acknowledged. */
  errors: Map<Delivery, ApiError>;
  /** A database that has issued this cursor has all that was acknowledged or kept. */
  cursor: string;
}

/** Time entries come first, so that a visit's flags take the breaks that came with it in. */
const APPLY: { [Kind in Entity]: (round: Round, arrivals: Arrival<Kind>[]) => Promise<void> } = {
  timeEntry: applyTimeEntries,
  assignment: applyAssignments,
  task: applyTasks,
  correction: applyCorrections,
};

/** Writes the receipts, states, kept copies and feed events of these items, in their order. */
export async function acceptAll(scope: WriteScope, deliveries: Delivery[]): Promise<Answer> {
  const { tx, orgId } = scope;
  const issued = await issuedAmong(
    tx,
    orgId,
    deliveries.map(({ shownCursor }) => shownCursor),
  );
  const ahead = deliveries.filter(({ shownCursor }) => !issued.has(shownCursor));
  const errors = new Map(ahead.map((delivery) => [delivery, lostRecords()]));

  let cursor: string | undefined;
  for (const distinct of inRounds(deliveries.filter((delivery) => !errors.has(delivery)))) {
    const round = new Round(scope, distinct);
    cursor = (await applyRound(round)) ?? cursor;
    for (const [delivery, error] of round.refusals) errors.set(delivery, error);
  }
  return { errors, cursor: cursor ?? (await lastCursor(tx, orgId)) };
}

/** Cuts before each item that needs the result of an earlier one, as it has the same id or thing. */
function* inRounds(deliveries: Delivery[]): Generator<Delivery[]> {
  let [round, seen] = [[] as Delivery[], new Set<string>()];
  for (const delivery of deliveries) {
    if (seen.has(delivery.id) || seen.has(delivery.entityId)) {
      yield round;
      [round, seen] = [[], new Set()];
    }
    round.push(delivery);
    seen.add(delivery.id).add(delivery.entityId);
  }
  yield round;
}

/** Returns the cursor of the items' last event, if they have one. */
async function applyRound(round: Round): Promise<string | undefined> {
  const { scope } = round;
  const fresh = await withoutReceipts(round);
  for (const kind of Object.keys(APPLY) as Entity[]) await applyKind(round, kind, fresh);

  const accepted = fresh.filter((arrival) => !round.refusals.has(arrival));
  await saveReceipts(scope, accepted);
  await withdrawRefusals(round, accepted);
  await saveConflicts(round);
  await keepRefused(round);
  const cursor = await appendEvents(scope, round.events());

  const neighbours = await visitsDuring(scope, round.changedTimes);
  await reviewVisits(scope, [...round.sharedVisitIds, ...neighbours]);
  return cursor;
}

function applyKind<Kind extends Entity>(round: Round, kind: Kind, all: Arrival[]): Promise<void> {
  return APPLY[kind](
    round,
    all.filter((each): each is Arrival<Kind> => each.entity === kind),
  );
}
