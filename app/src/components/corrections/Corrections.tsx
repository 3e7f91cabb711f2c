import type { Correction } from '@social-care-shift/core';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useSession';
import { t } from '../../i18n';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { describeCorrection } from './correction.view';
import { CorrectionSheet } from './CorrectionSheet';
import type { Subject } from './subjects';

interface Props {
  subjects: [Subject, ...Subject[]];
  /** Tells apart the buttons of one screen for screen readers. */
  name?: string;
  hint?: string;
}

/** What the carer has asked the office to put right, and the button to ask. */
export function Corrections({ subjects, name, hint }: Props): ReactNode {
  const all = useAppSelector((state) => state.journal.work.corrections);
  const [isAsking, setAsking] = useState(false);
  const [{ targetId, date }] = subjects;
  const asked = Object.entries(all ?? {}).filter(
    ([, one]) => one.targetId === targetId && (targetId !== undefined || one.date === date),
  );
  return (
    <>
      {asked.map(([id, correction]) => (
        <Asked key={id} id={id} correction={correction} />
      ))}
      <Button
        kind="plain"
        icon={FilePenLine}
        label={t('correction.ask')}
        aria-label={name && `${t('correction.ask')}: ${name}`}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <CorrectionSheet subjects={subjects} hint={hint} onClose={() => setAsking(false)} />
      )}
    </>
  );
}

function Asked({ id, correction }: { id: string; correction: Correction }): ReactNode {
  const isUnsent = useAppSelector((state) =>
    state.journal.outbox.some(({ entityId }) => entityId === id),
  );
  const lines = [describeCorrection(correction), isUnsent && t('correction.unsent')];
  return (
    <Banner
      tone={isUnsent ? 'amber' : 'blue'}
      icon={FilePenLine}
      title={t('correction.asked')}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
