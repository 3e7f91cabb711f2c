import { QueryClient } from '@tanstack/react-query';

export const PLAN_QUERY_KEY = ['plan'];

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
