import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type {
  Assignment,
  Client,
  Day,
  DayPlan,
  Instant,
  ServiceCatalogItem,
  Task,
  Withdrawal,
} from '@social-care-shift/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { dayPlus } from '../utils/calendar';
import { keepWhere } from '../utils/tables';

export type PlannedDay = Pick<DayPlan, 'tours' | 'assignments'>;

export interface WithdrawalCause extends Pick<Withdrawal, 'date' | 'ownerName'> {
  reason: Withdrawal['reason'] | 'other_client' | 'unknown';
}

/** The notice that a visit has left the carer's plan. */
export interface WithdrawnVisit {
  id: string;
  clientName: string;
  plannedStart: Instant;
  /** The cached day with which the notice goes. One of format 1 has neither day nor cause. */
  date?: Day;
  cause?: WithdrawalCause;
}

/** What the plan last said about a started visit that it no longer describes. */
export interface KeptVisit extends Pick<Assignment, 'date' | 'tourId' | 'notes'> {
  client?: Client;
  /** An extra visit has none. */
  cause?: WithdrawalCause;
}

/** A changed visit that the carer has not opened since. `before` is null if it is new. */
export interface UnseenChange {
  date: Day;
  before: Assignment | null;
}

/** The office's plan for the cached days, and how it has changed since the carer looked. */
export interface PlanCache {
  days: Record<Day, PlannedDay>;
  catalogue: ServiceCatalogItem[];
  tasks: Task[];
  withdrawals: WithdrawnVisit[];
  /** These two are by the assignment's id. */
  kept: Record<string, KeptVisit>;
  unseen: Record<string, UnseenChange>;
  fetchedOn?: Day;
}

export const EMPTY_PLAN: PlanCache = {
  days: {},
  catalogue: [],
  tasks: [],
  withdrawals: [],
  kept: {},
  unseen: {},
};

/** What is unchanged keeps its identity, and so is neither written nor drawn again. */
export const planSlice = createSlice({
  name: 'plan',
  initialState: EMPTY_PLAN,
  reducers: {
    planFetched: (plan, { payload }: PayloadAction<PlanCache>) =>
      replaceEqualDeep(current(plan), payload),
    withdrawalsSeen(plan) {
      plan.withdrawals = [];
    },
    changesSeen(plan, { payload: seen }: PayloadAction<string>) {
      if (Object.hasOwn(plan.unseen, seen))
        plan.unseen = keepWhere(plan.unseen, (_, id) => id !== seen);
    },
    oldPlanPurged(draft, { payload }: PayloadAction<{ today: Day; window: Day[] }>) {
      const plan = current(draft);
      const isCached = (date = ''): boolean => payload.window.includes(date);
      const hasOldTasks = plan.fetchedOn && plan.fetchedOn < dayPlus(payload.today, -1);
      return replaceEqualDeep(plan, {
        ...plan,
        ...(hasOldTasks && { tasks: [], fetchedOn: undefined }),
        days: keepWhere(plan.days, (_, date) => isCached(date)),
        withdrawals: plan.withdrawals.filter(({ date = plan.fetchedOn }) => isCached(date)),
        kept: keepWhere(plan.kept, ({ date }) => isCached(date)),
        unseen: keepWhere(plan.unseen, ({ date }) => isCached(date)),
      });
    },
    planCleared: () => EMPTY_PLAN,
  },
});

export const planActions = planSlice.actions;
