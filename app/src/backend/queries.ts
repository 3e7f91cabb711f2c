import type { Day } from '@social-care-shift/core';
import { QueryClient } from '@tanstack/react-query';

export const PLAN_QUERY_KEY = ['plan'];

export function dayQueryKey(date: Day): string[] {
  return ['day', date];
}

/** The app decides when to ask again, so nothing is paused, retried or refetched behind its back. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
      },
    },
  });
}
