import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { claimStorage } from '../platform/soleInstance';
import type { SignInState } from '../session/signIn.slice';
import { useInter } from '../theme/useInter';
import { useSessionManager, useSignInState } from './useSession';

export interface StartUp {
  phase: SignInState['phase'] | 'open_elsewhere';
  retry: () => void;
}

/** Opens the stored session while the fonts load. */
export function useStartUp(): StartUp {
  const sessionManager = useSessionManager();
  const { phase } = useSignInState();
  const hasFonts = useInter();
  const [attempt, setAttempt] = useState(0);
  const [isOpenElsewhere, setOpenElsewhere] = useState(false);
  const hasStorage = phase !== 'starting';

  useEffect(() => {
    if (hasStorage) return;
    void claimStorage().then((claimed) => {
      setOpenElsewhere(!claimed);
      if (claimed) void sessionManager.start();
    });
  }, [sessionManager, hasStorage, attempt]);

  useEffect(() => {
    if (hasFonts) hideSplash();
  }, [hasFonts]);

  return {
    phase: !hasFonts ? 'starting' : isOpenElsewhere ? 'open_elsewhere' : phase,
    retry: () => setAttempt(attempt + 1),
  };
}
