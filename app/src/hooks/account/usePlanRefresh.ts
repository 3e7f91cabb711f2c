import { skipToken, useQuery } from '@tanstack/react-query';
import { PLAN_QUERY_KEY } from '../../backend/queries';
import { useAccount } from './useAccount';

export interface PlanRefresh {
  refresh: () => Promise<void>;
  isRefreshing: boolean;
  hasFailed: boolean;
}

/** Follows the refresh of the cached days, catalogue and tasks, whoever started it. */
export function usePlanRefresh(): PlanRefresh {
  const { refreshPlan } = useAccount();
  const { isFetching, isError } = useQuery({
    queryKey: PLAN_QUERY_KEY,
    queryFn: skipToken,
  });
  return { refresh: refreshPlan, isRefreshing: isFetching, hasFailed: isError };
}
