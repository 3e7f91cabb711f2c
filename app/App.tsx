import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PhoneContext } from './src/hooks/account/usePhone';
import { SessionGate } from './src/navigation/SessionGate';
import { holdOrientation } from './src/platform/orientation';
import type { Phone } from './src/services/phone';
import { SystemTheme } from './src/theme';

void preventAutoHideAsync();

export function App({ phone }: { phone: Phone }): ReactNode {
  useEffect(() => holdOrientation('portrait'), []);
  return (
    <SafeAreaProvider>
      <SystemTheme>
        <StatusBar style="auto" />
        <PhoneContext value={phone}>
          <SessionGate />
        </PhoneContext>
      </SystemTheme>
    </SafeAreaProvider>
  );
}
