import type { Rule } from '@social-care-shift/core';
import { useMemo } from 'react';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { TapResult } from '../../sync/recorder';
import { useNotify } from '../overlays/toasts';

/** Both resolve to whether the tap took effect, and tell the carer when it did not. */
export interface Recording {
  record: (rule: Rule) => Promise<boolean>;
  /** For the recorder's other actions, such as signing. */
  report: (tap: Promise<TapResult>) => Promise<boolean>;
}

export function useRecording(): Recording {
  const { recorder } = useSession();
  const notify = useNotify();
  return useMemo(() => {
    async function report(tap: Promise<TapResult>): Promise<boolean> {
      const result = await tap;
      // Work that could not be saved still counts, and every header warns of it until it is.
      if (result === 'saved' || result === 'not_saved') return true;
      notify(t(`refusal.${result}`), 'error');
      return false;
    }
    return { report, record: (rule) => report(recorder.apply(rule)) };
  }, [recorder, notify]);
}
