import { BLANK_RECORD, copyOf, NO_WORK, type Work } from '@social-care-shift/core';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { plannedAssignment } from '../../testing/fixtures';
import { entry, local, workOf } from '../../testing/timeEntries';
import { workingDay } from '../../utils/calendar';
import { followingOn, stillRunning } from './acrossMidnight';
import { dayTitle, weekOf } from './days.view';
import { nextAssignment, rowView, tourGroups, workHint } from './today.view';

const DAY = '2027-01-06';

function visit(
  id: string,
  status: CarerAssignment['status'] = 'planned',
  startedAt?: string,
  date = DAY,
): CarerAssignment {
  const actualStart = startedAt && `${date}T${startedAt}:00.000Z`;
  const planned = plannedAssignment(id, id, '07:20', date);
  return {
    ...planned,
    copy: copyOf(planned),
    clientName: id,
    status,
    record: { ...BLANK_RECORD, actualStart },
  };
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
      unfinished.filter(({ date }) => date < DAY),
    )?.id;
  };

  test('no visit that did not take place, and skips none for it or for an extra visit', () => {
    const extra = { ...visit('d', 'signed', '08:00'), copy: { client: { displayName: 'd' } } };
    expect(offered(visit('a', 'missed'), visit('b'), visit('c', 'missed'), extra, visit('e'))).toBe(
      'b',
    );
  });

  test('the first assignment of a fresh tour', () => {
    expect(offered(visit('a'), visit('b'))).toBe('a');
  });

  test('the running one before one that was paused later', () => {
    expect(offered(visit('a', 'in_progress', '06:00'), visit('b', 'paused', '07:00'))).toBe('a');
  });

  test('an unsigned one before the next planned one', () => {
    expect(offered(visit('a'), visit('b', 'ended', '06:00'), visit('c'))).toBe('b');
  });

  test('yesterday’s unfinished one after the day’s own, unless it is running', () => {
    const old = visit('old', 'ended', '18:00', '2027-01-05');
    expect(offered(old, visit('a'))).toBe('a');
    expect(offered(old, visit('a', 'signed', '06:00'))).toBe('old');
    expect(offered({ ...old, status: 'in_progress' }, visit('a'))).toBe('old');
  });

  test('the first one, when the third was done the day before', () => {
    const ahead = { ...visit('c', 'signed', '12:00', '2027-01-05'), date: DAY };
    expect(offered(visit('a'), visit('b'), ahead, visit('d'))).toBe('a');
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

test.each([
  ['runs from Monday to Sunday, across a change of the clocks', '28', '24', '22 23 24 25 26 27 28'],
  ['has tomorrow on a Sunday', '21', '21', '16 17 18 19 20 21 22'],
  ['stays put when that tomorrow is picked', '22', '21', '16 17 18 19 20 21 22'],
  ['has yesterday on a Monday', '22', '22', '21 22 23 24 25 26 27'],
  ['follows a day that lies far off', '03', '22', '01 02 03 04 05 06 07'],
])('the week %s', (_, date, today, days) => {
  const week = weekOf(`2027-03-${date}`, `2027-03-${today}`);
  expect(week.map((day) => day.slice(8)).join(' ')).toBe(days);
});

test('the title names the day that is shown', () => {
  const titles = ['2027-01-05', DAY, '2027-01-07', '2027-01-08'].map((day) => dayTitle(day, DAY));
  expect(titles).toEqual(['Yesterday', 'Today', 'Tomorrow', 'Friday']);
});

test('a night shift keeps its day after midnight, but a forgotten shift does not', () => {
  const night = onShiftSince('2027-01-05T22:00');
  const [atThree, atEleven] = [Date.parse(`${DAY}T03:00`), Date.parse(`${DAY}T11:00`)];
  expect([workingDay(night, DAY, atThree), workHint(night, atThree)]).toEqual([
    '2027-01-05',
    undefined,
  ]);
  expect([workingDay(night, DAY, atEleven), workHint(night, atEleven)]).toEqual([
    DAY,
    expect.stringContaining('open for over 12 hours'),
  ]);
});

test('an activity that was left running is pointed out', () => {
  const travelling = workOf(entry('shift', '06:00'), entry('activity', '08:00'));
  expect(workHint(travelling, local('09:00'))).toBeUndefined();
  expect(workHint(travelling, local('10:30'))).toMatch(/^“Travel” has been running for over 2/);
});

describe('around midnight', () => {
  const due = (time: string, fields: Partial<CarerAssignment> = {}): CarerAssignment => {
    const plannedStart = new Date(local(`2027-01-0${time}`)).toISOString();
    return { ...visit(time), plannedStart, plannedEnd: plannedStart, ...fields };
  };
  const ids = (visits: CarerAssignment[]) => visits.map(({ id }) => id);
  const tour = [due('6T22:30', { status: 'signed' }), due('7T02:00')];

  test('a row names the day on which it is due, not its tour’s', () => {
    expect(rowView(tour[1]!, DAY).detail).toMatch(/^Thu, 7 January/);
  });

  test('an open shift takes in the next day’s visits up to the first long gap', () => {
    const nextDay = ['7T01:00', '7T05:30', '7T21:00'].map((time) => due(time));
    expect(ids(followingOn(tour, nextDay, true, local('22:00')))).toEqual(['7T01:00', '7T05:30']);
    expect(ids(followingOn(tour, nextDay, false, local('22:00')))).toEqual(['7T01:00']);
  });

  test('a late shift does not take in the next morning', () => {
    expect(followingOn([due('6T21:30')], [due('7T06:00')], true, local('22:30'))).toEqual([]);
  });

  test('yesterday’s tour stays whole until its last open visit is six hours overdue', () => {
    const yesterday = [due('6T08:00', { tourId: 'early' }), ...tour];
    expect(stillRunning(yesterday, local('2027-01-07T07:59'))).toEqual(tour);
    expect(stillRunning(yesterday, local('2027-01-07T08:00'))).toEqual([]);
  });
});
