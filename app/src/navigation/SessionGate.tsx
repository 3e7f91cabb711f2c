import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { OverlayHost } from '../components';
import { AccountScope } from '../hooks/account/useAccount';
import { usePhone } from '../hooks/account/usePhone';
import { useLanguage } from '../hooks/useLanguage';
import { useStartUp } from '../hooks/useStartUp';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { LoadingScreen } from '../screens/startUp/LoadingScreen';
import { OpenElsewhereScreen } from '../screens/startUp/OpenElsewhereScreen';
import { UnreadableScreen } from '../screens/startUp/UnreadableScreen';
import { navigationThemeOf, useActiveTheme } from '../theme';
import { CarerNavigator } from './CarerNavigator';
import { InCurrentLanguage } from './InCurrentLanguage';

const KEEP_PAGE_TITLE = { enabled: false };

/** Shows what the session's phase calls for. Nothing of an account outlives its session. */
export function SessionGate(): ReactNode {
  useLanguage();
  const { phase, retry } = useStartUp();
  const { account } = usePhone();
  const theme = useActiveTheme();
  const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme]);

  if (phase === 'signed_in' && account) {
    return (
      <AccountScope account={account}>
        <NavigationContainer theme={navigationTheme} documentTitle={KEEP_PAGE_TITLE}>
          <OverlayHost>
            <CarerNavigator />
          </OverlayHost>
        </NavigationContainer>
      </AccountScope>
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
