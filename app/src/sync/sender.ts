import { SECOND, toInstant } from '@social-care-shift/core';
import type { GatewayApi } from '../backend/gateway';
import { asGatewayError, type GatewayError } from '../backend/gatewayError';
import type { Device } from '../platform/device';
import { runtimeChanged, type Runtime } from '../store/runtime.slice';
import type { LocalStore } from './localStore';
import { acknowledgement, journalActions } from './state/journal.slice';
import { isUnanswered, MAX_ATTEMPTS, type OutboxItem } from './state/outbox';

/** Sends the outbox, oldest first and one request at a time. `docs/sync.md` has the promises. */
export class Sender {
  private draining: Promise<void> | undefined;
  private inFlight: AbortController | undefined;
  private backoff: ReturnType<typeof setTimeout> | undefined;
  /** Items that have used up their attempts and are due one more. */
  private readonly extraAttempts = new Set<string>();
  private ignoresOffline = false;
  private isStopped = false;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly device: Device,
    private readonly localStore: LocalStore,
    private readonly api: GatewayApi,
  ) {
    this.unsubscribe = localStore.store.subscribe(() => void this.wake());
  }

  /** Skips the wait, and gives every item that the gateway has not answered another chance. */
  retry(): Promise<void> {
    this.grantExtraAttempts();
    this.endBackoff();
    return this.wake();
  }

  /** The phone's idea of being offline is only a hint, so Sync now tries regardless. */
  retryEvenOffline(): Promise<void> {
    this.ignoresOffline = true;
    return this.retry().finally(() => (this.ignoresOffline = false));
  }

  /** A request from before the connection was lost would only run into its timeout. */
  reconnected(): Promise<void> {
    this.inFlight?.abort();
    return this.retry();
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    this.inFlight?.abort();
    this.endBackoff();
  }

  private wake(): Promise<void> {
    // Started a tick later, so that what it dispatches finds `draining` set.
    if (!this.draining && this.nextItem()) this.draining = Promise.resolve().then(this.drain);
    return this.draining ?? Promise.resolve();
  }

  private readonly drain = async (): Promise<void> => {
    this.report({ sending: true });
    for (let item = this.nextItem(); item; item = this.nextItem()) await this.attempt(item);
    this.draining = undefined;
    this.report({ sending: false });
  };

  private nextItem(): OutboxItem | undefined {
    const { journal, runtime } = this.localStore.store.getState();
    if (this.isStopped || !(runtime.online || this.ignoresOffline)) return undefined;
    const pending = journal.outbox.find(({ state }) => state === 'pending');
    if (pending && this.backoff === undefined) return pending;
    return journal.outbox.find(
      ({ id, state }) => state === 'rejected' && this.extraAttempts.has(id),
    );
  }

  private async attempt(item: OutboxItem): Promise<void> {
    const { signal } = (this.inFlight = new AbortController());
    const failure = await this.api.send(item, signal).then(() => undefined, asGatewayError);
    this.inFlight = undefined;
    if (failure && signal.aborted) return;
    this.extraAttempts.delete(item.id);
    await (failure ? this.onFailure(item, failure) : this.onAcknowledged(item));
  }

  private async onAcknowledged(item: OutboxItem): Promise<void> {
    if (this.ignoresOffline) this.report({ online: true });
    // The gateway is back, so what gave up during the outage need not wait for the next probe.
    if (item.state === 'pending' && item.attempts > 0) this.grantExtraAttempts();
    await this.localStore.commit(() => acknowledgement(item.id, toInstant(this.device.now())));
  }

  private async onFailure(item: OutboxItem, { kind, reply }: GatewayError): Promise<void> {
    if (kind === 'signed_out') return this.stop();
    if (kind === 'refused' && reply) {
      const { code, message, kept = false } = reply;
      const error = { cause: 'refused' as const, code, message, kept };
      await this.localStore.commit(() => [journalActions.itemRefused({ id: item.id, error })]);
    } else if (!this.localStore.store.getState().runtime.online) {
      this.ignoresOffline = false;
    } else if (item.state === 'pending') {
      if (item.attempts + 1 < MAX_ATTEMPTS) this.startBackoff(item.attempts + 1);
      await this.localStore.commit(() => [journalActions.attemptFailed(item.id)]);
    }
  }

  private grantExtraAttempts(): void {
    this.extraAttempts.clear();
    for (const item of this.localStore.store.getState().journal.outbox) {
      if (item.state === 'rejected' && isUnanswered(item)) this.extraAttempts.add(item.id);
    }
  }

  /** 2, 4, 8 and 16 seconds, each ±25 %, so that a station's phones do not return in step. */
  private startBackoff(failures: number): void {
    const wait = Math.round(2 ** failures * SECOND * (0.75 + this.device.random() / 2));
    this.backoff = setTimeout(() => this.endBackoff(), wait);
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
