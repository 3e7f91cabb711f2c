import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { draftsSlice } from '../chat/drafts.slice';
import { journalSlice } from '../sync/state/journal';
import { planSlice } from './plan.slice';
import { runtimeSlice } from './runtime.slice';

const reducer = combineSlices(journalSlice, planSlice, draftsSlice, runtimeSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppStore = Store<RootState>;

/** Each employee gets a store of their own, so a late reply can never land in another's. */
export function createAppStore(preloadedState: RootState): AppStore {
  return configureStore({
    reducer,
    preloadedState,
    // No thunks are needed, and the development checks walk the whole outbox on every tap.
    middleware: (defaults) =>
      defaults({ thunk: false, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}
