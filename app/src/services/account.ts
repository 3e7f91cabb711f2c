import { MINUTE, toInstant, type Day, type DayPlan, type Employee } from '@social-care-shift/core';
import type { QueryClient } from '@tanstack/react-query';
import type { GatewayApi } from '../backend/gateway';
import { createQueryClient, PLAN_QUERY_KEY } from '../backend/queries';
import type { AccountStore } from '../store/accountStore';
import { dayOf } from '../store/calendar';
import { conditionsChanged } from '../store/conditions.slice';
import { journalActions } from '../store/journal.slice';
import { isUnanswered } from '../store/outbox';
import type { Device } from './device';
import type { Ledger } from './ledger';
import { createPlanFetcher } from './planFetcher';
import { succeeds } from './promises';
import { createRecorder, type Recorder } from './recorder';
import { Sender } from './sender';

const REFRESH_EVERY_MINUTES = 5;

/** All that runs for the signed-in employee. */
export interface Account {
  employee: Employee;
  store: AccountStore;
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

export function startAccount(
  device: Device,
  ledger: Ledger,
  api: GatewayApi,
  employee: Employee,
): Account {
  const { store } = ledger;
  const queryClient = createQueryClient();
  const sender = new Sender(device, ledger, api);
  const fetcher = createPlanFetcher(device, ledger, api, employee.id);
  const isOnline = (): boolean => store.getState().conditions.online;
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
    store.dispatch(conditionsChanged({ online }));
    if (isReconnect) void sender.reconnected();
  }

  async function catchUp(): Promise<void> {
    const today = dayOf(device.now());
    store.dispatch(conditionsChanged({ today }));
    await ledger.purge(today);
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
    if (dayOf(device.now()) !== store.getState().conditions.today) void catchUp();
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
    recorder: createRecorder(device, ledger, employee.id),
    api,
    queryClient,
    refreshPlan,
    fetchDay: fetcher.fetchDay,
    async syncNow() {
      await Promise.all([sender.retryEvenOffline(), refreshPlan()]);
    },
    async sendAgain(itemId) {
      await ledger.commit(() => [journalActions.itemRequeued(itemId)]);
      await sender.retryEvenOffline();
    },
    async dismiss(id) {
      await ledger.commit(() => [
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
