import PenOff from 'lucide-react-native/icons/pen-off';
import SignatureIcon from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { Card, TileLine } from '../../components';
import { t } from '../../i18n';
import { formatTimeOrDay } from '../../i18n/format';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { SignedStrokes } from '../signature/SignedStrokes';
import { describeSignature } from './assignment.view';
import { MISSED_ICONS, RingOfficeBanner } from './MissedSheet';

/** How a settled visit turned out: who signed, or why it did not take place. */
export function OutcomeCard({ assignment }: { assignment: CarerAssignment }): ReactNode {
  const { missed, signature } = assignment.record;
  if (missed) {
    return (
      <Card>
        <TileLine
          icon={MISSED_ICONS[missed.reason]}
          tone="amber"
          title={t(`outcome.missed.reason.${missed.reason}`)}
          detail={formatTimeOrDay(missed.at, assignment.date)}
        />
        {missed.reason === 'nobody_opened' && <RingOfficeBanner />}
      </Card>
    );
  }
  if (!signature) return null;
  const isSigned = signature.status === 'signed';
  return (
    <Card>
      <TileLine
        icon={isSigned ? SignatureIcon : PenOff}
        tone={isSigned ? 'green' : 'amber'}
        {...describeSignature(signature, assignment.date)}
      />
      <SignedStrokes signature={signature} />
    </Card>
  );
}
