import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PhoneContext } from './src/hooks/account/usePhone';
import { SessionGate } from './src/navigation/SessionGate';
import { createExpoDevice } from './src/services/device.expo';
import { Phone } from './src/services/phone';
import { SystemTheme } from './src/theme';

void preventAutoHideAsync();

/** Tests pass a phone of their own. */
export function App(props: { phone?: Phone }): ReactNode {
  const [phone] = useState(() => props.phone ?? new Phone(createExpoDevice()));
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
