import { MINUTE, toInstant, type Day } from '@social-care-shift/core';
import type { QueryClient } from '@tanstack/react-query';
import type { GatewayApi } from '../backend/gateway';
import type { Device } from '../platform/device';
import { selectCacheWindow } from '../store/cacheWindow';
import { runtimeChanged } from '../store/runtime.slice';
import { dayOf } from '../utils/calendar';
import { succeeds } from '../utils/promises';
import type { LocalStore } from './localStore';
import { PlanRefresher } from './planRefresh';
import { createRecorder, type Recorder } from './recorder';
import { Sender } from './sender';
import { withDismissed, withRequeued } from './state/delivery';
import { isUnanswered } from './state/outbox';

const REFRESH_EVERY_MINUTES = 5;

export interface Sync {
  recorder: Recorder;
  /** Supersedes a refresh under way. Never rejects: the plan query holds the outcome. */
  refreshPlan(): Promise<void>;
  /** The gateway has announced a change. One refresh follows the one under way. */
  planChanged(): void;
  /** Makes a day part of the plan, also outside the cache window, until the result is called. */
  watchDay(date: Day): () => void;
  /** Resolves to whether the gateway has answered every item and sent the plan. */
  syncNow(): Promise<boolean>;
  /** Drops old data and sends what it can, without any timer. Resolves when that is stored. */
  sendWaiting(): Promise<void>;
  sendAgain(itemId: string): Promise<void>;
  /** Only takes a refused item of which the office has a copy. */
  dismiss(itemId: string): Promise<void>;
  stop(): void;
}

/** Decides when the outbox is sent and the plan is fetched. */
export function startSync(
  device: Device,
  localStore: LocalStore,
  api: GatewayApi,
  queryClient: QueryClient,
  employeeId: string,
): Sync {
  const { store } = localStore;
  const isOnline = (): boolean => store.getState().runtime.online;
  const isBehind = (): boolean =>
    plan.hasFailed || store.getState().journal.outbox.some(isUnanswered);
  // Whichever of the two hears from the gateway first tells the other.
  const sender: Sender = new Sender(device, localStore, api, () => plan.itemsAcknowledged());
  const plan = new PlanRefresher(device, localStore, api, queryClient, employeeId, () => {
    setOnline(true);
    sender.planRefreshed();
  });

  function setOnline(online: boolean): void {
    const isReconnect = online && !isOnline();
    store.dispatch(runtimeChanged({ online }));
    if (isReconnect) void sender.reconnected();
  }

  const firstCachedDay = (): Day => selectCacheWindow(store.getState(), device.now())[0];
  let caughtUpFrom: Day | undefined;

  async function catchUp(): Promise<void> {
    caughtUpFrom = firstCachedDay();
    const today = dayOf(device.now());
    if (today !== store.getState().runtime.today)
      store.dispatch(runtimeChanged({ today, otherDays: {} }));
    await localStore.purge();
    if (isOnline()) await Promise.all([sender.retry(), plan.refresh()]);
  }

  /** Finds a connection that the phone did not report, and a gateway that is back. */
  async function probe(): Promise<void> {
    if (!isBehind() || !(await succeeds(api.checkHealth()))) return;
    if (plan.hasFailed || !isOnline()) void plan.refresh();
    setOnline(true);
    await sender.retryEach();
  }

  const haveDaysMoved = (): boolean =>
    dayOf(device.now()) !== store.getState().runtime.today || firstCachedDay() !== caughtUpFrom;

  /** The tap that ends a night moves the cache window. */
  async function commitTap(...change: Parameters<LocalStore['commit']>): Promise<boolean> {
    const saved = await localStore.commit(...change);
    if (haveDaysMoved()) void catchUp();
    return saved;
  }

  let minutes = 0;
  const heartbeat = setInterval(() => {
    void probe();
    if (haveDaysMoved()) void catchUp();
    else if (++minutes % REFRESH_EVERY_MINUTES === 0 && isOnline()) void plan.refresh();
  }, MINUTE);
  const unwatchNetwork = device.watchNetwork((online) => {
    if (online && !isOnline()) void plan.refresh();
    setOnline(online);
  });
  const unwatchForeground = device.watchForeground((active) => {
    void (active ? catchUp() : localStore.flush());
  });
  void catchUp();

  return {
    recorder: createRecorder(device, { ...localStore, commit: commitTap }, employeeId),
    refreshPlan: plan.refresh,
    planChanged: plan.changeAnnounced,
    watchDay: plan.watchDay,
    async syncNow() {
      await Promise.all([sender.retryNow(), plan.refresh()]);
      return !isBehind();
    },
    async sendWaiting() {
      await localStore.purge();
      // The first round may only wait for a request that died while the app was suspended.
      await probe();
      await probe();
    },
    async sendAgain(itemId) {
      await localStore.commit((journal) => withRequeued(journal, itemId));
      await sender.retryNow();
    },
    async dismiss(itemId) {
      await localStore.commit((journal) => withDismissed(journal, itemId, toInstant(device.now())));
      if (isOnline()) void plan.refresh();
    },
    stop() {
      clearInterval(heartbeat);
      unwatchNetwork();
      unwatchForeground();
      sender.stop();
      plan.stop();
    },
  };
}
