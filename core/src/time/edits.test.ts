import {
  breakWarnings,
  editRange,
  endAssignment,
  endBreak,
  endShift,
  pauseAssignment,
  setService,
  startActivity,
  startBreak,
  startShift,
  workTotals,
  type EditTarget,
} from '..';
import { Carer, instant, millis, pick, start, WASH } from '../testing/carer';

const shift = (from: string, to: string) => new Carer().at(from, startShift).at(to, endShift);
const rangeOf = (carer: Carer, target: EditTarget) => {
  const { earliest, latest } = editRange(carer.work, target, carer.now)!;
  return { earliest, latest };
};
const bound = (time: string, reason: string) => ({ at: millis(time), reason });
const edge = (which: 'start' | 'end'): EditTarget => ({
  entity: 'assignment',
  entityId: 'A',
  edge: which,
});
const visit = [start('A'), setService('A', WASH, 1)];

test('an edit is flagged and keeps the captured time', () => {
  const carer = shift('08:00', '12:00');
  carer.at('12:30', pick(carer.edge('shift', 'start'), '07:50'));
  expect(carer.entries('shift')[0]).toMatchObject({
    start: instant('07:50'),
    capturedStart: instant('08:00'),
    edited: true,
  });
});

test('+10 minutes and +10 again is refused, and the range says what is allowed', () => {
  const carer = shift('08:00', '12:00');
  const end = carer.edge('shift', 'end');
  carer.at('12:30', pick(end, '12:10'));
  expect(carer.tries(pick(end, '12:20'))).toBe('edit_out_of_range');
  expect(rangeOf(carer, end)).toEqual({
    earliest: bound('11:45', 'tolerance'),
    latest: bound('12:15', 'tolerance'),
  });
});

test('the fifteenth minute is allowed whatever the captured seconds were', () => {
  const carer = shift('08:00:40', '12:00');
  carer.at('12:30', pick(carer.edge('shift', 'start'), '07:45'));
  expect(carer.entries('shift')[0]!.start).toBe(instant('07:45:40'));
  expect(carer.tries(pick(carer.edge('shift', 'start'), '07:44'))).toBe('edit_out_of_range');
});

test('picking the captured minute again restores the entry', () => {
  const carer = shift('08:00:40', '12:00');
  const [original] = carer.entries('shift');
  const start = carer.edge('shift', 'start');
  expect(carer.at('12:30', pick(start, '07:50'), pick(start, '08:00')).entries('shift')).toEqual([
    original,
  ]);
});

test('an end at 00:05 edited to 23:55 is ten minutes earlier, on the day before', () => {
  const carer = shift('20:00', '2027-01-07T00:05');
  carer.tries(pick(carer.edge('shift', 'end'), '23:55'));
  expect(carer.entries('shift')[0]!.end).toBe(instant('23:55'));
});

test.each([
  ['02:30+02:00', '02:40', '02:40+02:00'],
  ['02:30+01:00', '02:40', '02:40+01:00'],
  ['02:05+01:00', '02:55', '02:55+02:00'],
  ['02:55+02:00', '02:05', '02:05+01:00'],
])('in the repeated autumn hour, an end at %s edited to %s means %s', (end, picked, meant) => {
  const carer = shift('2027-10-31T02:10+02:00', `2027-10-31T${end}`);
  carer.at('2027-10-31T04:00', pick(carer.edge('shift', 'end'), picked));
  expect(carer.entries('shift')[0]).toMatchObject({
    start: instant('2027-10-31T02:10+02:00'),
    end: instant(`2027-10-31T${meant}`),
  });
});

test('breaks stay inside their shift and apart from each other', () => {
  const carer = new Carer().at('08:00', startShift).at('08:05', startBreak).at('08:30', endBreak);
  carer.at('08:40', startBreak).at('08:50', endBreak).at('08:55', endShift);
  expect(rangeOf(carer, carer.edge('break', 'start')).earliest).toEqual(bound('08:00', 'shift'));
  expect(rangeOf(carer, carer.edge('break', 'end')).latest).toEqual(bound('08:40', 'overlap'));
  expect(rangeOf(carer, carer.edge('break', 'end', 1))).toEqual({
    earliest: bound('08:40:01', 'order'),
    latest: bound('08:55', 'shift'),
  });
  expect(rangeOf(carer, carer.edge('shift', 'start')).latest).toEqual(bound('08:05', 'break'));
  expect(rangeOf(carer, carer.edge('shift', 'end')).earliest).toEqual(bound('08:50', 'break'));
});

