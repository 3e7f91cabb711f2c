import { configureStore, createSlice, type PayloadAction, type Store } from '@reduxjs/toolkit';
import type { Employee } from '@social-care-shift/core';
import type { Language } from '../i18n';

export interface Login {
  orgCode: string;
  username: string;
  employee: Employee;
}

/** What the phone remembers apart from any employee's records. */
export interface DeviceSettings {
  /** Stays when the session expires, and goes on signing out. */
  login?: Login;
  /** Unset until chosen in Settings. */
  language?: Language;
}

export interface SignInState extends DeviceSettings {
  phase: 'starting' | 'unreadable' | 'signed_out' | 'signed_in';
  /** Records on this phone that wait for a sign-in: those of `login`, and everybody else's. */
  waiting: { own: number; others: number };
  /** Some of those are in memory only. */
  hasUnsavedWork?: boolean;
}

const initialState: SignInState = { phase: 'starting', waiting: { own: 0, others: 0 } };

const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    signInChanged(state, { payload }: PayloadAction<Partial<SignInState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { signInChanged } = signInSlice.actions;

export function createSignInStore(): Store<SignInState> {
  return configureStore({ reducer: signInSlice.reducer, devTools: false });
}
