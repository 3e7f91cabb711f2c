import type { Fact } from './facts';

export interface Claim extends Fact {
  handset: object;
  /** The screen showed it as done and saved. Otherwise the office may or may not get it. */
  isConfirmed: boolean;
}

export interface Tap {
  handset: object;
  /** Stands for one stretch of being signed in, within one run of the app. */
  session: object;
  facts: Fact[];
  outcome: string;
}

/** Remembers what taps reported. It never looks at the outbox or at the phone's storage. */
export class Oracle {
  /** By thing, oldest first. */
  readonly claims = new Map<string, Claim[]>();
  /** Things that a phone delivered after its replacement had carried on without them. */
  readonly stranded = new Set<string>();
  readonly outcomes = { saved: 0, not_saved: 0, killed: 0 };
  private readonly inMemoryOnly = new WeakMap<object, Claim[]>();

  witness({ handset, session, facts, outcome }: Tap): void {
    if (outcome !== 'saved' && outcome !== 'not_saved' && outcome !== 'killed') return;
    this.outcomes[outcome]++;
    const unconfirmed = this.inMemoryOnly.get(session) ?? [];
    this.inMemoryOnly.set(session, unconfirmed);
    for (const fact of facts) {
      const claim = { ...fact, handset, isConfirmed: false };
      this.claims.set(fact.thing, [...(this.claims.get(fact.thing) ?? []), claim]);
      unconfirmed.push(claim);
    }
    // "Saved" takes the warning off the screen, so it vouches for the earlier taps too.
    if (outcome === 'saved') for (const claim of unconfirmed.splice(0)) claim.isConfirmed = true;
  }
}
