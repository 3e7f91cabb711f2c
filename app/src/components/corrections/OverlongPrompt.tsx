import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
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
