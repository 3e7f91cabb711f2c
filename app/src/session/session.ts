import { MINUTE, toInstant, type Day, type DayPlan, type Employee } from '@social-care-shift/core';
import type { QueryClient } from '@tanstack/react-query';
import type { GatewayApi } from '../backend/gateway';
import { createQueryClient, PLAN_QUERY_KEY } from '../backend/queries';
import type { Device } from '../platform/device';
import { runtimeChanged } from '../store/runtime.slice';
import type { AppStore } from '../store/store';
import type { LocalStore } from '../sync/localStore';
import { createPlanFetcher } from '../sync/planRefresh';
import { createRecorder, type Recorder } from '../sync/recorder';
import { Sender } from '../sync/sender';
import { journalActions } from '../sync/state/journal.slice';
import { isUnanswered } from '../sync/state/outbox';
import { dayOf } from '../utils/calendar';
import { succeeds } from '../utils/promises';

const REFRESH_EVERY_MINUTES = 5;

/** All that runs for the signed-in employee. */
export interface Session {
  employee: Employee;
  store: AppStore;
  recorder: Recorder;
  api: GatewayApi;
  queryClient: QueryClient;
  /** Supersedes a refresh under way. Never rejects: the plan query holds the outcome. */
  refreshPlan(): Promise<void>;
  fetchDay(date: Day): Promise<DayPlan>;
  syncNow(): Promise<void>;
  sendAgain(itemId: string): Promise<void>;
  /** Only takes a refused item of which the office has a copy. */
  dismiss(itemId: string): Promise<void>;
  stop(): void;
}

export function startSession(
  device: Device,
  localStore: LocalStore,
  api: GatewayApi,
  employee: Employee,
): Session {
  const { store } = localStore;
  const queryClient = createQueryClient();
  const sender = new Sender(device, localStore, api);
  const fetcher = createPlanFetcher(device, localStore, api, employee.id);
  const isOnline = (): boolean => store.getState().runtime.online;
  let isStopped = false;
  let latestRefresh: Promise<void> | undefined;

  async function refreshPlan(): Promise<void> {
    latestRefresh = fetchPlan();
    // A later refresh cuts this one short, and the caller must not go on before that one is done.
    let awaited: Promise<void> | undefined;
    while (awaited !== latestRefresh) await (awaited = latestRefresh);
  }

  async function fetchPlan(): Promise<void> {
    await queryClient.cancelQueries({ queryKey: PLAN_QUERY_KEY });
    if (isStopped) return;
    await queryClient.prefetchQuery({
      queryKey: PLAN_QUERY_KEY,
      async queryFn({ signal }) {
        await fetcher.fetchWindow(signal);
        if (!isOnline() && !signal.aborted) setOnline(true);
        return null;
      },
    });
  }

  function setOnline(online: boolean): void {
    const isReconnect = online && !isOnline();
    store.dispatch(runtimeChanged({ online }));
    if (isReconnect) void sender.reconnected();
  }

  async function catchUp(): Promise<void> {
    const today = dayOf(device.now());
    store.dispatch(runtimeChanged({ today }));
    await localStore.purge(today);
    if (isOnline()) await Promise.all([sender.retry(), refreshPlan()]);
  }

  /** Finds a connection that the phone did not report, and a gateway that is back. */
  async function probe(): Promise<void> {
    if (!store.getState().journal.outbox.some(isUnanswered)) return;
    if (!(await succeeds(api.checkHealth()))) return;
    setOnline(true);
    await sender.retry();
  }

  let minutes = 0;
  const heartbeat = setInterval(() => {
    void probe();
    if (dayOf(device.now()) !== store.getState().runtime.today) void catchUp();
    else if (++minutes % REFRESH_EVERY_MINUTES === 0 && isOnline()) void refreshPlan();
  }, MINUTE);
  const unwatchNetwork = device.watchNetwork((online) => {
    if (online && !isOnline()) void refreshPlan();
    setOnline(online);
  });
  const unwatchForeground = device.watchForeground((active) => {
    if (active) void catchUp();
  });
  void catchUp();

  return {
    employee,
    store,
    recorder: createRecorder(device, localStore, employee.id),
    api,
    queryClient,
    refreshPlan,
    fetchDay: fetcher.fetchDay,
    async syncNow() {
      await Promise.all([sender.retryEvenOffline(), refreshPlan()]);
    },
    async sendAgain(itemId) {
      await localStore.commit(() => [journalActions.itemRequeued(itemId)]);
      await sender.retryEvenOffline();
    },
    async dismiss(id) {
      await localStore.commit(() => [
        journalActions.itemDismissed({ id, at: toInstant(device.now()) }),
      ]);
    },
    stop() {
      isStopped = true;
      clearInterval(heartbeat);
      unwatchNetwork();
      unwatchForeground();
      sender.stop();
      queryClient.clear();
    },
  };
}
