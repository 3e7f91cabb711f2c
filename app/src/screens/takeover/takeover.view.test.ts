import type { OpenAssignment, OpenTakeovers, OpenTour } from '@social-care-shift/core';
import { takeoverDays } from './takeover.view';

const OWNER = { ownerEmployeeId: 'ben', ownerName: 'Ben Roth', version: 4 };

const tour = (name: string, ...assignmentIds: string[]) =>
  ({ ...OWNER, id: name, date: '2027-01-06', name, assignmentIds }) as OpenTour;

const visit = (id: string, start: string, tourName?: string, owner = OWNER) =>
  ({
    ...owner,
    id,
    tourId: tourName,
    tourName,
    date: start.slice(0, 10),
    plannedStart: new Date(start).toISOString(),
    plannedEnd: new Date(Date.parse(start) + 900_000).toISOString(),
    clientName: id,
    addressText: 'Lindenweg 4',
  }) as OpenAssignment;

const LIST = {
  tours: [tour('North', 'first', 'second')],
  assignments: [
    visit('tomorrow', '2027-01-07T06:00'),
    visit('second', '2027-01-06T09:00', 'North'),
    visit('of a running tour', '2027-01-06T07:00', 'South'),
    visit('first', '2027-01-06T08:00', 'North'),
  ],
};

const firstDay = (list: OpenTakeovers, unfolded = {}) => takeoverDays(list, unfolded)[0]!.data;

test('each day lists a tour with its assignments, and then the others', () => {
  expect(
    takeoverDays(LIST, {}).map(({ date, data }) => [date, data.map(({ name }) => name)]),
  ).toEqual([
    ['2027-01-06', ['North', 'first', 'second', 'of a running tour']],
    ['2027-01-07', ['tomorrow']],
  ]);
});

test('a line names the owner unless its tour does, and carries the version it shows', () => {
  const [north, inTour, , alone] = firstDay(LIST);
  expect(north?.detail).toBe('Ben Roth\n2 assignments');
  expect(inTour?.detail).toBe('08:00 – 08:15\nLindenweg 4');
  expect(alone?.detail).toBe('07:00 – 07:15\nLindenweg 4\nBen Roth');
  expect(north?.offer?.target).toEqual({
    targetType: 'tour',
    targetId: 'North',
    fromEmployeeId: 'ben',
    version: 4,
  });
});

test("a third carer's visit is not counted with its tour, and stands under her own name", () => {
  const cem = { ...OWNER, ownerEmployeeId: 'cem', ownerName: 'Cem Aydin' };
  const assignments = [...LIST.assignments, visit('third', '2027-01-06T08:30', 'North', cem)];
  const [north, , , third] = firstDay({ ...LIST, assignments });
  expect(north.detail).toBe('Ben Roth\n2 assignments');
  expect(north.offer.assignmentIds).toHaveLength(2);
  expect(third?.detail).toBe('08:30 – 08:45\nLindenweg 4\nCem Aydin');
  expect(third?.isInGroup).toBeUndefined();
});

test('a long list shows its tours folded and in natural order, also one that is under way', () => {
  const assignments = ['Tour 10', 'Tour 2', 'Tour 1'].flatMap((name) =>
    ['07', '08', '09'].map((hour) => visit(`${name} at ${hour}`, `2027-01-06T${hour}:00`, name)),
  );
  const list = { tours: [tour('Tour 10', 'Tour 10 at 07')], assignments };
  const folded = firstDay(list);
  expect(folded.map(({ name, offer }) => [name, Boolean(offer)])).toEqual([
    ['Tour 1', false],
    ['Tour 2', false],
    ['Tour 10', true],
  ]);
  expect(firstDay(list, { [folded[1]!.key]: true }).map(({ name }) => name)).toEqual([
    'Tour 1',
    'Tour 2',
    'Tour 2 at 07',
    'Tour 2 at 08',
    'Tour 2 at 09',
    'Tour 10',
  ]);
});
