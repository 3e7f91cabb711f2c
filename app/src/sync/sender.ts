import { SECOND, toInstant } from '@social-care-shift/core';
import type { Answer, GatewayApi } from '../backend/gateway';
import { asGatewayError, GatewayError } from '../backend/gatewayError';
import type { Device } from '../platform/device';
import { runtimeChanged, type Runtime } from '../store/runtime.slice';
import type { RootState } from '../store/store';
import { Batching } from './batching';
import type { LocalStore } from './localStore';
import { afterRestore, withAnswer } from './state/delivery';
import {
  isCurableByPlan,
  isKeptByOffice,
  isUnanswered,
  MAX_ATTEMPTS,
  snapshotIn,
  type OutboxItem,
} from './state/outbox';

/** Sends the outbox, oldest first and one request at a time. `docs/sync.md` has the promises. */
export class Sender {
  private readonly batching = new Batching();
  /** Rejected items that are due one more attempt. */
  private readonly extraAttempts = new Set<string>();
  /** Refused before this session, with no copy at the office. A new answer replaces the item. */
  private readonly refusedEarlier: WeakSet<OutboxItem>;
  private readonly silenceListeners: (() => void)[] = [];
  private readonly unsubscribe: () => void;
  private draining: Promise<void> | undefined;
  private inFlight: AbortController | undefined;
  private backoff: ReturnType<typeof setTimeout> | undefined;
  private isGatewayHealthy = false;
  private ignoresOffline = false;
  private isStopped = false;

  constructor(
    private readonly device: Device,
    private readonly localStore: LocalStore,
    private readonly api: GatewayApi,
    private readonly onAcknowledged: () => void,
  ) {
    this.refusedEarlier = new WeakSet(
      this.state.journal.outbox.filter((item) => !isUnanswered(item) && !isKeptByOffice(item)),
    );
    let { revision } = this.state.journal;
    this.unsubscribe = localStore.store.subscribe(() => {
      // Older items get their turn before a new one, in case the gateway is back.
      if (revision !== this.state.journal.revision && !this.backoff)
        this.grantAttempts(isUnanswered);
      revision = this.state.journal.revision;
      void this.wake();
    });
  }

  /** Skips the wait, and gives every item that the gateway has not answered another chance. */
  retry(): Promise<void> {
    this.grantAttempts(isUnanswered);
    this.endBackoff();
    return this.wake();
  }

  /** With the gateway known to be up, an item that gets no answer says nothing of the others. */
  retryEach(): Promise<void> {
    if (this.isGatewayHealthy) return this.wake();
    this.isGatewayHealthy = true;
    return this.retry().finally(() => (this.isGatewayHealthy = false));
  }

  /**
   * For a carer who asks and waits. It tries also if the phone believes itself offline, which is
   * only a hint, and ends with the first request that gets no answer.
   */
  async retryNow(): Promise<void> {
    this.ignoresOffline = true;
    const silence = new Promise<void>((resolve) => this.silenceListeners.push(resolve));
    await Promise.race([this.retry(), silence]);
    this.ignoresOffline = false;
  }

  /** A request from before the connection was lost would only run into its timeout. */
  reconnected(): Promise<void> {
    this.inFlight?.abort();
    return this.retry();
  }

  planRefreshed(): void {
    this.grantAttempts((item) => isCurableByPlan(item) || this.refusedEarlier.has(item));
    void this.wake();
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    this.inFlight?.abort();
    this.endBackoff();
  }

  private get state(): RootState {
    return this.localStore.store.getState();
  }

  private wake(): Promise<void> {
    // Started a tick later, so that what it dispatches finds `draining` set.
    if (!this.draining && this.due().length > 0) this.draining = Promise.resolve().then(this.drain);
    return this.draining ?? Promise.resolve();
  }

  private readonly drain = async (): Promise<void> => {
    try {
      this.report({ sending: true });
      for (let due = this.due(); due.length > 0; due = this.due()) {
        await this.attempt(this.batching.take(due));
      }
    } catch (error) {
      console.error(error);
      this.startBackoff(MAX_ATTEMPTS - 1);
    } finally {
      this.extraAttempts.clear();
      this.draining = undefined;
      this.report({ sending: false });
    }
  };

