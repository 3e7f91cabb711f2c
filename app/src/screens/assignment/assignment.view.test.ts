import {
  BLANK_RECORD,
  type AssignmentRecord,
  type Signature,
  type TimeEntry,
} from '@social-care-shift/core';
import {
  describeDuration,
  describePauses,
  describePlan,
  describeSignature,
  offersTravel,
  timeLines,
  undoQuestion,
} from './assignment.view';

const DAY = '2027-01-06';
const at = (clock: string, day = DAY) => new Date(`${day}T${clock}`).toISOString();
const stretch = (start: string, end?: string, rest?: Partial<TimeEntry>) =>
  ({ kind: 'assignment', start: at(start), end: end && at(end), ...rest }) as TimeEntry;

const ENDED: AssignmentRecord = {
  status: 'ended',
  actualStart: at('07:17'),
  actualEnd: at('07:48'),
  timeEntries: [
    stretch('07:17', '07:27', { edited: true, capturedStart: at('07:20') }),
    stretch('07:43', '07:48'),
  ],
  services: [],
};
const SIGNATURE = {
  status: 'signed',
  signerName: 'Eva Muster',
  signerRole: 'representative',
  signedAt: at('07:49'),
} as Signature;

test('the plan names its day unless that is today', () => {
  const plan = { date: DAY, plannedStart: at('07:20'), plannedEnd: at('07:50') };
  expect(describePlan(plan, DAY)).toBe('Planned 07:20 – 07:50');
  expect(describePlan(plan, '2027-01-07')).toBe('Planned 6 Jan, 07:20 – 07:50');
});

test('only the edited time is marked', () => {
  expect(timeLines(ENDED, DAY)).toEqual([
    { edge: 'start', time: '07:17', edited: true },
    { edge: 'end', time: '07:48', edited: false },
  ]);
});

test('an end after midnight names its day', () => {
  const [, end] = timeLines({ ...ENDED, actualEnd: at('00:05', '2027-01-07') }, DAY);
  expect(end?.time).toBe('7 Jan, 00:05');
});

test('the duration leaves out pauses, and waits for the end', () => {
  expect(describeDuration(ENDED)).toBe('15 min');
  expect(describeDuration({ ...ENDED, actualEnd: undefined })).toBeUndefined();
});

test('a pause is listed once it takes a minute off the duration', () => {
  const timeEntries = [
    { start: at('08:10'), end: at('08:20') },
    { start: at('08:50'), end: at('09:00:10') },
    { start: at('09:00:40') },
  ];
  expect(describePauses({ ...ENDED, timeEntries })).toEqual(['08:20 – 08:50']);
});

test('a start can be undone until signing, and the question names client and services', () => {
  const ask = (record: AssignmentRecord) => undoQuestion({ clientName: 'Eva Muster', record });
  expect(ask(BLANK_RECORD)).toBeUndefined();
  expect(ask({ ...ENDED, status: 'signed' })).toBeUndefined();
  expect(ask({ ...ENDED, services: [{}, {}] } as AssignmentRecord)).toMatchObject({
    title: 'Undo the start for Eva Muster?',
    message: 'The 2 recorded services, the time and the note are removed.',
  });
});

test('a signature names its signer, and a refusal only its reason', () => {
  expect(describeSignature(SIGNATURE, DAY)).toEqual({
    title: 'Signed',
    detail: 'Eva Muster · Representative · 07:49',
  });
  expect(describeSignature({ ...SIGNATURE, status: 'refused' }, DAY)).toEqual({
    title: 'Signature refused',
    detail: '07:49',
  });
});

test.each([
  ['nothing since', stretch('07:00', '07:10', { kind: 'activity' }), true],
  ['an open shift', stretch('06:00', undefined, { kind: 'shift' }), true],
  ['a running break', stretch('07:48', undefined, { kind: 'break' }), false],
  ['a later activity', stretch('07:50', '08:00', { kind: 'activity' }), false],
])('after a signature and %s, the offer of travel is as expected', (_, entry, offered) => {
  const record = { ...ENDED, signature: SIGNATURE };
  expect(offersTravel(record, { records: { a: record }, entries: { entry } })).toBe(offered);
});
