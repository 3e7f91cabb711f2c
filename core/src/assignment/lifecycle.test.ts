import {
  endAssignment,
  MINUTE,
  noteAssignment,
  pauseAssignment,
  removeService,
  setService,
  totalMinutes,
  undoStart,
  editTime,
} from '..';
import { Carer, instant, INSULIN, millis, sign, SIGNING, start, WASH } from '../testing/carer';

const wash = (id: string) => setService(id, WASH, 1);
const ended = () => new Carer().at('07:17', start('A'), wash('A')).at('07:48', endAssignment('A'));

test('a visit goes from planned through in progress and ended to signed', () => {
  const carer = new Carer().at('07:17', start('A'));
  expect(carer.record('A')).toMatchObject({ status: 'in_progress', actualStart: instant('07:17') });
  carer.at('07:48', wash('A'), endAssignment('A'));
  expect(carer.record('A')).toMatchObject({ status: 'ended', actualEnd: instant('07:48') });
  carer.at('07:49', sign('A'));
  expect(carer.record('A')).toMatchObject({
    status: 'signed',
    actualEnd: instant('07:48'),
    signature: { signerName: 'Gisela Muster', signedAt: instant('07:49') },
  });
});

test('signing again changes nothing, and is refused unless it is the same signing', () => {
  const carer = ended().at('07:49', sign('A'));
  const { work } = carer;
  expect(carer.tries(sign('A'))).toBeUndefined();
  expect(carer.tries(sign('A', { ...SIGNING, signerName: 'Her son' }))).toBe('read_only');
  expect(carer.work).toBe(work);
});

test('End closes its own visit, even if another should be running as well', () => {
  const carer = new Carer().at('07:17', start('B'), wash('B'));
  const A = new Carer().at('07:00', start('A')).record('A');
  carer.work = { ...carer.work, records: { A, ...carer.work.records } };
  expect(carer.at('07:48', endAssignment('B')).record('B').actualEnd).toBe(instant('07:48'));
});

test('End without a service is refused, and the visit keeps running', () => {
  const carer = new Carer().at('07:17', start('A')).at('07:30');
  expect(carer.tries(endAssignment('A'))).toBe('no_service');
  expect(carer.record('A').status).toBe('in_progress');
});

test('A for 10 minutes, B for 15 and A for 5 more makes A 15 minutes, with no overlap', () => {
  const carer = new Carer()
    .at('08:00', start('A'), wash('A'))
    .at('08:10', start('B'), wash('B'))
    .at('08:25', endAssignment('B'), start('A'))
    .at('08:30', endAssignment('A'));
  const spans = (id: string) => carer.record(id).timeEntries.map(({ start, end }) => [start, end]);
  expect(totalMinutes(carer.record('A').timeEntries, carer.now)).toBe(15);
  expect(spans('A')).toEqual([['08:00', '08:10'].map(instant), ['08:25', '08:30'].map(instant)]);
  expect(spans('B')).toEqual([['08:10', '08:25'].map(instant)]);
});

test('ending a paused visit ends it at the moment of the pause', () => {
  const carer = new Carer()
    .at('08:00', start('A'), wash('A'))
    .at('08:10', pauseAssignment('A'))
    .at('11:00', endAssignment('A'));
  expect(carer.record('A').actualEnd).toBe(instant('08:10'));
});

test('a start can be undone until signing', () => {
  const carer = new Carer().at('08:00', start('A'), undoStart('A'));
  expect(carer.record('A')).toEqual({ status: 'planned', timeEntries: [], services: [] });
  carer.at('08:05', start('A'), wash('A')).at('08:06', endAssignment('A'), undoStart('A'));
  expect(carer.record('A')).toEqual({ status: 'planned', timeEntries: [], services: [] });
});

