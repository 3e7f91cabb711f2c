import { LIMITS } from './limits';
import { toInstant, toMillis } from './time/instant';
import type { Correction } from './wire';
import type { Rule } from './work';

export type CorrectionRequest = Omit<Correction, 'askedAt'>;

/** Tells the office how it really was. Nothing that is recorded changes. */
export function askForCorrection(request: CorrectionRequest): Rule {
  return (work, { now, newId }) => {
    const asked = { ...request, note: request.note?.trim() || undefined };
    const { targetId, start, end, note } = asked;
    const saysSomething = targetId === undefined ? start && end : start || end || note;
    if (!saysSomething) return { violation: 'empty_correction' };
    if (!couldHaveBeen(asked, now)) return { violation: 'impossible_times' };
    if (note && note.length > LIMITS.textLength) return { violation: 'text_too_long' };

    const latest = Object.values(work.corrections ?? {}).pop();
    if (latest && isSameRequest(latest, asked)) return work;
    const correction = { ...asked, askedAt: toInstant(now) };
    return { ...work, corrections: { ...work.corrections, [newId()]: correction } };
  };
}

/** The end is after the start, and neither lies in the future. */
export function couldHaveBeen(
  { start, end }: Pick<Correction, 'start' | 'end'>,
  now: number,
): boolean {
  const isInOrder = !start || !end || start < end;
  return isInOrder && [start, end].every((time) => !time || toMillis(time) <= now);
}

function isSameRequest(a: CorrectionRequest, b: CorrectionRequest): boolean {
  return (['kind', 'targetId', 'start', 'end', 'note'] as const).every((key) => a[key] === b[key]);
}
