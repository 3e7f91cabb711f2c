import { MINUTE, toInstant } from '@social-care-shift/core';
import { heldAt, type Delivery } from './deliveries';
import type { Assurance, Claim } from './oracle';

/** For this long after a restore, a request can cross an acknowledgement from before it. */
const CROSSING = MINUTE;

export interface Finding {
  kind: 'lost' | 'takenByRestore';
  text: string;
}

/** Holds what the taps said of one thing against what the office got of it. */
export class Judge {
  constructor(
    private readonly claims: Claim[],
    private readonly deliveries: Delivery[],
    private readonly restores: number[],
  ) {}

  findings(): Finding[] {
    return this.claims.flatMap((claim) => this.findingOn(claim) ?? []);
  }

  private findingOn(claim: Claim): Finding | undefined {
    let lastSeen = claim.at;
    for (const moment of this.momentsOfTruth(claim)) {
      const held = heldAt(moment, this.deliveries);
      if (!this.isHonoured(claim, held)) {
        const { thing, name, value, at } = claim;
        const office = held.map(({ facts }) => facts[name] ?? 'none').join(', ') || 'nothing';
        const text = `${thing}, ${name}: ${value ?? 'taken back'} at ${toInstant(at)}, but at ${toInstant(moment)} the office has ${office}`;
        return { kind: this.causeOf(claim, lastSeen, moment), text };
      }
      lastSeen = moment;
    }
    return undefined;
  }

  /** When its phone next said that all is sent, the same after each restore, and the end. */
  private momentsOfTruth({ phone, memory, at, savedAt = Infinity }: Claim): number[] {
    const restores = this.restores.filter((restore) => restore > at);
    const covers = (said: Assurance): boolean =>
      (said.memory === memory || said.at > savedAt) &&
      restores.every((restore) => restore > said.at || restore + CROSSING < said.heardAt);
    const assured = [at, ...restores].flatMap(
      (since) => phone.assurances.find((said) => said.at > since && covers(said))?.at ?? [],
    );
    return savedAt === Infinity ? assured : [...assured, Date.now()];
  }

  /** The office has it, or has what a later tap, on any phone that showed it, made of it. */
  private isHonoured(claim: Claim, held: Delivery[]): boolean {
    return this.lineOf(claim).some((last) => {
      const { name, value, before } = last;
      if (value !== undefined) return held.some(({ facts }) => facts[name] === value);
      const isGone = held.length === 0 || held.some(({ facts }) => facts[name] !== before[name]);
      return isGone || this.wasRecordedTwice(last);
    });
  }

  /** Two histories each recorded this same value, and one has taken back its own. */
  private wasRecordedTwice({ name, before }: Claim): boolean {
    const taps = this.claims.filter((claim) => claim.name === name && claim.value === before[name]);
    return (
      taps.length > 1 && taps.some(({ phone, savedAt }) => phone !== taps[0]?.phone || !savedAt)
    );
  }

  /** The claim, those that changed its value, those that changed theirs, and so on. */
  private lineOf(claim: Claim): Claim[] {
    const line = [claim];
    for (const later of this.claims.slice(this.claims.indexOf(claim) + 1)) {
      const { name, before } = later;
      if (name === claim.name && line.some(({ value }) => value === before[name])) line.push(later);
    }
    return line;
  }

  private causeOf(claim: Claim, lastSeen: number, moment: number): Finding['kind'] {
    const restores = this.restores.filter((restore) => lastSeen < restore && restore <= moment);
    return restores.some((at) => this.tookLastCopy(claim, at, moment)) ? 'takenByRestore' : 'lost';
  }

  /** The office had it until the restore, and the phone's copy was no longer due. */
  private tookLastCopy(claim: Claim, restore: number, moment: number): boolean {
    const holdersAt = (at: number): Delivery[] =>
      heldAt(at, this.deliveries).filter((delivery) => this.isHonoured(claim, [delivery]));
    const holders = holdersAt(restore - 1);
    if (holders.length === 0 || holdersAt(restore).length > 0) return false;
    return (
      claim.phone.mayHaveForgotten(claim.at, moment) ||
      holders.every((holder) => holder.objection && this.hasMovedOnFrom(holder, claim))
    );
  }

  /** A phone keeps one item for each thing. After a conflict, its next is of the other history. */
  private hasMovedOnFrom({ at, payload }: Delivery, { phone }: Claim): boolean {
    return (
      this.claims.some((later) => later.at > at && later.phone === phone) ||
      this.deliveries.some((later) => later.at > at && later.payload.deviceId === payload.deviceId)
    );
  }
}
