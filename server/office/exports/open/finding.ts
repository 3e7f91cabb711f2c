import type { Instant, TimeEntry } from '@social-care-shift/core';
import { localTime, type Page } from '../pages';

export type Reason =
  | 'never_started'
  | 'missed'
  | 'unsigned'
  | 'no_signature'
  | 'omitted'
  | 'note'
  | 'edited'
  | 'flagged'
  | 'shift_open'
  | 'outside_shift'
  | 'break_short'
  | 'correction'
  | 'conflict'
  | 'refused';

/** Something that the office must look at. None is stored, so each goes when its cause does. */
export interface Finding {
  employeeId: string;
  reason: Reason;
  detail: string;
  /** By the gateway's clock, so that what arrives late is still new. */
  raisedAt: Instant;
  assignment?: string;
  client?: string;
}

/** A finding for each reason that has a detail. */
export function findingsAbout(
  subject: Omit<Finding, 'reason' | 'detail'>,
  details: [Reason, string | false | undefined][],
): Finding[] {
  return details.flatMap(([reason, detail]) => (detail ? [{ ...subject, reason, detail }] : []));
}

/** Such as "travel from 2027-01-06 07:25". */
export function nameOf(page: Page, { kind, activityType, start }: TimeEntry): string {
  return `${activityType ?? kind} from ${localTime(page, start)}`;
}

export function spanOf(page: Page, { start, end }: { start?: Instant; end?: Instant }): string {
  return joined(
    ' ',
    start && `from ${localTime(page, start)}`,
    end && `to ${localTime(page, end)}`,
  );
}

/** What the carer changed by hand, if anything. */
export function editOf(page: Page, entry: TimeEntry): string | undefined {
  if (!entry.edited) return undefined;
  const change = (side: 'start' | 'end', captured: Instant | undefined): string | false =>
    !!captured &&
    captured !== entry[side] &&
    `${side} ${localTime(page, entry[side])} in place of ${localTime(page, captured)}`;
  const changes = joined(
    ', ',
    change('start', entry.capturedStart),
    change('end', entry.capturedEnd),
  );
  return changes ? `${entry.activityType ?? entry.kind}: ${changes}` : nameOf(page, entry);
}

export function joined(separator: string, ...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(separator);
}
