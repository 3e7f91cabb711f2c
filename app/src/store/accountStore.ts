import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { conditionsSlice } from './conditions.slice';
import { draftsSlice } from './drafts.slice';
import { journalSlice } from './journal.slice';
import { planSlice } from './plan.slice';

const reducer = combineSlices(journalSlice, planSlice, draftsSlice, conditionsSlice);

export type AccountState = ReturnType<typeof reducer>;
export type AccountStore = Store<AccountState>;

/** Each employee gets a store of their own, so a late reply can never land in another's. */
export function createAccountStore(preloadedState: AccountState): AccountStore {
  return configureStore({
    reducer,
    preloadedState,
    // No thunks are needed, and the development checks walk the whole outbox on every tap.
    middleware: (defaults) =>
      defaults({ thunk: false, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}
