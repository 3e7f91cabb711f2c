import {
  breakWarnings,
  endAssignment,
  endBreak,
  endShift,
  isForgotten,
  setService,
  startActivity,
  startBreak,
  startShift,
  stopActivity,
  workStatus,
  workTotals,
} from '..';
import { Carer, instant, millis, sign, start, WASH } from '../testing/carer';

const totals = (carer: Carer) =>
  workTotals(carer.entries('shift'), carer.entries('break'), carer.now);

function shift(from: string, to: string, ...breaks: [string, string][]) {
  const carer = new Carer().at(from, startShift);
  for (const [start, end] of breaks) carer.at(start, startBreak).at(end, endBreak);
  return carer.at(to, endShift);
}

describe('worked time', () => {
  test('is the shift less its breaks, at whatever seconds they were tapped', () => {
    const day = totals(
      shift('08:00:50', '14:30:05', ['10:00:10', '10:20:30'], ['12:00:05', '12:15:40']),
    );
    expect(day).toMatchObject({ shiftMinutes: 390, breakMinutes: 35, workedMinutes: 355 });
    expect(breakWarnings(day)).toEqual([]);
  });

  test.each([
    ['an ordinary night', '2027-01-06T22:00', '2027-01-07T06:00', 8],
    ['the night the clocks go back', '2027-10-30T22:00', '2027-10-31T06:00', 9],
    ['the night the clocks go forward', '2027-03-27T22:00', '2027-03-28T06:00', 7],
  ])('from 22:00 to 06:00 on %s', (_, from, to, hours) => {
    expect(totals(shift(from, to)).workedMinutes).toBe(hours * 60);
  });

  test('does not count the gap between two shifts as a break', () => {
    const carer = shift('06:00', '10:00').at('16:00', startShift).at('20:00', endShift);
    expect(totals(carer)).toMatchObject({ shiftMinutes: 480, breakMinutes: 0, workedMinutes: 480 });
  });
});

test.each<[string, [string, string][], string[]]>([
  ['14:00', [['10:00', '10:29']], ['under_30_minutes']],
  ['14:00', [['10:00', '10:30']], []],
  ['13:59', [], []],
  ['17:30', [['12:00', '12:30']], []],
  ['17:31', [['12:00', '12:30']], ['under_45_minutes']],
  ['18:00', [['12:00', '12:45']], []],
])('a shift from 08:00 to %s with breaks %j warns of %j', (end, breaks, warnings) => {
  expect(breakWarnings(totals(shift('08:00', end, ...breaks)))).toEqual(warnings);
});

test('a shift counts as forgotten after 12 hours', () => {
  const [open] = new Carer().at('06:00', startShift).entries('shift');
  expect(['18:00', '18:01'].map((now) => isForgotten(open!, millis(now)))).toEqual([false, true]);
});

describe('a break', () => {
  test('needs an open shift', () => {
    expect(new Carer().tries(startBreak)).toBe('no_open_shift');
  });

  test('pauses the running assignment, which does not resume by itself', () => {
    const carer = new Carer().at('08:00', startShift, start('A')).at('08:10', startBreak);
    expect(workStatus(carer.work)).toBe('on_break');
    carer.at('08:30', endBreak);
    expect([workStatus(carer.work), carer.record('A').status]).toEqual(['working', 'paused']);
  });

  test('closes the running activity and offers it again as a new entry', () => {
    const carer = new Carer()
      .at('08:00', startShift, startActivity('travel'))
      .at('08:10', startBreak);
    expect(carer.at('08:30', endBreak).work.pausedActivity).toBe('travel');
    carer.at('08:31', startActivity('travel')).at('08:40', stopActivity);
    expect(carer.entries('activity').map(({ end }) => end)).toEqual(
      ['08:10', '08:40'].map(instant),
    );
    expect(carer.work.pausedActivity).toBeUndefined();
  });

  test('tapped three times is one break', () => {
    const carer = new Carer()
      .at('08:00', startShift)
      .at('09:00', startBreak, startBreak, startBreak);
    expect(carer.entries('break')).toHaveLength(1);
  });

  test('ends when an assignment starts', () => {
    const carer = new Carer().at('08:00', startShift, startBreak).at('08:20', start('A'));
    expect(carer.entries('break')[0]!.end).toBe(instant('08:20'));
  });
});

test('an activity needs no shift, pauses the assignment, and stops when it resumes', () => {
  const carer = new Carer().at('08:00', start('A')).at('08:10', startActivity('other'));
  expect(carer.record('A').status).toBe('paused');
  carer.at('08:15', start('A'));
  expect(carer.entries('activity')[0]!.end).toBe(instant('08:15'));
});

test('End shift pauses the assignment or closes the break that is running', () => {
  const visiting = new Carer().at('08:00', startShift, start('A')).at('09:00', endShift);
  expect(visiting.record('A').status).toBe('paused');
  const resting = new Carer().at('08:00', startShift).at('08:30', startBreak).at('09:00', endShift);
  expect(resting.entries('break')[0]).toMatchObject({ end: instant('09:00') });
  expect(resting.entries('break')[0]!.clockAdjusted).toBeUndefined();
});

test('a night break whose shift is not on this phone is not taken for a wrong clock’s', () => {
  const carer = shift('2027-01-05T22:00', '06:00', ['03:00', '03:30']);
  const [rest] = carer.entries('break');
  carer.work = { records: {}, entries: { [rest!.id]: rest! } };
  carer.at('20:00', startShift).at('21:00', startBreak).at('21:30', endBreak).at('23:00', endShift);
  expect(carer.entries('break')[0]).toBe(rest);
});

describe('with a wrong clock', () => {
  test('a visit during which it was set back an hour ends a second after its start, flagged', () => {
    const carer = new Carer().at('08:00', start('A'), setService('A', WASH, 1));
    carer.at('07:20', endAssignment('A'), sign('A'));
    expect(carer.record('A')).toMatchObject({
      status: 'signed',
      actualEnd: instant('08:00:01'),
      timeEntries: [{ clockAdjusted: true }],
    });
  });

  test('a start inside an earlier entry of its kind moves behind it', () => {
    const carer = shift('08:00', '09:00').at('08:40', startShift);
    expect(carer.entries('shift')[1]).toMatchObject({
      start: instant('09:00'),
      clockAdjusted: true,
    });
  });

  test.each([
    ['wholly', '2027-01-13T08:00'],
    ['at its end', '07:00'],
  ])('an entry stamped next week %s does not move later ones', (_, start) => {
    const carer = shift(start, '2027-01-13T09:00').at('10:00', startShift).at('11:00', endShift);
    expect(carer.entries('shift')[1]).toMatchObject({
      start: instant('10:00'),
      end: instant('11:00'),
    });
  });
});
