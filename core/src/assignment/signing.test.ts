import { signedContent } from '..';
import { sha256 } from '../testing/carer';

test('the documented example has the documented hash, in whatever order the services come', () => {
  const content = signedContent('a-1001', {
    status: 'ended',
    actualStart: '2027-01-06T06:17:00.000Z',
    actualEnd: '2027-01-06T06:48:30.250Z',
    timeEntries: [],
    services: [
      {
        id: '0b6f1d1e-3c57-4a0e-9d55-2f1f6f0c8a11',
        assignmentId: 'a-1001',
        code: 'LK31',
        quantity: 12.5,
        planned: false,
        performedAt: '2027-01-06T06:45:10.000Z',
      },
      {
        id: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
        assignmentId: 'a-1001',
        code: '032301',
        quantity: 2,
        planned: true,
        performedAt: '2027-01-06T06:30:00.000Z',
      },
    ],
  });
  expect(sha256(content)).toBe('e714fa9c99f5d8f4d304625b42bf3842c40a5857fa8f4dd651e33310bfc1e4b9');
});
