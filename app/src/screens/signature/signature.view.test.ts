import type { AssignmentRecord } from '@social-care-shift/core';
import { signingSummary } from './signature.view';

test('the signer sees the times and what was recorded, and no note', () => {
  const record = {
    actualStart: '2027-01-06T06:17:00.000Z',
    actualEnd: '2027-01-06T06:48:00.000Z',
    services: [
      { code: '032301', quantity: 2, label: 'Insulin injection', unit: 'count' },
      { code: 'LK31', quantity: 12.5, label: 'Companionship', unit: 'minutes' },
    ],
    note: 'For the office only',
  } as AssignmentRecord;

  expect(signingSummary({ clientName: 'Gisela Muster', record })).toEqual({
    clientName: 'Gisela Muster',
    when: '6 Jan · 07:17 – 07:48',
    services: [
      { code: '032301', label: 'Insulin injection', quantity: '2 ×' },
      { code: 'LK31', label: 'Companionship', quantity: '12.5 min' },
    ],
  });
});

test('an end on another day names that day', () => {
  const [actualStart, actualEnd] = ['2027-01-11T05:00:00.000Z', '2027-01-12T05:25:00.000Z'];
  const record = { actualStart, actualEnd, services: [] };
  expect(signingSummary({ clientName: '', record }).when).toBe('11 Jan · 06:00 – 12 Jan, 06:25');
});
