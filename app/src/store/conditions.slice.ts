import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day } from '@social-care-shift/core';

/** How things stand right now. None of it is stored. */
export interface Conditions {
  today: Day;
  online: boolean;
  sending: boolean;
  /** While the outbox is backing off, in milliseconds since the epoch. */
  nextAttemptAt?: number;
  clockSkewed: boolean;
  /** Some work is in memory only. */
  saveFailed: boolean;
}

export function initialConditions(today: Day): Conditions {
  return { today, online: true, sending: false, clockSkewed: false, saveFailed: false };
}

export const conditionsSlice = createSlice({
  name: 'conditions',
  initialState: initialConditions(''),
  reducers: {
    conditionsChanged(conditions, { payload }: PayloadAction<Partial<Conditions>>) {
      Object.assign(conditions, payload);
    },
  },
});

export const { conditionsChanged } = conditionsSlice.actions;
