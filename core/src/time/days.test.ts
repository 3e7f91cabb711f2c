import { billingDayOf, workDayOf } from '..';
import { instant } from '../testing/carer';
import { dayInBerlin, period } from '../testing/period';

const NIGHT = period('22:00', '2027-01-07T06:00');

test.each([
  ['inside a night shift', '2027-01-07T03:00', [NIGHT], '2027-01-06'],
  ['inside a shift that is still open', '2027-01-07T03:00', [period('22:00')], '2027-01-06'],
  ['as the night shift ends', '2027-01-07T06:00', [NIGHT], '2027-01-07'],
  ['just after midnight with no shift', '2027-01-07T00:30', [], '2027-01-07'],
  [
    'inside a new shift, while an old one was left open',
    '2027-01-08T09:00',
    [period('2027-01-08T08:00'), period('22:00')],
    '2027-01-08',
  ],
])('the work day of what starts %s', (_, start, shifts, day) => {
  expect(workDayOf(period(start), shifts, dayInBerlin)).toBe(day);
});

test('a visit is billed under the day on which it really started', () => {
  const actualStart = instant('2027-01-07T00:30');
  expect(billingDayOf({ actualStart }, dayInBerlin)).toBe('2027-01-07');
  expect(billingDayOf({}, dayInBerlin)).toBeUndefined();
});
