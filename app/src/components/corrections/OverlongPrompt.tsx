import { useIsFocused } from '@react-navigation/native';
import { isUnusuallyLong, toMillis, type TimeEntry, type Work } from '@social-care-shift/core';
import { useState, type ReactNode } from 'react';
import { t } from '../../i18n';
import { formatHoursMinutes } from '../../i18n/format';
import { CorrectionSheet } from './CorrectionSheet';
import type { Subject } from './subjects';

interface Props {
  subject: Subject;
  minutes: number;
  onClose: () => void;
}

/** Asks for the true end of what ran too long to be believed. It waits while its screen is covered. */
export function OverlongPrompt({ subject, minutes, onClose }: Props): ReactNode {
  const hint = t('correction.overlong', {
    what: t(`correction.this.${subject.kind}`),
    duration: formatHoursMinutes(minutes),
  });
  return useIsFocused() && <CorrectionSheet subjects={[subject]} hint={hint} onClose={onClose} />;
}

/** An overlong shift, break or activity that has just ended, by whichever tap, until it is settled. */
export function useOverlongEntry(work: Work): [TimeEntry | undefined, () => void] {
  const [since] = useState(Date.now);
  const [settled, setSettled] = useState<string[]>([]);
  const overlong = Object.values(work.entries).find(
    (entry) =>
      entry.end &&
      toMillis(entry.end) >= since &&
      isUnusuallyLong(entry, since) &&
      !settled.includes(entry.id),
  );
  return [overlong, () => overlong && setSettled([...settled, overlong.id])];
}
