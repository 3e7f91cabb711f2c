import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { lookUp } from '@social-care-shift/core';
import { keepWhere } from '../utils/tables';

/** The text in a thread's composer. */
export interface Draft {
  text: string;
  /** Of the thread, so that the draft can be reached while the list cannot be loaded. */
  title?: string;
}

/** A message that has left the composer, and that the gateway has not echoed yet. */
export interface UnconfirmedMessage extends Draft {
  threadId: string;
  /** Sending it again under this id cannot double it. */
  clientId: string;
}

export interface Drafts {
  byThread: Record<string, Draft>;
  /** Oldest first. */
  unconfirmed: UnconfirmedMessage[];
}

export const NO_DRAFTS: Drafts = { byThread: {}, unconfirmed: [] };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: NO_DRAFTS,
  reducers: {
    draftSaved(drafts, { payload }: PayloadAction<{ threadId: string; draft: Draft }>) {
      if (payload.draft.text) drafts.byThread[payload.threadId] = payload.draft;
      else clearComposer(drafts, payload.threadId);
    },
    messageSent(drafts, { payload: message }: PayloadAction<UnconfirmedMessage>) {
      clearComposer(drafts, message.threadId);
      drafts.unconfirmed.push(message);
    },
    messageConfirmed(drafts, { payload: message }: PayloadAction<UnconfirmedMessage>) {
      stopAwaiting(drafts, message);
    },
    /** Its text goes back into the composer, ahead of what was typed since. */
    messageRefused(drafts, { payload: message }: PayloadAction<UnconfirmedMessage>) {
      stopAwaiting(drafts, message);
      const { threadId, title, text } = message;
      const since = lookUp(drafts.byThread, threadId);
      drafts.byThread[threadId] = { title, text: since ? `${text}\n${since.text}` : text };
    },
  },
});

export const draftActions = draftsSlice.actions;

function clearComposer(drafts: Drafts, threadId: string): void {
  drafts.byThread = keepWhere(drafts.byThread, (_, id) => id !== threadId);
}

function stopAwaiting(drafts: Drafts, { clientId }: UnconfirmedMessage): void {
  drafts.unconfirmed = drafts.unconfirmed.filter((message) => message.clientId !== clientId);
}

/** In format 1, a sent message stayed its thread's draft and had a `clientId` there. */
export function upgradeDrafts(stored: {
  byThread: Record<string, Draft & { clientId?: string }>;
}): Drafts {
  return Object.entries(stored.byThread)
    .flatMap(([threadId, { clientId, ...draft }]) =>
      clientId ? draftActions.messageSent({ ...draft, threadId, clientId }) : [],
    )
    .reduce(draftsSlice.reducer, { ...NO_DRAFTS, ...stored });
}
