import { minutesOf, minutesWithin, totalMinutes } from '..';
import { millis } from '../testing/carer';
import { period } from '../testing/period';

test.each([
  ['18:00:50', '18:30:10', 30],
  ['18:00:10', '18:30:50', 30],
  ['18:00:10', '18:00:50', 0],
  ['2027-10-31T02:50:30+02:00', '2027-10-31T02:10:10+01:00', 20],
])('%s to %s is %i minutes', (start, end, minutes) => {
  expect(minutesOf(period(start, end), 0)).toBe(minutes);
});

test('an open period lasts until now, and no time at all if the clock was set back', () => {
  const open = period('08:00:50');
  expect(['08:10:05', '07:00'].map((now) => minutesOf(open, millis(now)))).toEqual([10, 0]);
});

test('parts add up to their whole', () => {
  const parts = [period('08:00:50', '08:10:20'), period('08:10:20', '08:30:10')];
  expect(totalMinutes(parts, 0)).toBe(30);
  expect(minutesWithin(parts, [period('08:05:59', '09:00')], 0)).toBe(25);
});
