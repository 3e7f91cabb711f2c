import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import {
  Banner,
  BlankSlate,
  Button,
  OverlayHost,
  Screen,
  StatusNotices,
  UnsavedBanner,
} from '../../components';
import {
  SessionScope,
  useSessionManager,
  useSignInState,
  useSyncStatus,
} from '../../hooks/useSession';
import { t } from '../../i18n';
import { signInNotices } from '../signIn/signIn.view';

/**
 * Takes the place of all screens after an exception while rendering. Only the screens are started
 * again, so sending goes on, and work that is in memory only stays.
 */
export function FaultScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const restart = <Button label={t('restart.confirm')} onPress={() => resetErrorBoundary()} />;
  return (
    <OverlayHost>
      <Screen footer={restart}>
        <BlankSlate
          icon={TriangleAlert}
          tone="amber"
          title={t('restart.fault')}
          message={t('restart.faultHint')}
        />
        <WhatIsSafe />
      </Screen>
    </OverlayHost>
  );
}

function WhatIsSafe(): ReactNode {
  const signInState = useSignInState();
  const { session } = useSessionManager();
  if (signInState.phase === 'signed_in' && session) {
    return (
      <SessionScope session={session}>
        <StorageNotice />
        <StatusNotices />
      </SessionScope>
    );
  }
  return (
    <>
      {signInState.hasUnsavedWork && <UnsavedBanner />}
      {signInNotices(signInState).map((notice) => (
        <Banner key={notice} tone="amber" icon={Info} message={notice} />
      ))}
    </>
  );
}

function StorageNotice(): ReactNode {
  const { saveFailed } = useSyncStatus();
  const { hasUnsavedWork } = useSignInState();
  if (saveFailed || hasUnsavedWork) return <UnsavedBanner />;
  return <Banner tone="green" icon={HardDrive} message={t('restart.safe')} />;
}
