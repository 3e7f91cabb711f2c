import { toInstant, type ServiceCatalogItem, type Stamp, type Task } from '@social-care-shift/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { planActions } from '../store/plan.slice';
import { runtimeChanged } from '../store/runtime.slice';
import { dayOf } from '../utils/calendar';
import type { LocalStore } from './localStore';
import { mergeFromGateway, withCopiesUpdated, type FetchedDays } from './merge';
import { withNews } from './planNews';
import type { Journal } from './state/journal';
import { isUnanswered } from './state/outbox';
import { withoutDismissed } from './state/retention';

interface FetchedPlan extends FetchedDays {
  /** The journal as it was when the plan was asked for. */
  asked: Journal;
  catalogue: ServiceCatalogItem[];
  tasks: Task[];
}

/**
 * Puts a fetched plan on the phone. What is unchanged keeps its identity, and so is neither written
 * nor drawn again. Once `signal` aborts, a newer plan is coming or the session is over.
 */
export async function takePlan(
  { store, commit }: LocalStore,
  fetched: FetchedPlan,
  stamp: Stamp,
  signal: AbortSignal,
): Promise<void> {
  const { asked, cached, other, catalogue, tasks } = fetched;
  let { work } = store.getState().journal;
  await commit((journal) => {
    if (signal.aborted) return journal;
    const merged = withoutDismissed(mergeFromGateway(journal, asked, fetched, stamp));
    const updated = withCopiesUpdated(merged, [...cached, ...other], catalogue);
    work = updated.work;
    // Reading alone is no sync while records wait to be sent.
    return updated.outbox.some(isUnanswered)
      ? updated
      : { ...updated, lastSyncAt: toInstant(stamp.now) };
  });
  if (signal.aborted) return;

  const news = withNews(store.getState().plan, cached, { employeeId: stamp.employeeId, work });
  const fetchedOn = dayOf(stamp.now);
  store.dispatch(planActions.planFetched({ ...news, catalogue, tasks, fetchedOn }));
  const otherDays = replaceEqualDeep(
    store.getState().runtime.otherDays,
    Object.fromEntries(other.map((day) => [day.date, day])),
  );
  store.dispatch(runtimeChanged({ otherDays }));
}
