import { endAssignment, findFaults, isStrokesSvg, setService, toStrokesSvg } from '.';
import { Carer, instant, sha256, sign, start, WASH } from './testing/carer';

const signed = new Carer()
  .at('07:17', start('A'), setService('A', WASH, 1))
  .at('07:48', endAssignment('A'), sign('A'))
  .record('A');

function faultsAfter(change) {
  const payload = { ...structuredClone(signed), deviceId: 'd', revision: 1 };
  change(payload);
  const snapshot = {
    id: 'i',
    entity: 'assignment' as const,
    entityId: 'A',
    createdAt: '',
    payload,
  };
  return findFaults(snapshot, { employeeId: 'e-1', sha256 }).map(({ code }) => code);
}

test.each([
  [[], () => undefined],
  [['hash_mismatch'], (p) => (p.services[0].quantity = 2)],
  [['no_service', 'hash_mismatch'], (p) => (p.services = [])],
  [
    ['end_not_after_start', 'times_mismatch'],
    (p) => (p.timeEntries[0].end = p.timeEntries[0].start),
  ],
  [['edit_out_of_range'], (p) => (p.timeEntries[0].capturedEnd = instant('07:32:59'))],
  [['missing_time', 'times_mismatch'], (p) => delete p.timeEntries[0].end],
  [['times_mismatch', 'times_mismatch'], (p) => (p.timeEntries = [])],
  [['times_mismatch'], (p) => (p.timeEntries[0].start = instant('06:17'))],
  [['times_mismatch'], (p) => (p.timeEntries[0].end = instant('07:30'))],
  [['mismatched_id'], (p) => (p.timeEntries[0].employeeId = 'e-2')],
  [['wrong_kind'], (p) => (p.timeEntries[0].kind = 'shift')],
  [['repeated_id'], (p) => p.timeEntries.push(p.timeEntries[0])],
  [['signature_mismatch'], (p) => delete p.signature],
  [['missing_signer'], (p) => (p.signature.signerName = ' ')],
  [['missing_strokes'], (p) => delete p.signature.strokesSvg],
  [['unexpected_strokes'], (p) => (p.signature.status = 'refused')],
  [['invalid_strokes'], (p) => (p.signature.strokesSvg += '<script/>')],
])('a signed visit is found to have %j', (codes, change) => {
  expect(faultsAfter(change)).toEqual(codes);
});

test.each([
  ['M1 2L3,4q-1.5 2 3 4', true],
  ['', false],
  ['M1 2C3 4 5 6 7 8', false],
  ['M1 2" onload="alert(1)', false],
  ['M1 2\n', false],
])('strokes with the path %j are accepted: %s', (path, accepted) => {
  expect(isStrokesSvg(toStrokesSvg({ width: 600, height: 300 }, path))).toBe(accepted);
});