test('a running entry has no end to edit, and its start cannot move into the future', () => {
  const carer = new Carer().at('08:00', startShift).at('08:04');
  expect(carer.tries(pick(carer.edge('shift', 'end'), '08:04'))).toBe('no_such_time');
  expect(rangeOf(carer, carer.edge('shift', 'start')).latest).toEqual(bound('08:04', 'future'));
});

test("an assignment's edits move its first and last stretch, and not into another visit", () => {
  const carer = new Carer().at('07:30', start('B')).at('07:55', pauseAssignment('B'));
  carer.at('08:00', start('A'), setService('A', WASH, 1)).at('08:10', pauseAssignment('A'));
  carer.at('08:20', start('A')).at('08:30', endAssignment('A'));
  expect(carer.tries(pick(edge('start'), '07:54'))).toBe('edit_out_of_range');
  carer.at('08:45', pick(edge('start'), '07:55'), pick(edge('end'), '08:35'));
  expect(carer.record('A')).toMatchObject({
    actualStart: instant('07:55'),
    actualEnd: instant('08:35'),
    timeEntries: [
      { end: instant('08:10'), edited: true },
      { start: instant('08:20'), edited: true },
    ],
  });
});

test('an end cannot move into the future, where it would push the next visit', () => {
  const carer = new Carer()
    .at('08:10', ...visit)
    .at('08:40', endAssignment('A'))
    .at('08:42');
  expect(carer.tries(pick(edge('end'), '08:55'))).toBe('edit_out_of_range');
  expect(rangeOf(carer, edge('end')).latest).toEqual(bound('08:42', 'future'));
});

test('a visit cannot move into a break, nor a break into a visit', () => {
  const carer = new Carer()
    .at('07:00', startShift)
    .at('08:00', startBreak)
    .at('08:30', ...visit);
  carer.at('09:00', endAssignment('A')).at('09:05', startBreak).at('10:00');
  expect(carer.tries(pick(edge('start'), '08:15'))).toBe('edit_out_of_range');
  expect([
    rangeOf(carer, edge('start')).earliest,
    rangeOf(carer, edge('end')).latest,
    rangeOf(carer, carer.edge('break', 'end')).latest,
    rangeOf(carer, carer.edge('break', 'start', 1)).earliest,
  ]).toEqual([
    bound('08:30', 'overlap_break'),
    bound('09:05', 'overlap_break'),
    bound('08:30', 'overlap_assignment'),
    bound('09:00', 'overlap_assignment'),
  ]);
});

test('the travel on either side gives way to a visit, but is never swallowed', () => {
  const carer = new Carer().at('07:50', startActivity('travel')).at('08:00', ...visit);
  carer.at('08:30', endAssignment('A'), startActivity('travel')).at('08:50');
  expect(rangeOf(carer, edge('start')).earliest).toEqual(bound('07:50:01', 'overlap_activity'));
  carer.at('08:50', pick(edge('start'), '07:55'), pick(edge('end'), '08:35'));
  expect(carer.entries('activity')).toMatchObject([
    { end: instant('07:55'), capturedEnd: instant('08:00'), edited: true },
    { start: instant('08:35'), capturedStart: instant('08:30'), edited: true },
  ]);
});

test('travel that gave way follows the visit back, as far as its captured time', () => {
  const carer = new Carer().at('08:00', startActivity('travel')).at('08:20:30', ...visit);
  carer.at('08:50:30', endAssignment('A'), startActivity('travel'));
  const captured = carer.entries('activity');
  const travelAround = (from: string, to: string) =>
    carer.at('09:10', pick(edge('start'), from), pick(edge('end'), to)).entries('activity');

  travelAround('08:06', '09:00');
  expect(travelAround('08:10', '08:55')).toMatchObject([
    { end: instant('08:10'), edited: true },
    { start: instant('08:55'), edited: true },
  ]);
  expect(travelAround('08:20', '08:50')).toEqual(captured);
  travelAround('08:06', '09:00');
  expect(travelAround('08:25', '08:45')).toEqual(captured);
});

test('travel that the carer has shortened by itself does not follow the visit', () => {
  const carer = new Carer().at('08:00', startActivity('travel')).at('08:20', ...visit);
  carer.at('08:30', pick(carer.edge('activity', 'end'), '08:15'), pick(edge('start'), '08:25'));
  expect(carer.entries('activity')).toMatchObject([{ end: instant('08:15') }]);
});

test('a break edited to 12:00 – 12:30 is 30 minutes, and enough', () => {
  const carer = new Carer().at('08:00', startShift).at('12:00:40', startBreak);
  carer.at('12:25', endBreak).at('15:00', endShift, pick(carer.edge('break', 'end'), '12:30'));
  const totals = workTotals(carer.entries('shift'), carer.entries('break'), carer.now);
  expect([totals.breakMinutes, breakWarnings(totals)]).toEqual([30, []]);
});
