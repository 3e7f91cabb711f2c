import { createSelector } from '@reduxjs/toolkit';
import {
  blocksSignOut,
  isKeptByOffice,
  isRefusedForGood,
  isUnanswered,
} from '../sync/state/outbox';
import type { RootState } from './store';

/** All that the app may say about where the carer's work is. Every count and claim comes from here. */
export interface SyncStatus {
  /** Records that the gateway has not acknowledged: the pending ones and the refused ones. */
  unsent: number;
  /** The app goes on trying to send these. */
  pending: number;
  /** The gateway said no to these. */
  refused: number;
  /** Those of them that signing out removes. The others wait for the next sign-in. */
  refusedForGood: number;
  /** Refused, or still pending after the last of their attempts. */
  rejected: number;
  /** Pending, and without a copy at the office. */
  blockingSignOut: number;
  /** Pending, because the gateway fails to process them. The office has a copy. */
  unprocessed: number;
  /** Some work is in memory only. */
  saveFailed: boolean;
  /** Stored records could not be read, so nobody knows whether the office has them. */
  hasSetAside: boolean;
  unconfirmedMessages: number;
  isAllSent: boolean;
}

export const selectSyncStatus: (state: RootState) => SyncStatus = createSelector(
  (state: RootState) => state.journal.outbox,
  (state: RootState) => state.runtime.saveFailed,
  (state: RootState) => state.runtime.setAside > 0,
  (state: RootState) => state.drafts.unconfirmed.length,
  (outbox, saveFailed, hasSetAside, unconfirmedMessages) => {
    const pending = outbox.filter(isUnanswered);
    return {
      unsent: outbox.length,
      pending: pending.length,
      refused: outbox.length - pending.length,
      refusedForGood: outbox.filter(isRefusedForGood).length,
      rejected: outbox.filter(({ state }) => state === 'rejected').length,
      blockingSignOut: outbox.filter(blocksSignOut).length,
      unprocessed: pending.filter(isKeptByOffice).length,
      saveFailed,
      hasSetAside,
      unconfirmedMessages,
      isAllSent: outbox.length === 0 && !hasSetAside && unconfirmedMessages === 0,
    };
  },
);
