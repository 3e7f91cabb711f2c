import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { claimStorage } from '../platform/soleInstance';
import type { SignInState } from '../session/signIn.slice';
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

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** True once text can be drawn. A font that fails to load must not keep a carer from working. */
function useInter(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
