import {
  endAssignmentNow,
  hasWorkedOnInPause,
  pauseAssignment,
  setService,
  startActivity,
  startBreak,
  startShift,
  stopActivity,
  totalMinutes,
} from '..';
import { Carer, instant, start, WASH } from '../testing/carer';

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
