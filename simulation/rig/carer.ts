import {
  completeTask,
  endAssignment,
  isViolation,
  MINUTE,
  recordAllAsPlanned,
  SECOND,
  startAssignment,
  type Rule,
  type Signing,
  type Task,
} from '@social-care-shift/core';
import { signingSummary } from '../../app/src/screens/signature/signature.view';
import type { Session } from '../../app/src/session/session';
import { selectAssignment, type CarerAssignment } from '../../app/src/store/assignments.selectors';
import type { RootState } from '../../app/src/store/store';
import type { TapResult } from '../../app/src/sync/recorder';
import type { OutboxItem } from '../../app/src/sync/state/outbox';
import { changesBetween, describeSigning, thingOf, type Change } from '../oracle/facts';
import type { Oracle } from '../oracle/oracle';
import type { Handset } from './handset';
import { CATALOGUE, ORG_CODE, PASSWORD, type CarerId } from './plan';
import { sleep } from './time';

export type Outcome = TapResult | 'killed';

/** Uses a phone as the screens do, and tells the oracle what each tap reported. */
export class Carer {
  constructor(
    readonly id: CarerId,
    public handset: Handset,
    private readonly oracle: Oracle,
    private readonly newSigning: () => Signing,
  ) {}

  get isSignedIn(): boolean {
    return this.handset.sessionManager?.session?.employee.id === this.id;
  }

  get session(): Session {
    const session = this.handset.sessionManager?.session;
    if (!session || !this.isSignedIn) throw new Error(`${this.id} is not signed in`);
    return session;
  }

  get state(): RootState {
    return this.session.store.getState();
  }

  get outbox(): OutboxItem[] {
    return this.state.journal.outbox;
  }

  sees(visitId: string): CarerAssignment {
    const visit = selectAssignment(this.state, visitId);
    if (!visit) throw new Error(`${visitId} is not on ${this.id}'s phone`);
    return visit;
  }

  /** Starts the app if need be, signs in, and waits for the plan. */
  async signIn(): Promise<void> {
    const { handset } = this;
    if (!handset.sessionManager) await handset.launch();
    const credentials = { orgCode: ORG_CODE, username: this.id, password: PASSWORD };
    if (handset.sessionManager)
      await handset.unlessKilled(handset.sessionManager.signIn(credentials));
    if (this.isSignedIn) await this.refresh();
  }

  async refresh(): Promise<void> {
    await this.handset.unlessKilled(this.session.refreshPlan());
  }

  tap(rule: Rule): Promise<Outcome> {
    const changes: Change[] = [];
    const watched: Rule = (work, stamp) => {
      const outcome = rule(work, stamp);
      if (!isViolation(outcome)) changes.push(...changesBetween(this.id, work, outcome));
      return outcome;
    };
    return this.report(this.session.recorder.apply(watched), changes);
  }

  sign(visitId: string, signing = this.newSigning()): Promise<Outcome> {
    const visit = this.sees(visitId);
    const leftOut = visit.plannedServices
      .map(({ code }) => code)
      .filter((planned) => !visit.record.services.some(({ code }) => code === planned));
    const [thing, value] = [thingOf(this.id, 'assignment', visitId), describeSigning(signing)];
    this.oracle.shown.set(thing + value, { summary: signingSummary(visit), leftOut });
    const change = { thing, name: 'signature', value, before: {} };
    return this.report(this.session.recorder.sign(visitId, signing), [change]);
  }

  completeTask(task: Task, comment: string): Promise<Outcome> {
    return this.tap(completeTask(task, comment));
  }

  /** The four taps that record an ordinary visit. */
  tapsFor(visitId: string): (() => Promise<Outcome>)[] {
    return [
      () => this.tap(startAssignment(visitId, this.sees(visitId).copy)),
      () => this.tap(recordAllAsPlanned(visitId, CATALOGUE)),
      () => this.tap(endAssignment(visitId)),
      () => this.sign(visitId),
    ];
  }

  /** Goes through the first `count` of those taps, or all of them. */
  async visit(visitId: string, count?: number, pace = 10 * SECOND): Promise<Outcome[]> {
    const outcomes: Outcome[] = [];
    for (const tap of this.tapsFor(visitId).slice(0, count)) {
      outcomes.push(await tap());
      await sleep(pace);
    }
    return outcomes;
  }

  /** Waits, without a tap, until the gateway has answered every item. Gives up after a while. */
  async waitUntilSent(): Promise<void> {
    const isUnsent = ({ error }: OutboxItem): boolean => error?.cause !== 'refused';
    const deadline = Date.now() + 10 * MINUTE;
    while (this.isSignedIn && this.outbox.some(isUnsent) && Date.now() < deadline) {
      await sleep(SECOND);
    }
  }

  private async report(tap: Promise<TapResult>, changes: Change[]): Promise<Outcome> {
    const { handset, session } = this;
    const outcome = await handset.unlessKilled(tap);
    this.oracle.witnessTap(this.oracle.phoneOf(this.id, handset), session.store, changes, outcome);
    return outcome;
  }
}
