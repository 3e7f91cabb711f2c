import { BLANK_RECORD, NO_WORK, type AssignmentStatus, type Work } from '@social-care-shift/core';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { headingOf } from '../../sync/state/journal';
import { plannedAssignment } from '../../testing/fixtures';
import {
  dayTitle,
  nextAssignment,
  rowView,
  shiftHint,
  tourGroups,
  weekOf,
  workingDay,
} from './today.view';

const DAY = '2027-01-06';

function visit(
  id: string,
  status: AssignmentStatus = 'planned',
  startedAt?: string,
  date = DAY,
): CarerAssignment {
  const actualStart = startedAt && `${date}T${startedAt}:00.000Z`;
  const heading = headingOf(plannedAssignment(id, id, '07:20', date));
  return { ...heading, status, record: { ...BLANK_RECORD, actualStart } };
}

function onShiftSince(start: string): Work {
  const shift = { id: 's', employeeId: 'e', kind: 'shift', deviceTz: 'Europe/Berlin' } as const;
  return { ...NO_WORK, entries: { s: { ...shift, start: new Date(start).toISOString() } } };
}

describe('the bottom bar offers', () => {
  const offered = (...visits: CarerAssignment[]) => {
    const unfinished = visits.filter(({ status }) =>
      ['in_progress', 'paused', 'ended'].includes(status),
    );
    return nextAssignment(
      visits.filter(({ date }) => date === DAY),
      unfinished,
    )?.id;
  };

  test('the first assignment of a fresh tour', () => {
    expect(offered(visit('a'), visit('b'))).toBe('a');
  });

  test('the running one before one that was paused later', () => {
    expect(offered(visit('a', 'in_progress', '06:00'), visit('b', 'paused', '07:00'))).toBe('a');
  });

  test('an unsigned one before the next planned one, also from yesterday', () => {
    expect(offered(visit('old', 'ended', '18:00', '2027-01-05'), visit('a'))).toBe('old');
  });

  test('the one after the last one worked, and a skipped one only at the end', () => {
    const skipped = visit('a');
    const worked = visit('b', 'signed', '06:00');
    expect(offered(skipped, worked, visit('c'))).toBe('c');
    expect(offered(skipped, worked, visit('c', 'transmitted', '07:00'))).toBe('a');
  });

  test('the one after the last one worked, when the tour was done out of order', () => {
    const [first, last] = [visit('a', 'signed', '07:00'), visit('c', 'signed', '06:00')];
    expect(offered(first, visit('b'), last, visit('d'))).toBe('b');
  });

  test('nothing once all is signed', () => {
    expect(offered(visit('a', 'transmitted', '06:00'))).toBeUndefined();
  });
});

test('assignments are grouped by tour, and those without a known tour stand apart', () => {
  const tour = {
    id: 'tour-1',
    date: DAY,
    name: 'North',
    ownerEmployeeId: 'e',
    assignmentIds: [],
    version: 1,
  };
  const single = { ...visit('b'), tourId: 'a colleague’s tour' };
  const groups = tourGroups([visit('a', 'signed'), single, visit('c', 'ended')], [tour]);
  expect(groups.map(({ title, progress }) => [title, progress])).toEqual([
    ['North', '1 of 2 done'],
    ['Single assignments', '0 of 1 done'],
  ]);
});

test('a row of another day names that day', () => {
  const leftOver = visit('a', 'paused', '18:00', '2027-01-05');
  expect(rowView(leftOver, DAY)).toEqual({
    start: '07:20',
    end: '07:50',
    detail: 'Tue, 5 January',
  });
});

test('a week runs from Monday to Sunday, across a change of the clocks', () => {
  expect(weekOf('2027-03-28').map((day) => day.slice(8))).toEqual([
    '22',
    '23',
    '24',
    '25',
    '26',
    '27',
    '28',
  ]);
});

test('the title names the day that is shown', () => {
  const titles = ['2027-01-05', DAY, '2027-01-07', '2027-01-08'].map((day) => dayTitle(day, DAY));
  expect(titles).toEqual(['Yesterday', 'Today', 'Tomorrow', 'Friday']);
});

test('a night shift keeps its day after midnight, but a forgotten shift does not', () => {
  const night = onShiftSince('2027-01-05T22:00');
  const [atThree, atEleven] = [Date.parse(`${DAY}T03:00`), Date.parse(`${DAY}T11:00`)];
  expect([workingDay(night, DAY, atThree), shiftHint(night, atThree)]).toEqual([
    '2027-01-05',
    undefined,
  ]);
  expect([workingDay(night, DAY, atEleven), shiftHint(night, atEleven)]).toEqual([
    DAY,
    'forgottenShift',
  ]);
});
