import { askForCorrection, endAssignment, setService, type CorrectionRequest } from '.';
import { Carer, instant, sign, start, WASH } from './testing/carer';

const ask = (fields: Partial<CorrectionRequest>) =>
  askForCorrection({ kind: 'assignment', targetId: 'A', date: '2027-01-06', ...fields });

test('a correction leaves the signed record as it is, and is asked once however often it is tapped', () => {
  const carer = new Carer().at('08:00', start('A'), setService('A', WASH, 1));
  const signed = carer.at('11:00', endAssignment('A'), sign('A')).record('A');
  const request = ask({ end: instant('08:30'), note: ' Forgot to end it ' });
  carer.at('11:05', request, request);

  expect(carer.record('A')).toBe(signed);
  expect(Object.values(carer.work.corrections)).toEqual([
    {
      kind: 'assignment',
      targetId: 'A',
      date: '2027-01-06',
      end: instant('08:30'),
      note: 'Forgot to end it',
      askedAt: instant('11:05'),
    },
  ]);
});

test.each<[Partial<CorrectionRequest>, string | undefined]>([
  [{ note: 'Insulin was not given' }, undefined],
  [{ note: ' ' }, 'empty_correction'],
  [{ kind: 'break', targetId: undefined, start: instant('09:00') }, 'empty_correction'],
  [{ start: instant('09:00'), end: instant('09:00') }, 'impossible_times'],
  [{ end: instant('12:01') }, 'impossible_times'],
  [{ note: 'x'.repeat(4001) }, 'text_too_long'],
])('a request is checked before it is kept (%#)', (fields, violation) => {
  expect(new Carer().at('12:00').tries(ask(fields))).toBe(violation);
});
