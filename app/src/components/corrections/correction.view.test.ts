import { MINUTE, toInstant } from '@social-care-shift/core';
import { entry, local } from '../../testing/timeEntries';
import { correctionView, describeCorrection } from './correction.view';
import { entrySubject, unrecordedSubjects } from './subjects';

const at = (time: string) => toInstant(local(time));
const timeOfDay = (time: string) => (local(time) - local('00:00')) / MINUTE;
const [YESTERDAY, TODAY] = ['2027-01-05', '2027-01-06'];

test('the true end of a shift that ran overnight lies on the day it began, and only that is asked', () => {
  const forgotten = entrySubject(entry('shift', '2027-01-05T06:00:20', '05:55'), YESTERDAY);
  const view = correctionView(forgotten, { start: 6 * 60, end: 14 * 60 + 30 }, local('05:56'));
  expect(view.request).toEqual({
    kind: 'shift',
    targetId: forgotten.targetId,
    date: YESTERDAY,
    end: at('2027-01-05T14:30'),
  });
  expect(view.rows.map(({ detail }) => detail)).toEqual([undefined, 'recorded 6 Jan, 05:55']);
  expect(view.duration).toBe('From start to end: 8 h 30 min');
});

test('a break that a night shift lacks lies after midnight, under the shift’s day', () => {
  const night = entry('shift', '2027-01-05T22:00', '06:00');
  const [rest] = unrecordedSubjects(YESTERDAY, [night], local('07:00'));
  const { request } = correctionView(rest, { start: 180 }, local('07:00'));
  expect(request).toEqual({ kind: 'break', date: YESTERDAY, start: at('03:00'), end: at('03:30') });
});

test.each([
  [YESTERDAY, '6 Jan'],
  ['2026-10-25', '26 Oct'],
])('a night shift that was never recorded begins on %s', (date, nextDay) => {
  const [shift] = unrecordedSubjects(date, [], local('07:00'));
  const { request } = correctionView(shift, { start: 22 * 60, end: 6 * 60 }, local('07:00'));
  expect(describeCorrection({ ...request, askedAt: at('07:00') })).toBe(
    `Shift not recorded · 22:00 – ${nextDay}, 06:00`,
  );
});

test('a start after the recorded end, or an end in the future, is not possible', () => {
  const rest = entrySubject(entry('break', '09:00', '09:30'), '2027-01-06');
  const picks = [{ start: 10 * 60 }, { end: 13 * 60 }, { start: 10 * 60, end: 11 * 60 }];
  expect(picks.map((one) => correctionView(rest, one, local('12:00')).isPossible)).toEqual([
    false,
    false,
    true,
  ]);
});

test.each([
  ['the second shift', '16:00', '22:30', '19:45', '20:15'],
  ['a second shift that is missing too', '11:00', '12:00', '19:45', '20:15'],
  ['the time before a shift that is still open', '16:00', undefined, '15:30', '16:00'],
])('a break in %s lies on the day itself', (_, from, to, start, end) => {
  const shifts = [entry('shift', '06:00', '10:00'), entry('shift', from, to)];
  const [rest] = unrecordedSubjects(TODAY, shifts, local('23:00'));
  const picks = { start: timeOfDay(start), end: timeOfDay(end) };
  const { request } = correctionView(rest, picks, local('23:00'));
  expect(request).toEqual({ kind: 'break', date: TODAY, start: at(start), end: at(end) });
});

test.each([
  [entry('shift', '2027-01-05T06:00', '2027-01-05T10:00'), '19:00', '22:30'],
  [entry('shift', '2027-01-05T22:00', '07:00'), '06:00', '10:00'],
])('a missing second shift begins on the day itself (%#)', (worked, start, end) => {
  const [, shift] = unrecordedSubjects(YESTERDAY, [worked], local('23:00'));
  const picks = { start: timeOfDay(start), end: timeOfDay(end) };
  expect(correctionView(shift, picks, local('23:00')).request).toMatchObject({
    start: at(`${YESTERDAY}T${start}`),
    end: at(`${YESTERDAY}T${end}`),
  });
});
