import type { OpenAssignment, OpenTour } from '@social-care-shift/core';
import { takeoverDays } from './takeover.view';

const OWNER = { ownerEmployeeId: 'ben', ownerName: 'Ben Roth', version: 4 };
const TOUR = { ...OWNER, id: 'north', date: '2027-01-06', name: 'North' } as OpenTour;

const visit = (id: string, start: string, tourId?: string) =>
  ({
    ...OWNER,
    id,
    tourId,
    date: start.slice(0, 10),
    plannedStart: new Date(start).toISOString(),
    plannedEnd: new Date(Date.parse(start) + 900_000).toISOString(),
    clientName: id,
    addressText: 'Lindenweg 4',
  }) as OpenAssignment;

const DAYS = takeoverDays({
  tours: [TOUR],
  assignments: [
    visit('tomorrow', '2027-01-07T06:00'),
    visit('second', '2027-01-06T09:00', 'north'),
    visit('of a running tour', '2027-01-06T07:00', 'south'),
    visit('first', '2027-01-06T08:00', 'north'),
  ],
});

test('each day lists a tour with its assignments, and then the others', () => {
  expect(DAYS.map(({ date, data }) => [date, data.map(({ name }) => name)])).toEqual([
    ['2027-01-06', ['North', 'first', 'second', 'of a running tour']],
    ['2027-01-07', ['tomorrow']],
  ]);
});

test('a line names the owner unless its tour does, and carries the version it shows', () => {
  const [tour, inTour, , alone] = DAYS[0]!.data;
  expect(tour?.detail).toBe('Ben Roth\n2 assignments');
  expect(inTour?.detail).toBe('08:00 – 08:15\nLindenweg 4');
  expect(alone?.detail).toBe('07:00 – 07:15\nLindenweg 4\nBen Roth');
  expect(tour?.target).toEqual({
    targetType: 'tour',
    targetId: 'north',
    fromEmployeeId: 'ben',
    version: 4,
  });
});
