import { workStatus, type TimeEntry } from '@social-care-shift/core';
import { entry, local, workOf } from '../../testing/timeEntries';
import { dayLine, shiftSummaryView, statusLine } from './workTime.view';

function card(now: string, ...entries: TimeEntry[]) {
  const work = workOf(...entries);
  const { detail, figure } = statusLine(work, '2027-01-06');
  return [workStatus(work), detail, figure?.(local(now))];
}

const summary = (shift: TimeEntry, ...others: TimeEntry[]) =>
  shiftSummaryView(shift, [shift, ...others], local('23:00'));

test('the card follows a day from before the shift to after it', () => {
  const rest = entry('break', '09:00', '09:20');
  expect(card('05:00')).toEqual(['off', 'No shift yet today', undefined]);
  expect(card('07:26', entry('shift', '06:02'))).toEqual(['working', 'since 06:02', '1 h 24 min']);
  expect(card('09:05', entry('shift', '06:02'), entry('break', '09:00'))).toEqual([
    'on_break',
    'since 09:00',
    '05:00',
  ]);
  expect(card('15:00', entry('shift', '06:00', '12:00'), rest)).toEqual([
    'off',
    'Shift ended at 12:00',
    '5 h 40 min',
  ]);
});

test('after midnight the card says on which day the shift began', () => {
  expect(card('01:00', entry('shift', '2027-01-05T22:00'))).toEqual([
    'working',
    'since 5 Jan, 22:00',
    '3 h 0 min',
  ]);
});

test('in the second shift of a split day the card counts both', () => {
  expect(card('17:00', entry('shift', '06:00', '10:00'), entry('shift', '16:00'))).toEqual([
    'working',
    'since 16:00',
    '5 h 0 min',
  ]);
});

test('a night shift’s hours stand under the day on which it began', () => {
  const night = [entry('shift', '2027-01-05T22:00', '06:00'), entry('break', '03:00', '03:30')];
  expect(card('07:00', ...night)).toEqual(['off', 'Shift ended at 06:00', undefined]);
  const { detail, figure } = dayLine(night, '2027-01-05');
  expect([detail, figure!(local('07:00'))]).toEqual(['22:00 – 06:00', '7 h 30 min']);
});

test('the summary takes the breaks off, and warns only of too little rest', () => {
  const shift = entry('shift', '08:00', '14:30');
  const breaks = [entry('break', '10:00', '10:20'), entry('break', '12:00', '12:15')];
  expect(summary(shift, ...breaks)).toEqual({
    period: '08:00 – 14:30',
    worked: '5 h 55 min',
    breaks: '35 min',
    warnings: [],
  });
  expect(summary(shift, entry('break', '10:00', '10:10')).warnings).toEqual(['under_30_minutes']);
});

test('the summary of a split day also gives the whole day, without the gap', () => {
  expect(summary(entry('shift', '16:00', '20:00'), entry('shift', '06:00', '10:00'))).toMatchObject(
    {
      worked: '4 h 0 min',
      workedThatDay: '8 h 0 min',
    },
  );
});
