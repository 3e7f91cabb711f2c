import { LIMITS } from '../limits';
import { compareText, toInstant } from '../time/instant';
import type { AssignmentRecord, Signature } from '../wire';
import { recordOf, withRecord, type Rule, type ViolationCode } from '../work';
import { isStrokesSvg } from './strokesSvg';

export type Signing = Pick<Signature, 'status' | 'signerName' | 'signerRole' | 'strokesSvg'>;

/** `contentHash` is the SHA-256 of `signedContent` for the record as it stands. */
export function signAssignment(assignmentId: string, signing: Signing, contentHash: string): Rule {
  return (work, stamp) => {
    const record = recordOf(work, assignmentId);
    if (record.signature) {
      return isRepeatOf(record.signature, signing) ? work : { violation: 'read_only' };
    }
    const violation = record.status === 'ended' ? signingViolation(signing) : 'not_ended';
    if (violation) return { violation };
    const signature: Signature = {
      id: stamp.newId(),
      assignmentId,
      signerName: signing.signerName.trim(),
      signerRole: signing.signerRole,
      status: signing.status,
      strokesSvg: signing.status === 'signed' ? signing.strokesSvg : undefined,
      signedAt: toInstant(stamp.now),
      contentHash,
    };
    return withRecord(work, assignmentId, { ...record, status: 'signed', signature });
  };
}

/** As after a double tap. Any other signing would be reported as saved, and be gone. */
function isRepeatOf(signature: Signature, signing: Signing): boolean {
  return (
    signature.status === signing.status &&
    signature.signerName === signing.signerName.trim() &&
    signature.signerRole === signing.signerRole &&
    (signing.status !== 'signed' || signature.strokesSvg === signing.strokesSvg)
  );
}

function signingViolation(signing: Signing): ViolationCode | undefined {
  const { status, strokesSvg = '' } = signing;
  const name = signing.signerName.trim();
  if (name.length > LIMITS.nameLength) return 'text_too_long';
  if (status !== 'signed') return undefined;
  if (!name) return 'missing_signer';
  const isDrawn = strokesSvg.length <= LIMITS.strokesSvgLength && isStrokesSvg(strokesSvg);
  return isDrawn ? undefined : 'missing_strokes';
}

/** The text whose SHA-256 is a signature's `contentHash`. Each side hashes it with its own crypto. */
export function signedContent(assignmentId: string, record: AssignmentRecord): string {
  const services = [...record.services]
    .sort((a, b) => compareText(a.code, b.code) || compareText(a.id, b.id))
    .map(({ code, id, quantity, planned, performedAt }) => [
      code,
      id,
      quantity,
      planned,
      performedAt,
    ]);
  return JSON.stringify(['v1', assignmentId, record.actualStart, record.actualEnd, services]);
}
