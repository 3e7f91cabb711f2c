import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day, DayPlan, Instant, ServiceCatalogItem, Task } from '@social-care-shift/core';
import { dayPlus } from '../utils/calendar';
import { keepWhere } from '../utils/tables';

export type PlannedDay = Pick<DayPlan, 'tours' | 'assignments'>;

/** An assignment that the office cancelled or moved, to tell the carer about. */
export interface Withdrawal {
  id: string;
  clientName: string;
  plannedStart: Instant;
}

/** The phone's copy of the office's plan. All of it can be fetched again. */
export interface PlanCache {
  days: Record<Day, PlannedDay>;
  catalogue: ServiceCatalogItem[];
  tasks: Task[];
  withdrawals: Withdrawal[];
  fetchedOn?: Day;
}

export const EMPTY_PLAN: PlanCache = { days: {}, catalogue: [], tasks: [], withdrawals: [] };

export const planSlice = createSlice({
  name: 'plan',
  initialState: EMPTY_PLAN,
  reducers: {
    planFetched: (plan, { payload }: PayloadAction<PlanCache>) => ({
      ...payload,
      withdrawals: [...plan.withdrawals, ...payload.withdrawals],
    }),
    withdrawalsSeen(plan) {
      plan.withdrawals = [];
    },
    oldPlanPurged(plan, { payload }: PayloadAction<{ today: Day; window: Day[] }>) {
      plan.days = keepWhere(plan.days, (_, date) => payload.window.includes(date));
      if (plan.fetchedOn !== payload.today) plan.withdrawals = [];
      if (plan.fetchedOn && plan.fetchedOn < dayPlus(payload.today, -1)) {
        plan.tasks = [];
        plan.fetchedOn = undefined;
      }
    },
    planCleared: () => EMPTY_PLAN,
  },
});

export const planActions = planSlice.actions;

/** Leaves out records, and the addresses and notes of unfinished assignments of earlier days. */
export function toPlannedDay({ date, tours, assignments }: DayPlan): PlannedDay {
  return {
    tours,
    assignments: assignments
      .filter((assignment) => assignment.date === date)
      .map((assignment) => ({ ...assignment, record: undefined })),
  };
}
