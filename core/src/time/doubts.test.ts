import { hasOverlap, hasWrongDate, isForgotten, isOverlong, isTooShort } from '..';
import { instant, millis } from '../testing/carer';
import { period } from '../testing/period';

test.each([
  ['1970-01-01T08:00', undefined, true],
  ['2031-01-06T08:00', undefined, true],
  ['2026-01-06T08:00', '2027-01-06T08:00', true],
  ['2026-12-01T08:00', undefined, false],
  ['2026-08-01T08:10', '2026-08-01T08:00', false],
  ['2027-01-06T13:00', undefined, false],
])('recorded at %s, planned for %s, arriving at noon: wrong date is %s', (start, planned, is) => {
  expect(hasWrongDate([period(start)], millis('12:00'), planned && instant(planned))).toBe(is);
});

test('an overlap is a minute that is counted twice', () => {
  const visit = period('08:00', '08:30:40');
  expect(hasOverlap([visit, period('08:20', '08:40')])).toBe(true);
  expect(hasOverlap([visit], [period('07:00', '09:00')])).toBe(true);
  expect(hasOverlap([visit], [period('08:30:10', '09:00')])).toBe(false);
  expect(hasOverlap([visit], [period('07:00')])).toBe(false);
  expect(hasOverlap([visit], [period('10:00', '11:00'), period('10:30', '11:00')])).toBe(false);
});

test.each([
  ['08:01:10', 0, true],
  ['08:01:50', 0, false],
  ['08:25:10', 30, false],
  ['08:24:10', 30, true],
])('a visit from 08:00:50 to %s with %i timed minutes: too short is %s', (end, quantity, is) => {
  const record = {
    actualEnd: instant(end),
    timeEntries: [period('08:00:50', end)],
    services: [
      { unit: 'minutes', quantity },
      { unit: 'count', quantity: 50 },
    ],
  };
  expect(isTooShort(record as Parameters<typeof isTooShort>[0])).toBe(is);
});

test('an activity is forgotten after two hours, and overlong after three', () => {
  const travel = { kind: 'activity', ...period('08:00') } as const;
  const doubtsAt = (now: string) => [isForgotten, isOverlong].map((is) => is(travel, millis(now)));
  expect(['10:00', '10:01', '11:01'].map(doubtsAt)).toEqual([
    [false, false],
    [true, false],
    [true, true],
  ]);
});
