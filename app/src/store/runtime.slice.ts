import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day, DayPlan } from '@social-care-shift/core';

/** How things stand right now. None of it is stored. */
export interface Runtime {
  today: Day;
  /** The day that the carer chose for Today, and the working day on which she chose it. */
  picked?: { home: Day; date: Day };
  online: boolean;
  sending: boolean;
  /** While the outbox is backing off, in milliseconds since the epoch. */
  nextAttemptAt?: number;
  clockSkewed: boolean;
  /** Some work is in memory only. */
  saveFailed: boolean;
  /** How many stored values with records in them could not be read, and were set aside. */
  setAside: number;
  /** Days outside the cache window that were fetched for a screen. */
  otherDays: Record<Day, DayPlan>;
}

export function initialRuntime(today: Day): Runtime {
  return {
    today,
    online: true,
    sending: false,
    clockSkewed: false,
    saveFailed: false,
    setAside: 0,
    otherDays: {},
  };
}

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: initialRuntime(''),
  reducers: {
    runtimeChanged(runtime, { payload }: PayloadAction<Partial<Runtime>>) {
      Object.assign(runtime, payload);
    },
  },
});

export const { runtimeChanged } = runtimeSlice.actions;
