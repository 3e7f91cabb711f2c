import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionManagerContext } from './src/hooks/useSession';
import { SessionGate } from './src/navigation/SessionGate';
import { holdOrientation } from './src/platform/orientation';
import type { SessionManager } from './src/session/sessionManager';
import { SystemTheme } from './src/theme';

void preventAutoHideAsync();

export function App({ sessionManager }: { sessionManager: SessionManager }): ReactNode {
  useEffect(() => holdOrientation('portrait'), []);
  return (
    <SafeAreaProvider>
      <SystemTheme>
        <StatusBar style="auto" />
        <SessionManagerContext value={sessionManager}>
          <SessionGate />
        </SessionManagerContext>
      </SystemTheme>
    </SafeAreaProvider>
  );
}
