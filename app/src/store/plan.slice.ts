import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { Day, DayPlan, Instant, ServiceCatalogItem, Task } from '@social-care-shift/core';
import { replaceEqualDeep } from '@tanstack/react-query';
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
    /** What is unchanged keeps its identity, and so is neither written nor drawn again. */
    planFetched(draft, { payload }: PayloadAction<PlanCache>) {
      const plan = current(draft);
      const withdrawals = [...plan.withdrawals, ...payload.withdrawals];
      return replaceEqualDeep(plan, { ...payload, withdrawals });
    },
    withdrawalsSeen(plan) {
      plan.withdrawals = [];
    },
    oldPlanPurged(plan, { payload }: PayloadAction<{ today: Day; window: Day[] }>) {
      const days = keepWhere(plan.days, (_, date) => payload.window.includes(date));
      if (Object.keys(days).length < Object.keys(plan.days).length) plan.days = days;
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
      .map(({ record, ...assignment }) => assignment),
  };
}
