import type { AssignmentRecord, Day } from '@social-care-shift/core';
import PenOff from 'lucide-react-native/icons/pen-off';
import SignatureIcon from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { Card, TileLine } from '../../components';
import { t } from '../../i18n';
import { formatTimeOrDay } from '../../i18n/format';
import { SignedStrokes } from '../signature/SignedStrokes';
import { describeSignature } from './assignment.view';
import { MISSED_ICONS, RingOfficeBanner } from './MissedSheet';

type Props<Part extends keyof AssignmentRecord> = Required<Pick<AssignmentRecord, Part>> & {
  date: Day;
};

export function MissedCard({ missed, date }: Props<'missed'>): ReactNode {
  return (
    <Card>
      <TileLine
        icon={MISSED_ICONS[missed.reason]}
        tone="amber"
        title={t(`outcome.missed.reason.${missed.reason}`)}
        detail={formatTimeOrDay(missed.at, date)}
      />
      {missed.reason === 'nobody_opened' && <RingOfficeBanner />}
    </Card>
  );
}

export function SignatureCard({ signature, date }: Props<'signature'>): ReactNode {
  const isSigned = signature.status === 'signed';
  return (
    <Card>
      <TileLine
        icon={isSigned ? SignatureIcon : PenOff}
        tone={isSigned ? 'green' : 'amber'}
        {...describeSignature(signature, date)}
      />
      <SignedStrokes signature={signature} />
    </Card>
  );
}
