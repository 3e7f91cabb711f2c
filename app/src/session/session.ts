import type { Employee } from '@social-care-shift/core';
import type { QueryClient } from '@tanstack/react-query';
import type { GatewayApi } from '../backend/gateway';
import { createQueryClient } from '../backend/queries';
import type { Device } from '../platform/device';
import type { AppStore } from '../store/store';
import type { LocalStore } from '../sync/localStore';
import { startSync, type Sync } from '../sync/sync';

/** All that runs for the signed-in employee. */
export interface Session extends Sync {
  employee: Employee;
  store: AppStore;
  api: GatewayApi;
  queryClient: QueryClient;
}

export function startSession(
  device: Device,
  localStore: LocalStore,
  api: GatewayApi,
  employee: Employee,
): Session {
  const queryClient = createQueryClient();
  const sync = startSync(device, localStore, api, queryClient, employee.id);
  return {
    ...sync,
    employee,
    store: localStore.store,
    api,
    queryClient,
    stop() {
      sync.stop();
      queryClient.clear();
    },
  };
}