  private due(): OutboxItem[] {
    const { journal, runtime } = this.state;
    if (this.isStopped || !(runtime.online || this.ignoresOffline)) return [];
    return journal.outbox.filter(({ id, state }) =>
      state === 'pending' ? !this.backoff : this.extraAttempts.has(id),
    );
  }

  private async attempt(batch: OutboxItem[]): Promise<void> {
    const {
      journal: { cursor },
      runtime: { online },
    } = this.state;
    const { signal } = (this.inFlight = new AbortController());
    const start = this.device.now();
    const outcome = await this.api
      .send(batch.map(snapshotIn), cursor, signal)
      .catch(asGatewayError);
    this.inFlight = undefined;
    if (!(outcome instanceof GatewayError)) {
      this.batching.succeeded(batch, this.device.now() - start);
      if (this.ignoresOffline) this.report({ online: true });
      await this.settle(batch, outcome);
    } else if (outcome.kind === 'restored') {
      await this.localStore.commit((journal) => afterRestore(journal, cursor, this.device.newId()));
    } else if (outcome.kind === 'signed_out') {
      this.stop();
    } else {
      if (online) this.batching.failed(batch);
      if (!signal.aborted) await this.onNoAnswer(batch, outcome);
    }
  }

  /** Only a lone item can be blamed, and only while the phone has a connection. */
  private async onNoAnswer(batch: OutboxItem[], failure: GatewayError): Promise<void> {
    if (!this.state.runtime.online) {
      this.ignoresOffline = false;
    } else if (batch.length === 1) {
      const holdsUpOthers = this.due().some(({ state }) => state === 'pending');
      if (holdsUpOthers || !this.isGatewayHealthy) this.extraAttempts.clear();
      const failures = new Map(batch.map(({ id }) => [id, failure]));
      await this.settle(batch, { acknowledged: [], failures });
    }
    if (failure.kind === 'unreachable') this.silenceListeners.splice(0).forEach((tell) => tell());
  }

  private async settle(batch: OutboxItem[], answer: Answer): Promise<void> {
    const { localStore } = this;
    // The gateway is back, so what gave up during the outage need not wait for the next probe.
    if (batch.some(({ id, attempts }) => attempts > 0 && answer.acknowledged.includes(id))) {
      this.grantAttempts(isUnanswered);
    }
    for (const { id } of batch) this.extraAttempts.delete(id);
    const failed = batch.find(
      ({ id, state }) => state === 'pending' && answer.failures.get(id)?.kind === 'unreachable',
    );
    if (failed && failed.attempts + 1 < MAX_ATTEMPTS) this.startBackoff(failed.attempts + 1);
    const at = toInstant(this.device.now());
    await localStore.commit((journal) => localStore.withoutOld(withAnswer(journal, answer, at)));
    if (answer.acknowledged.length > 0) this.onAcknowledged();
  }

  private grantAttempts(deserves: (item: OutboxItem) => boolean): void {
    for (const item of this.state.journal.outbox) {
      if (item.state === 'rejected' && deserves(item)) this.extraAttempts.add(item.id);
    }
  }

  /** 2, 4, 8 and 16 seconds, each ±25 %, so that a station's phones do not return in step. */
  private startBackoff(failures: number): void {
    const wait = Math.round(2 ** failures * SECOND * (0.75 + this.device.random() / 2));
    clearTimeout(this.backoff);
    this.backoff = setTimeout(() => void this.retry(), wait);
    this.report({ nextAttemptAt: this.device.now() + wait });
  }

  private endBackoff(): void {
    clearTimeout(this.backoff);
    this.backoff = undefined;
    this.report({ nextAttemptAt: undefined });
  }

  /** Like every dispatch, this wakes the sender. */
  private report(runtime: Partial<Runtime>): void {
    this.localStore.store.dispatch(runtimeChanged(runtime));
  }
}
