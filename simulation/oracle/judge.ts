import { FINISHING_FACTS, payloadFacts, type Facts } from './facts';
import type { Claim } from './oracle';

/** A snapshot in the office's feed. */
export interface Delivery {
  entity: string;
  payload: unknown;
  refusal?: string;
}

export type Verdict = Record<'lost' | 'wrong' | 'overruled', string[]>;

/** A fact's last confirmed value, followed by those of later taps that were never confirmed. */
type Commitment = [Claim, ...Claim[]];

/**
 * The office's present state of a thing must hold every confirmed fact.
 *
 * That cannot be where two histories of the thing exist: a stranded phone and its replacement both
 * had it, or it was finished from memory and the app then died and forgot. Of each history, every
 * confirmed fact must then be somewhere in the feed. The only ones excused are those that the
 * gateway drops by contract, as they are about an unfinished state of a thing that is finished.
 */
export function judgeThing(claims: Claim[], deliveries: Delivery[], isStranded: boolean): Verdict {
  const factsIn = ({ entity, payload }: Delivery): Facts => payloadFacts(entity, payload);
  const received = deliveries.map(factsIn);
  const present =
    deliveries
      .filter(({ refusal }) => !refusal)
      .map(factsIn)
      .pop() ?? {};
  const isForked = isStranded || claims.some((claim) => isForgottenFinish(claim, received));
  const isFinished = FINISHING_FACTS.some((name) => present[name] !== undefined);
  const verdict: Verdict = { lost: [], wrong: [], overruled: [] };

  for (const commitment of commitmentsIn(claims, isForked)) {
    const [{ thing, name, value }] = commitment;
    const isKeptIn = (facts: Facts): boolean =>
      commitment.some((claim) => claim.value === facts[name]);
    if ((isForked ? received : [present]).some(isKeptIn)) continue;
    const isExcused = isForked && isFinished && !FINISHING_FACTS.includes(name);
    const text = `${thing}, ${name}: the phone saved ${value}, the office has ${present[name]}`;
    verdict[isExcused ? 'overruled' : 'lost'].push(text);
  }
  for (const { refusal } of deliveries) {
    const isExpected = !refusal || (isForked && refusal === 'already_signed');
    if (!isExpected) verdict.wrong.push(`${claims[0]?.thing} was refused: ${refusal}`);
  }
  return verdict;
}

function isForgottenFinish({ name, value, isConfirmed }: Claim, received: Facts[]): boolean {
  return (
    !isConfirmed &&
    FINISHING_FACTS.includes(name) &&
    received.some((facts) => facts[name] === value)
  );
}

function commitmentsIn(claims: Claim[], isForked: boolean): Commitment[] {
  const histories = new Map<object | undefined, Map<string, Commitment>>();
  for (const claim of claims) {
    const owner = isForked ? claim.handset : undefined;
    const history = histories.get(owner) ?? new Map<string, Commitment>();
    histories.set(owner, history);
    if (claim.isConfirmed) history.set(claim.name, [claim]);
    else history.get(claim.name)?.push(claim);
  }
  return [...histories.values()].flatMap((history) => [...history.values()]);
}
