import {
  canEndNow,
  endAssignment,
  endAssignmentNow,
  endShift,
  hasWorkedOnInPause,
  pauseAssignment,
  setService,
  startActivity,
  startBreak,
  startShift,
  stopActivity,
  totalMinutes,
} from '..';
import { Carer, instant, INSULIN, start, WASH } from '../testing/carer';

const wash = setService('A', WASH, 1);
const paused = () => new Carer().at('08:00', start('A')).at('08:10', pauseAssignment('A'));

test('a tick 25 minutes into the pause raises the question, and one right after it does not', () => {
  expect(hasWorkedOnInPause(paused().at('08:35', wash).record('A'))).toBe(true);
  expect(hasWorkedOnInPause(paused().at('08:11', wash).record('A'))).toBe(false);
});

test.each([
  ['nothing else was recorded', paused(), 36],
  [
    'an activity took ten minutes',
    paused().at('08:10', startActivity('other')).at('08:20', stopActivity),
    26,
  ],
  ['an activity still runs', paused().at('08:10', startActivity('other')), 10],
])('ending now counts the free time since the pause when %s', (_, carer, minutes) => {
  const record = carer.at('08:35', wash).at('08:36:30', endAssignmentNow('A')).record('A');
  expect(record).toMatchObject({ status: 'ended', actualEnd: instant('08:36:30') });
  expect(totalMinutes(record.timeEntries, carer.now)).toBe(minutes);
  const entries = [...record.timeEntries, ...carer.entries('activity')];
  expect(entries.filter(({ end, clockAdjusted }) => !end || clockAdjusted)).toEqual([]);
});

test.each([
  ['another visit', [start('B')]],
  ['a break', [startShift, startBreak]],
])('while %s runs, it goes on, and the paused visit ends at its pause', (_, rules) => {
  const carer = paused().at('08:20', ...rules);
  const others = () => [carer.work.entries, carer.record('B')];
  const before = others();
  carer.at('08:25', wash, endAssignmentNow('A'));
  expect(others()).toEqual(before);
  expect(carer.record('A').actualEnd).toBe(instant('08:10'));
});

const onShift = () => new Carer().at('07:00', startShift).at('08:00', start('A'));

test.each([
  ['across the end of a shift', onShift().at('08:10', endShift), '08:30'],
  ['where that makes it overlong', paused(), '10:01'],
  ['in a shift of a later day', paused().at('2027-01-08T06:00', startShift), '2027-01-08T06:10'],
])('a paused visit does not end now %s', (_, carer, time) => {
  carer.at(time, wash);
  expect(canEndNow(carer.work, 'A', carer.now)).toBe(false);
  expect(carer.at(time, endAssignmentNow('A')).record('A').actualEnd).toBe(instant('08:10'));
});

test('hours of other work in the pause do not make the visit overlong', () => {
  const carer = paused().at('08:10', startActivity('other')).at('11:00', stopActivity);
  const { timeEntries } = carer.at('11:20', wash, endAssignmentNow('A')).record('A');
  expect(totalMinutes(timeEntries, carer.now)).toBe(30);
});

test('ending at the pause dates later ticks at the end, and leaves earlier ones', () => {
  const carer = onShift().at('08:05', wash).at('08:10', pauseAssignment('A'));
  carer.at('2027-02-01T06:00', setService('A', INSULIN, 1), endAssignment('A'));
  const times = carer.record('A').services.map(({ performedAt }) => performedAt);
  expect(times).toEqual([instant('08:05'), instant('08:10')]);
});
