import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Provider, shallowEqual, useSelector } from 'react-redux';
import type { Session } from '../session/session';
import type { SessionManager } from '../session/sessionManager';
import type { SignInState } from '../session/signIn.slice';
import { selectSyncStatus, type SyncStatus } from '../store/status.selectors';
import type { RootState } from '../store/store';

const SessionContext = createContext<Session | undefined>(undefined);

interface SessionScopeProps {
  session: Session;
  children: ReactNode;
}

/** Wraps everything that is shown while somebody is signed in. */
export function SessionScope({ session, children }: SessionScopeProps): ReactElement {
  return (
    <SessionContext value={session}>
      <Provider store={session.store}>
        <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
      </Provider>
    </SessionContext>
  );
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs a SessionScope above it');
  return session;
}

export const useAppSelector = useSelector.withTypes<RootState>();

export function useSyncStatus(): SyncStatus {
  return useAppSelector(selectSyncStatus, shallowEqual);
}

export const SessionManagerContext = createContext<SessionManager | undefined>(undefined);

export function useSessionManager(): SessionManager {
  const sessionManager = useContext(SessionManagerContext);
  if (!sessionManager) throw new Error('useSessionManager needs a SessionManagerContext above it');
  return sessionManager;
}

export function useSignInState(): SignInState {
  const { store } = useSessionManager();
  return useSyncExternalStore(store.subscribe, store.getState);
}
