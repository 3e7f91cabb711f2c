import { isClockSkewed, toMillis, type Day, type ThingState } from '@social-care-shift/core';
import type { QueryClient } from '@tanstack/react-query';
import type { GatewayApi } from '../backend/gateway';
import { asGatewayError } from '../backend/gatewayError';
import { PLAN_QUERY_KEY } from '../backend/queries';
import type { Device } from '../platform/device';
import { dayOfNightTours, selectCacheWindow } from '../store/cacheWindow';
import { runtimeChanged } from '../store/runtime.slice';
import type { LocalStore } from './localStore';
import { hasRivalState } from './merge';
import { stampNow } from './recorder';
import { afterRestore } from './state/delivery';
import { thingsToLookUp } from './state/openWork';
import { takePlan } from './takePlan';

/** The plan's one way in: the cached days, any other day on a screen, catalogue and tasks. */
export class PlanRefresher {
  /** A day is listed once for each screen that shows it. */
  private readonly shownDays: Day[] = [];
  private latest: Promise<void> | undefined;
  private isChangeAnnounced = false;
  private hasSeenRival = false;
  private isStopped = false;

  constructor(
    private readonly device: Device,
    private readonly localStore: LocalStore,
    private readonly api: GatewayApi,
    private readonly queryClient: QueryClient,
    private readonly employeeId: string,
    private readonly onFetched: () => void,
  ) {}

  /** The last refresh has failed, and no other is under way. */
  get hasFailed(): boolean {
    const query = this.queryClient.getQueryState(PLAN_QUERY_KEY);
    return query?.status === 'error' && query.fetchStatus === 'idle';
  }

  readonly refresh = (): Promise<void> => {
    this.isChangeAnnounced = false;
    this.latest = this.query();
    return this.untilIdle();
  };

  /** If each of a burst of changes cut the last refresh short, a weak link would deliver none. */
  readonly changeAnnounced = (): void => {
    this.isChangeAnnounced = true;
    void this.untilIdle().then(() => {
      if (this.isChangeAnnounced) void this.refresh();
    });
  };

  readonly watchDay = (date: Day): (() => void) => {
    const isNew = ![...this.window(), ...this.shownDays].includes(date);
    this.shownDays.push(date);
    if (isNew && this.localStore.store.getState().runtime.online) void this.refresh();
    return () => void this.shownDays.splice(this.shownDays.indexOf(date), 1);
  };

  /** The gateway is back, or has now decided between this phone's state and another's. */
  itemsAcknowledged(): void {
    if (this.hasFailed || this.hasSeenRival) void this.refresh();
    this.hasSeenRival = false;
  }

  stop(): void {
    this.isStopped = true;
    void this.queryClient.cancelQueries({ queryKey: PLAN_QUERY_KEY });
  }

  /** A later refresh cuts an earlier one short, so this waits for the last. */
  private async untilIdle(): Promise<void> {
    let awaited: Promise<void> | undefined;
    while (awaited !== this.latest) await (awaited = this.latest);
  }

  private async query(): Promise<void> {
    await this.queryClient.cancelQueries({ queryKey: PLAN_QUERY_KEY });
    if (this.isStopped) return;
    await this.queryClient.prefetchQuery({
      queryKey: PLAN_QUERY_KEY,
      queryFn: async ({ signal }) => {
        await this.fetchAcrossRestore(signal);
        if (!signal.aborted) this.onFetched();
        return null;
      },
    });
  }

  /** What a restored gateway has lost is queued first, so that its older states are not followed. */
  private async fetchAcrossRestore(signal: AbortSignal): Promise<void> {
    const { cursor } = this.localStore.store.getState().journal;
    try {
      await this.fetch(signal);
    } catch (error) {
      if (asGatewayError(error).kind !== 'restored' || signal.aborted) throw error;
      await this.localStore.commit((journal) => afterRestore(journal, cursor, this.device.newId()));
      await this.fetchAcrossRestore(signal);
    }
  }

  private async fetch(signal: AbortSignal): Promise<void> {
    const { api, localStore } = this;
    const asked = localStore.store.getState().journal;
    const window = this.window();
    const wanted = [...this.shownDays, dayOfNightTours(this.device.now())];
    const getDays = (dates: Day[]) =>
      Promise.all([...new Set(dates)].map((date) => api.getDay(date, asked.cursor, signal)));
    const [cached, other, catalogue, tasks] = await Promise.all([
      getDays(window),
      getDays(wanted.filter((date) => !window.includes(date))),
      api.getCatalogue(signal),
      api.getTasks(signal),
      this.checkClock(),
    ]);
    const lookups = thingsToLookUp(asked.work, [...cached, ...other]).map(async (thing) => {
      const { payload } = await api.getState(thing, asked.cursor, signal);
      return payload ? [{ ...thing, payload } as ThingState] : [];
    });
    const lookedUp = (await Promise.all(lookups)).flat();
    const days = { cached, other, lookedUp };
    this.hasSeenRival = hasRivalState(localStore.store.getState().journal, days);
    const stamp = stampNow(this.device, this.employeeId);
    await takePlan(localStore, { asked, ...days, catalogue, tasks }, stamp, signal);
    if (signal.aborted) return;
    // A night shift or tour that this phone did not know of brings yesterday into the window.
    if (this.window()[0] !== window[0]) await this.fetchAcrossRestore(signal);
    // What has turned out to be finished may be too old to keep.
    if (lookedUp.length > 0) await localStore.purge();
  }

  private async checkClock(): Promise<void> {
    const askedAt = this.device.now();
    const serverNow = toMillis(await this.api.getTime());
    // Both, or a reply that waited while the app was in the background would look like skew.
    const clockSkewed = [askedAt, this.device.now()].every((now) => isClockSkewed(now, serverNow));
    this.localStore.store.dispatch(runtimeChanged({ clockSkewed }));
  }

  private window(): [Day, Day] {
    return selectCacheWindow(this.localStore.store.getState(), this.device.now());
  }
}
