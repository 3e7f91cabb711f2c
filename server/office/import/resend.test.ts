import {
  assignment,
  at,
  doneTask,
  PLAN,
  signedVisit,
  startedVisit,
  startGateway,
  takeover,
  TOMORROW,
  tour,
} from '../../testing';

let gateway, anna, ben;
beforeEach(async () => {
  gateway = await startGateway();
  anna = await gateway.signIn('anna');
  ben = await gateway.signIn('ben');
});

/** Sends the whole plan, with these items in place of those that have their id. */
function resend({ tours = [], assignments = [] } = {}) {
  const merged = (before, changes) => [
    ...new Map([...before, ...changes].map((item) => [item.id, item])).values(),
  ];
  return gateway.office.send('/office/import', {
    ...PLAN,
    tours: merged(PLAN.tours, tours),
    assignments: merged(PLAN.assignments, assignments),
  });
}

async function stateOf(id) {
  const { ownerEmployeeId, tourId, version } = await gateway.office.read(
    `/office/assignments/${id}`,
  );
  return `${ownerEmployeeId} in ${tourId ?? 'no tour'}, v${version}`;
}

const toursOf = async (carer, date = '2027-01-06') =>
  (await carer.read(`/tours?date=${date}`)).tours;

it('changes nothing when the same plan comes again', async () => {
  await anna.send('/outbox', doneTask('k1', { comment: 'Done' }));
  await anna.send('/outbox', signedVisit('a1'));
  await ben.send('/takeovers', takeover('tour', 't1'));
  const views = () =>
    Promise.all([
      anna.read('/tasks'),
      anna.read('/assignments/a1'),
      ben.read('/tours?date=2027-01-06'),
    ]);
  const before = await views();

  const reply = await resend();
  expect(await views()).toEqual(before);
  for (const [list, items] of Object.entries(PLAN)) {
    expect(reply[list]).toEqual({ created: 0, changed: 0, unchanged: items.length });
  }
});

it('applies a changed time without undoing a takeover', async () => {
  await ben.send('/takeovers', takeover('assignment', 'a1'));
  await resend({ assignments: [assignment('a1', { plannedEnd: at('07:45') })] });
  expect(await stateOf('a1')).toBe('ben in no tour, v3');
  expect((await ben.read('/assignments/a1')).plannedEnd).toBe(at('07:45'));
});

it('raises no version when the office only confirms a takeover', async () => {
  await ben.send('/takeovers', takeover('assignment', 'a1'));
  await resend({ assignments: [assignment('a1', { ownerEmployeeId: 'ben', tourId: null })] });
  expect(await stateOf('a1')).toBe('ben in no tour, v2');
});

it('lets a new owner from the office overrule a takeover', async () => {
  await ben.send('/takeovers', takeover('assignment', 'a1'));
  await resend({ assignments: [assignment('a1', { ownerEmployeeId: 'cem' })] });
  expect(await stateOf('a1')).toBe('cem in no tour, v3');
});

it('hands an assignment back, into its tour, with reassign', async () => {
  await ben.send('/takeovers', takeover('assignment', 'a1'));
  await resend({ assignments: [assignment('a1', { reassign: true })] });
  await resend({ assignments: [assignment('a1', { reassign: true })] });
  expect(await stateOf('a1')).toBe('anna in t1, v3');
  expect(await toursOf(anna)).toMatchObject([{ assignmentIds: ['a1', 'a2'], version: 3 }]);
});

it('hands a tour back with reassign, less what was started', async () => {
  await ben.send('/takeovers', takeover('tour', 't1'));
  await ben.send('/outbox', startedVisit('a1', { employeeId: 'ben' }));
  await resend({ tours: [tour('t1', { reassign: true })] });
  expect([await stateOf('a1'), await stateOf('a2')]).toEqual(['ben in t1, v3', 'anna in t1, v3']);
});

describe.each([
  ['with the whole plan', (tours) => resend({ tours })],
  ['alone', (tours) => gateway.office.send('/office/import', { tours })],
])('a tour that is sent %s', (_how, send) => {
  it('takes its planned assignments to a new owner, and they stay there', async () => {
    await anna.send('/outbox', signedVisit('a1'));
    await send([tour('t1', { ownerEmployeeId: 'cem' })]);
    await resend({ tours: [tour('t1', { ownerEmployeeId: 'cem' })] });
    expect([await stateOf('a1'), await stateOf('a2')]).toEqual(['anna in t1, v2', 'cem in t1, v2']);
  });

  it('takes its assignments to a new date, and stays taken over', async () => {
    await ben.send('/takeovers', takeover('tour', 't1'));
    await send([tour('t1', { date: TOMORROW })]);
    expect(await toursOf(ben)).toEqual([]);
    expect(await toursOf(ben, TOMORROW)).toMatchObject([
      { assignmentIds: ['a1', 'a2'], version: 3 },
    ]);
  });
});

it("gives what joins a taken tour to that tour's present owner, unless it says reassign", async () => {
  await resend({ assignments: [assignment('loose', { tourId: null })] });
  await ben.send('/takeovers', takeover('tour', 't1'));
  const assignments = [
    assignment('new'),
    assignment('loose'),
    assignment('forced', { reassign: true }),
  ];
  await resend({ assignments });
  await resend({ assignments });
  expect(await Promise.all(['new', 'loose', 'forced'].map(stateOf))).toEqual([
    'ben in t1, v1',
    'ben in t1, v2',
    'anna in t1, v1',
  ]);
});

it('raises the versions of both tours when an assignment moves between them', async () => {
  await resend({ tours: [tour('t2')] });
  await gateway.office.send('/office/import', {
    assignments: [assignment('a1', { tourId: 't2' })],
  });
  expect(await toursOf(anna)).toMatchObject([
    { assignmentIds: ['a2'], version: 2 },
    { assignmentIds: ['a1'], version: 2 },
  ]);
});

it('deletes nothing that is left out, and takes a cancellation back', async () => {
  await gateway.office.send('/office/import', {
    assignments: [assignment('a1', { cancelled: true })],
  });
  await gateway.office.send('/office/import', { tours: [], assignments: [] });
  expect(await toursOf(anna)).toMatchObject([{ assignmentIds: ['a2'] }]);
  await resend();
  expect(await toursOf(anna)).toMatchObject([{ assignmentIds: ['a1', 'a2'] }]);
});

describe('a sheet', () => {
  const send = (...carers) => {
    const lines = carers.map(
      (carer, index) => `v${index};6.1.2027;10:00;10:30;c1;${carer};wash;Früh`,
    );
    const text = ['id;date;start;end;client;carer;services;tour', ...lines].join('\n');
    return gateway.office.send('/office/import', { csv: [{ name: 'assignments.csv', text }] });
  };

  it.each([[['ben', 'ben']], [['anna', 'ben']], [['cem', 'cem']]])(
    'gives a visit of a tour that Ben took over back to Anna, after naming %j',
    async (meanwhile) => {
      await send('anna', 'anna');
      const { tourId } = await anna.read('/assignments/v1');
      await ben.send('/takeovers', takeover('tour', tourId));
      await send(...meanwhile);
      await send('anna', 'anna');
      expect(await stateOf('v1')).toMatch(/^anna /);
    },
  );

  it('names the line of a recorded visit that it changes', async () => {
    await send('anna', 'anna');
    await anna.send('/outbox', signedVisit('v1'));
    expect((await send('cem', 'cem')).warnings).toMatchObject([
      { path: 'assignments.csv, line 3', id: 'v1' },
    ]);
  });
});
