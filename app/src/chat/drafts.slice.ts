import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { keepWhere } from '../utils/tables';

/** Text that was typed and not yet delivered. */
export interface Draft {
  text: string;
  /** Of the thread, so that the draft can be reached while the list cannot be loaded. */
  title?: string;
  /** Set once it was sent, so that sending it again cannot double it. */
  clientId?: string;
}

export interface Drafts {
  byThread: Record<string, Draft>;
}

export const NO_DRAFTS: Drafts = { byThread: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: NO_DRAFTS,
  reducers: {
    draftSaved(drafts, { payload }: PayloadAction<{ threadId: string; draft: Draft }>) {
      drafts.byThread[payload.threadId] = payload.draft;
    },
    draftCleared(drafts, { payload: threadId }: PayloadAction<string>) {
      drafts.byThread = keepWhere(drafts.byThread, (_, id) => id !== threadId);
    },
  },
});

export const draftActions = draftsSlice.actions;
