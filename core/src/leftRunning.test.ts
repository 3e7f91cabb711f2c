import { endWorkLeftRunning, startBreak, startShift, type Work } from './index';
import { Carer, instant, millis, start } from './testing/carer';

function merge(own: Carer, other: Carer) {
  const entries = Object.values(other.work.entries).map((entry) => ({
    ...entry,
    id: `other-${entry.kind}`,
  }));
  const incoming: Work = {
    records: other.work.records,
    entries: Object.fromEntries(entries.map((entry) => [entry.id, entry])),
  };
  const merged = {
    records: { ...own.work.records, ...incoming.records },
    entries: { ...own.work.entries, ...incoming.entries },
  };
  return endWorkLeftRunning(merged, incoming, millis('11:00'));
}

test('on a fresh phone, running work keeps running', () => {
  const work = merge(new Carer(), new Carer().at('06:00', startShift, start('A')));
  expect([work.entries['other-shift']!.end, work.records.A!.status]).toEqual([
    undefined,
    'in_progress',
  ]);
});

test('what the old phone left running ends where the new one began, flagged', () => {
  const old = new Carer().at('06:00', startShift).at('09:00', start('A'));
  const work = merge(new Carer().at('10:00', startShift).at('10:05', start('B')), old);
  expect(work.entries['other-shift']).toMatchObject({ end: instant('10:00'), clockAdjusted: true });
  expect(work.records.A).toMatchObject({
    status: 'paused',
    timeEntries: [{ end: instant('10:05') }],
  });
  expect(work.records.B!.status).toBe('in_progress');
});

test('a break ends with the shift that it was left running in', () => {
  const old = new Carer().at('06:00', startShift).at('09:00', startBreak);
  const work = merge(new Carer().at('10:00', startShift), old);
  expect(work.entries['other-break']!.end).toBe(instant('10:00'));
});

test('on the old phone too, what it left running gives way to what runs on the new one', () => {
  const old = new Carer().at('06:00', startShift, start('A'));
  const work = merge(old, new Carer().at('08:00', startShift).at('08:05', startBreak));
  expect(Object.values(work.entries).map(({ kind, end }) => [kind, end])).toEqual([
    ['shift', instant('08:00')],
    ['shift', undefined],
    ['break', undefined],
  ]);
  expect(work.records.A).toMatchObject({
    status: 'paused',
    timeEntries: [{ end: instant('08:05'), clockAdjusted: true }],
  });
});
