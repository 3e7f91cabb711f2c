import {
  byStart,
  entriesOfKind,
  isUnfinished,
  minutesOf,
  toMillis,
  totalMinutes,
  type AssignmentRecord,
  type EditTarget,
  type Signature,
  type Work,
} from '@social-care-shift/core';
import type { Question } from '../../components/overlays/questions';
import { t } from '../../i18n';
import {
  formatHoursMinutes,
  formatTimeOfDay,
  formatTimeOrDay,
  formatTimeRange,
} from '../../i18n/format';
import type { CarerAssignment } from '../../store/assignments.selectors';

/** Where the visit stands, which decides the order of the cards and the buttons at the bottom. */
export type Stage = 'planned' | 'in_progress' | 'paused' | 'ended' | 'complete' | 'missed';

export function stageOf({ status }: Pick<CarerAssignment, 'status'>): Stage {
  return status === 'signed' || status === 'transmitted' ? 'complete' : status;
}

/** A visit that the plan does not hold is simply undone. */
export function canBeMissed({ status, record, copy, withdrawal }: CarerAssignment): boolean {
  const isOpen = status === 'planned' || isUnfinished(record);
  return isOpen && record.services.length === 0 && !!copy.planned && !withdrawal;
}

/** Names the client and what would go. Undefined while there is nothing to undo. */
export function undoQuestion({
  clientName: client,
  record,
}: Pick<CarerAssignment, 'clientName' | 'record'>): Question | undefined {
  if (record.missed) {
    return {
      title: t('outcome.undo.missedTitle'),
      message: t('outcome.undo.missedMessage', { client }),
      confirm: t('outcome.missed.takeBack'),
    };
  }
  if (!isUnfinished(record)) return undefined;
  const count = record.services.length;
  return {
    title: t('outcome.undo.title', { client }),
    message: count > 0 ? t('outcome.undo.withServices', { count }) : t('outcome.undo.message'),
    confirm: t('outcome.undo.action'),
    destructive: true,
  };
}

/** Travel follows a signature. Once the carer has gone on to something else, it is not offered. */
export function offersTravel({ signature }: AssignmentRecord, work: Work): boolean {
  if (!signature) return false;
  return (['assignment', 'activity', 'break'] as const)
    .flatMap((kind) => entriesOfKind(work, kind))
    .every(({ start, end }) => end !== undefined && start <= signature.signedAt);
}

/** "Planned 07:20 – 07:50", with the day if it is not today. */
export function describePlan(
  { plannedStart, plannedEnd }: Pick<CarerAssignment, 'plannedStart' | 'plannedEnd'>,
  today: string,
): string {
  const window = `${formatTimeOrDay(plannedStart, today)} – ${formatTimeOfDay(plannedEnd)}`;
  return t('assignment.planned', { window });
}

export interface TimeLine {
  edge: EditTarget['edge'];
  time: string;
  edited: boolean;
}

/** A time on another day than the assignment's own names its day. */
export function timeLines(record: AssignmentRecord, date: string): TimeLine[] {
  const edges = [
    { edge: 'start', at: record.actualStart, captured: 'capturedStart' },
    { edge: 'end', at: record.actualEnd, captured: 'capturedEnd' },
  ] as const;
  return edges.flatMap(({ edge, at, captured }) => {
    if (!at) return [];
    const edited = record.timeEntries.some((stretch) => stretch[edge] === at && stretch[captured]);
    return { edge, time: formatTimeOrDay(at, date), edited };
  });
}

/** The gaps between the stretches, without which start, end and duration would not add up. */
export function describePauses({ timeEntries }: AssignmentRecord): string[] {
  const stretches = [...timeEntries].sort(byStart);
  return stretches.flatMap(({ end: start }, index) => {
    const end = stretches[index + 1]?.start;
    return start && end && minutesOf({ start, end }, 0) > 0 ? formatTimeRange(start, end) : [];
  });
}

/** The time spent with the client, without pauses. Undefined until the visit has ended. */
export function describeDuration({ actualEnd, timeEntries }: AssignmentRecord): string | undefined {
  return actualEnd && formatHoursMinutes(totalMinutes(timeEntries, toMillis(actualEnd)));
}

export function describeSignature(
  { status, signerName, signerRole, signedAt }: Signature,
  date: string,
): { title: string; detail: string } {
  const signer = status === 'signed' ? [signerName, t(`signature.role.${signerRole}`)] : [];
  return {
    title: t(`signature.outcome.${status}`),
    detail: [...signer, formatTimeOrDay(signedAt, date)].join(' · '),
  };
}
