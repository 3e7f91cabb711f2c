import {
  breakWarnings,
  isForgotten,
  MINUTE,
  toInstant,
  toMillis,
  workTotals,
  type Instant,
} from '@social-care-shift/core';
import { outsideShifts } from '../days';
import type { Page } from '../pages';
import { lastArrival, type Entry } from '../recorded';
import { flagsCell } from '../table';
import { editOf, findingsAbout, nameOf, spanOf, type Finding } from './finding';

/** `entries` are one carer's. */
export function inWorkDay(page: Page, entries: Entry[]): Finding[] {
  const shifts = entries.filter(({ kind }) => kind === 'shift');
  const breaks = entries.filter(({ kind }) => kind === 'break');
  return [
    ...entries.filter(({ kind }) => kind !== 'assignment').flatMap((each) => inEntry(page, each)),
    ...shifts.filter(({ end }) => end).flatMap((shift) => shortBreak(page, shift, breaks)),
    ...outsideShifts(entries, page.now).map((entry) => unpaid(page, entry, shifts)),
  ];
}

export function inEntry(page: Page, entry: Entry): Finding[] {
  const { employeeId, receivedAt: raisedAt, kind, end, note, flags } = entry;
  const name = nameOf(page, entry);
  return [
    ...(kind === 'shift' && !end ? [openShift(page, entry)] : []),
    ...findingsAbout({ employeeId, raisedAt }, [
      ['note', note && `${name}: ${note}`],
      ['edited', editOf(page, entry)],
      ['flagged', flags.length > 0 && `${flagsCell(flags)}: ${name}`],
    ]),
  ];
}

/** Every shift is open at first, so one is raised again when it turns out to be forgotten. */
function openShift(page: Page, shift: Entry): Finding {
  const raisedAt = isForgotten(shift, page.now) ? knownAsForgottenAt(shift) : shift.receivedAt;
  return {
    employeeId: shift.employeeId,
    reason: 'shift_open',
    detail: nameOf(page, shift),
    raisedAt,
  };
}

/** Its arrival, or the first full minute after that at which it counts as forgotten. */
function knownAsForgottenAt(shift: Entry): Instant {
  let moment = toMillis(shift.receivedAt);
  while (!isForgotten(shift, moment)) moment += MINUTE - (moment % MINUTE);
  return toInstant(moment);
}

function shortBreak(page: Page, shift: Entry, breaks: Entry[]): Finding[] {
  const totals = workTotals([shift], breaks, page.now);
  if (breakWarnings(totals).length === 0) return [];
  const detail = `${nameOf(page, shift)}: ${totals.breakMinutes} min of break in ${totals.shiftMinutes} min`;
  const raisedAt = lastArrival(shift, breaks);
  return [{ employeeId: shift.employeeId, reason: 'break_short', detail, raisedAt }];
}

function unpaid(page: Page, entry: Entry, shifts: Entry[]): Finding {
  return {
    employeeId: entry.employeeId,
    assignment: entry.assignmentId,
    client: entry.client,
    reason: 'outside_shift',
    detail: `${entry.activityType ?? entry.kind} ${spanOf(page, entry)}`,
    raisedAt: lastArrival(entry, shifts),
  };
}
