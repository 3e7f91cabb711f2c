import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { claimStorage } from '../platform/soleInstance';
import type { Session } from '../store/session.slice';
import { useInter } from '../theme/useInter';
import { usePhone, useSession } from './account/usePhone';

export interface StartUp {
  phase: Session['phase'] | 'open_elsewhere';
  retry: () => void;
}

/** Opens the stored session while the fonts load. */
export function useStartUp(): StartUp {
  const phone = usePhone();
  const { phase } = useSession();
  const hasFonts = useInter();
  const [attempt, setAttempt] = useState(0);
  const [isOpenElsewhere, setOpenElsewhere] = useState(false);
  const hasStorage = phase !== 'starting';

  useEffect(() => {
    if (hasStorage) return;
    void claimStorage().then((claimed) => {
      setOpenElsewhere(!claimed);
      if (claimed) void phone.start();
    });
  }, [phone, hasStorage, attempt]);

  useEffect(() => {
    if (hasFonts) hideSplash();
  }, [hasFonts]);

  return {
    phase: !hasFonts ? 'starting' : isOpenElsewhere ? 'open_elsewhere' : phase,
    retry: () => setAttempt(attempt + 1),
  };
}