test('the hundredth stretch is the last, and the visit can still be ended', () => {
  const carer = new Carer().at('08:00', start('A'), wash('A'));
  for (let stretch = 2; stretch <= 100; stretch++) {
    carer.now += MINUTE;
    carer.tries(pauseAssignment('A'));
    carer.tries(start('A'));
  }
  carer.at('10:00', pauseAssignment('A'));
  expect(carer.tries(start('A'))).toBe('too_many_pauses');
  expect(carer.at('10:01', endAssignment('A')).record('A').timeEntries).toHaveLength(100);
});

test('Confirm tapped three times makes one signature', () => {
  const carer = ended().at('07:49', sign('A'));
  const signed = carer.work;
  expect(carer.at('07:49', sign('A'), sign('A')).work).toBe(signed);
});

test.each([
  ['a service', setService('A', INSULIN, 1)],
  ['a removal', removeService('A', WASH.code)],
  ['a note', noteAssignment('A', 'Late')],
  ['an edit', editTime({ entity: 'assignment', entityId: 'A', edge: 'end' }, millis('07:50'))],
  ['a start', start('A')],
  ['an undo', undoStart('A')],
])('after signing, %s is refused', (_, rule) => {
  expect(ended().at('07:49', sign('A')).tries(rule)).toBe('read_only');
});

test('a signature needs an ended visit, a name and strokes', () => {
  expect(new Carer().at('07:00', start('A')).tries(sign('A'))).toBe('not_ended');
  expect(ended().tries(sign('A', { ...SIGNING, signerName: '  ' }))).toBe('missing_signer');
  expect(ended().tries(sign('A', { ...SIGNING, strokesSvg: undefined }))).toBe('missing_strokes');
});

test.each(['refused', 'unable'] as const)(
  '%s completes a visit without name or strokes',
  (status) => {
    const record = ended()
      .at('07:49', sign('A', { ...SIGNING, status, signerName: '' }))
      .record('A');
    expect(record).toMatchObject({
      status: 'signed',
      signature: { status, strokesSvg: undefined },
    });
  },
);

test('a note is trimmed, can be removed, and has a limit', () => {
  const carer = ended().at('07:49', noteAssignment('A', ' Arrived at 06:50 '));
  expect(carer.record('A').note).toBe('Arrived at 06:50');
  expect(carer.tries(noteAssignment('A', 'x'.repeat(4001)))).toBe('text_too_long');
  expect(carer.at('07:50', noteAssignment('A', ' ')).record('A').note).toBeUndefined();
});

test('an assignment may be called "constructor"', () => {
  expect(new Carer().at('08:00', start('constructor')).record('constructor').status).toBe(
    'in_progress',
  );
});

test('an undone start leaves nothing behind, not even its note', () => {
  const carer = new Carer()
    .at('07:00', start('a'), noteAssignment('a', 'Key is missing'))
    .at('07:01', undoStart('a'));
  expect(carer.record('a')).toEqual({ status: 'planned', timeEntries: [], services: [] });
});

test('an ended visit can be resumed, and the time in between is not counted', () => {
  const carer = ended().at('07:55', start('A'));
  expect(carer.record('A')).toMatchObject({ status: 'in_progress', actualEnd: undefined });
  carer.at('08:00', endAssignment('A'));
  expect(carer.record('A').actualEnd).toBe(instant('08:00'));
  expect(totalMinutes(carer.record('A').timeEntries, carer.now)).toBe(36);
});

test.each([
  ['at once', '07:55', []],
  ['within a minute', '07:55:59', []],
  ['after a pause', '07:55:10', [pauseAssignment('A')]],
])('a slip on Resume that is ended %s leaves the record as it was', (_, time, rules) => {
  const carer = ended().at('07:55', start('A'));
  expect(carer.at(time, ...rules, endAssignment('A')).record('A')).toEqual(ended().record('A'));
});

test.each([
  ['it took a minute', '07:56', []],
  ['a service was ticked in it', '07:55:10', [setService('A', INSULIN, 1)]],
  ['the clock was set back in it', '07:00', []],
])('a resumed stretch stays if %s', (_, time, rules) => {
  const carer = ended().at('07:55', start('A'));
  expect(carer.at(time, ...rules, endAssignment('A')).record('A').timeEntries).toHaveLength(2);
});
