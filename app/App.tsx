import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionManagerContext } from './src/hooks/useSession';
import { SessionGate } from './src/navigation/SessionGate';
import { hideFromAppSwitcher } from './src/platform/appSwitcher';
import { holdOrientation } from './src/platform/orientation';
import { FaultScreen } from './src/screens/startUp/FaultScreen';
import type { SessionManager } from './src/session/sessionManager';
import { SystemTheme } from './src/theme';

void preventAutoHideAsync();

export function App({ sessionManager }: { sessionManager: SessionManager }): ReactNode {
  useEffect(() => holdOrientation('portrait'), []);
  useEffect(() => hideFromAppSwitcher(), []);
  return (
    <SafeAreaProvider>
      <SystemTheme>
        <StatusBar style="auto" />
        <SessionManagerContext value={sessionManager}>
          <ErrorBoundary FallbackComponent={FaultScreen} onError={() => hideSplash()}>
            <SessionGate />
          </ErrorBoundary>
        </SessionManagerContext>
      </SystemTheme>
    </SafeAreaProvider>
  );
}
