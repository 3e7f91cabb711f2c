import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { OverlayHost } from '../components';
import { SessionScope, useSessionManager } from '../hooks/useSession';
import { useStartUp } from '../hooks/useStartUp';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import {
  LoadingScreen,
  OpenElsewhereScreen,
  UnreadableScreen,
} from '../screens/startUp/startUpScreens';
import { navigationThemeOf, useActiveTheme } from '../theme';
import { CarerNavigator } from './CarerNavigator';
import { InCurrentLanguage, useLanguage } from './InCurrentLanguage';
import { TimeZoneWatch } from './TimeZoneWatch';

const KEEP_PAGE_TITLE = { enabled: false };

/** Shows what the sign-in's phase calls for. No screen of an employee outlives their session. */
export function SessionGate(): ReactNode {
  useLanguage();
  const { phase, retry } = useStartUp();
  const { session } = useSessionManager();
  const theme = useActiveTheme();
  const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme]);

  if (phase === 'signed_in' && session) {
    return (
      <SessionScope session={session}>
        <NavigationContainer theme={navigationTheme} documentTitle={KEEP_PAGE_TITLE}>
          <OverlayHost>
            <CarerNavigator />
            <TimeZoneWatch />
          </OverlayHost>
        </NavigationContainer>
      </SessionScope>
    );
  }
  return (
    <OverlayHost>
      <InCurrentLanguage>
        {phase === 'starting' && <LoadingScreen />}
        {phase === 'open_elsewhere' && <OpenElsewhereScreen onRetry={retry} />}
        {phase === 'unreadable' && <UnreadableScreen />}
        {phase === 'signed_out' && <SignInScreen />}
      </InCurrentLanguage>
    </OverlayHost>
  );
}
