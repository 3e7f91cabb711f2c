import { compareText } from '../time/instant';
import type { AssignmentRecord } from '../wire';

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
