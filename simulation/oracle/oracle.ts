import { HOUR } from '@social-care-shift/core';
import type { SigningSummary } from '../../app/src/screens/signature/signature.view';
import type { Change } from './facts';

const COPY_IS_KEPT_FOR = 48 * HOUR;

export interface Claim extends Change {
  phone: PhoneLog;
  /** Stands for what one run of the app holds of one carer. */
  memory: object;
  at: number;
  /** Since when the screen has shown it as saved. Until then, the office may or may not get it. */
  savedAt?: number;
}

/** A moment at which a phone said that everything is sent. */
export interface Assurance {
  memory: object;
  at: number;
  /** When it had last asked the gateway something that was then answered. */
  heardAt: number;
}

/** What the screens showed of a visit when it was signed. */
export interface Shown {
  summary: SigningSummary;
  /** The codes of the planned services without a tick. */
  leftOut: string[];
}

/** What one carer did and saw on one phone. */
export class PhoneLog {
  readonly assurances: Assurance[] = [];
  readonly signOuts: number[] = [];

  constructor(
    readonly employeeId: string,
    readonly handset: { clockGainBetween: (from: number, to: number) => number },
  ) {}

  /** Whether the phone was free to drop its copy of what was recorded at `from`. */
  mayHaveForgotten(from: number, to: number): boolean {
    const age = to - from + this.handset.clockGainBetween(from, to);
    return age >= COPY_IS_KEPT_FOR || this.signOuts.some((at) => from <= at && at <= to);
  }
}

/** Remembers what the screens said. It never looks at the outbox or at the phone's storage. */
export class Oracle {
  /** By thing, oldest first. */
  readonly claims = new Map<string, Claim[]>();
  /** By thing and signature. */
  readonly shown = new Map<string, Shown>();
  readonly phones: PhoneLog[] = [];
  readonly outcomes = { saved: 0, not_saved: 0, killed: 0 };
  private readonly inMemoryOnly = new WeakMap<object, Claim[]>();

  phoneOf(employeeId: string, handset: PhoneLog['handset']): PhoneLog {
    let phone = this.phones.find((log) => log.employeeId === employeeId && log.handset === handset);
    if (!phone) this.phones.push((phone = new PhoneLog(employeeId, handset)));
    return phone;
  }

  witnessTap(phone: PhoneLog, memory: object, changes: Change[], outcome: string): void {
    if (outcome !== 'saved' && outcome !== 'not_saved' && outcome !== 'killed') return;
    this.outcomes[outcome]++;
    const claims = changes.map((change) => ({ ...change, phone, memory, at: Date.now() }));
    for (const claim of claims) {
      this.claims.set(claim.thing, [...(this.claims.get(claim.thing) ?? []), claim]);
    }
    this.inMemoryOnly.set(memory, [...(this.inMemoryOnly.get(memory) ?? []), ...claims]);
    if (outcome === 'saved') this.witnessAllSaved(memory);
  }

  /** A screen without the warning vouches for all earlier taps. */
  witnessAllSaved(memory: object): void {
    for (const claim of this.inMemoryOnly.get(memory) ?? []) claim.savedAt = Date.now();
    this.inMemoryOnly.delete(memory);
  }
}
