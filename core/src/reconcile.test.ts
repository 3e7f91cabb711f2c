import fc from 'fast-check';
import { buildOn, holdsAll, reconcile } from './reconcile';

const [A, B] = ['phone-a', 'phone-b'];
const time = (minute) => new Date(Date.UTC(2027, 0, 6, 6, minute)).toISOString();
const from = (deviceId, revision, basedOn?) => ({ deviceId, revision, basedOn });
const shift = (origin, fields = {}) => ({
  entry: { kind: 'shift', start: time(0), ...fields },
  ...origin,
});
const visit = (origin, status, fields = {}) => ({
  status,
  timeEntries: status === 'planned' ? [] : [{ start: time(0) }],
  services: [],
  ...fields,
  ...origin,
});
const washed = { services: [{ code: 'wash', quantity: 1 }] };
const signature = (id) => ({ signature: { id, contentHash: 'hash' } });

const REPLACES = { stands: 'incoming', conflict: false };
const CONTAINED = { stands: 'stored', conflict: false };
const OVERRULES = { stands: 'incoming', conflict: true };
const OVERRULED = { stands: 'stored', conflict: true };

it.each([
  ['another comment', 'Second', OVERRULES],
  ['no comment', undefined, OVERRULES],
  ['the same comment', 'First', REPLACES],
])('a task that its phone does again with %s', (_, comment, verdict) => {
  const done = { status: 'done', comment: 'First', ...from(A, 1) };
  expect(reconcile({ ...done, comment, ...from(A, 2) }, done)).toEqual(verdict);
});

describe('against a visit that phone A has ended with a service', () => {
  const stored = visit(from(A, 5), 'ended', washed);
  it.each([
    ["A's later undo", visit(from(A, 6), 'planned'), REPLACES],
    ["A's earlier state", visit(from(A, 4), 'paused', { note: 'Since removed' }), CONTAINED],
    ["B's resume of it", visit(from(B, 1, { [A]: 5 }), 'in_progress'), REPLACES],
    [
      "B's note on an earlier state",
      visit(from(B, 1, { [A]: 4 }), 'paused', { note: 'x' }),
      OVERRULED,
    ],
    ["B's earlier state with nothing new", visit(from(B, 1), 'paused'), CONTAINED],
    ["B's other ending", visit(from(B, 1), 'ended', { note: 'x' }), OVERRULED],
    [
      "B's addition, without basedOn",
      visit(from(B, 1), 'ended', { ...washed, note: 'x' }),
      REPLACES,
    ],
    ["B's signature on other services", visit(from(B, 1), 'signed', signature('b')), OVERRULES],
    [
      "B's undo of an earlier state",
      visit(from(B, 1, { [A]: 4 }), 'planned', { tookBack: true }),
      OVERRULED,
    ],
    ["B's undo of a start of its own", visit(from(B, 2), 'planned', { tookBack: true }), CONTAINED],
    ["B's undo that does not tell its history", visit(from(B, 1), 'planned'), OVERRULED],
    [
      "B's same quantity in another unit",
      visit(from(B, 1), 'ended', { services: [{ code: 'wash', quantity: 1, unit: 'minutes' }] }),
      OVERRULED,
    ],
    ['itself with a copy of the plan', { ...stored, client: { displayName: 'Erna' } }, CONTAINED],
  ])('%s', (_, incoming, verdict) => {
    expect(reconcile(incoming, stored)).toEqual(verdict);
  });
});

describe('an undo that does not tell its history', () => {
  const undo = visit(from(A, 2), 'planned');

  it.each([
    ['a new start', visit(from(B, 1), 'in_progress'), REPLACES],
    [
      '"Did not take place"',
      visit(from(B, 1), 'planned', { missed: { reason: 'other' } }),
      REPLACES,
    ],
    ['another undo', visit(from(B, 1), 'planned'), CONTAINED],
  ])('is, once it stands, in no conflict with %s', (_, incoming, verdict) => {
    expect(reconcile(incoming, undo)).toEqual(verdict);
  });

  it('stays a conflict when the visit is signed', () => {
    expect(holdsAll(visit(from(B, 2), 'signed', signature('b')), undo)).toBe(false);
  });
});

describe('against a shift that phone B took up and closed', () => {
  const stored = shift(from(B, 1, { [A]: 1 }), { end: time(452) });
  it.each([
    ['the open shift', shift(from(A, 1)), CONTAINED],
    ["A's later end", shift(from(A, 2), { end: time(692) }), OVERRULED],
    ["A's note on the open shift", shift(from(A, 2), { note: 'x' }), OVERRULED],
    [
      'an edit of that end, without basedOn',
      shift(from(A, 2), { end: time(450), capturedEnd: time(452) }),
      REPLACES,
    ],
  ])('%s', (_, incoming, verdict) => {
    expect(reconcile(incoming, stored)).toEqual(verdict);
  });
});

it.each([{ client: { id: 'other' } }, { planned: { start: time(90) } }])(
  'tells of the same "Did not take place" for %j',
  (difference) => {
    const said = {
      missed: { reason: 'other' },
      client: { id: 'one' },
      planned: { start: time(0) },
    };
    const again = visit(from(B, 1), 'planned', { ...said, ...difference });
    expect(reconcile(again, visit(from(A, 1), 'planned', said))).toEqual(OVERRULED);
  },
);

it('lets no second signature stand, not even from the same phone', () => {
  const first = visit(from(A, 1), 'signed', signature('first'));
  expect(reconcile(visit(from(A, 2), 'signed', signature('second')), first)).toEqual(OVERRULED);
});

describe('for any history of three phones, arriving in any order', () => {
  const phone = fc.constantFrom(A, B, 'phone-c');
  const status = fc.constantFrom('planned', 'in_progress', 'paused', 'ended', 'signed');
  const steps = fc.array(fc.record({ phone, carriesOnFrom: fc.option(phone), status }), {
    minLength: 1,
    maxLength: 12,
  });

  /** Each state has a note of its own, and lists the states that it really grew from. */
  function statesOf(taps) {
    const newest = new Map();
    return taps.flatMap(({ phone, carriesOnFrom, status }, index) => {
      const previous = newest.get(phone) ?? newest.get(carriesOnFrom);
      if (previous?.signature) return [];
      const origin = from(phone, index, previous && buildOn(previous, phone));
      const ancestors = previous ? [...previous.ancestors, previous.note] : [];
      const signed = status === 'signed' && signature(`signature ${index}`);
      newest.set(phone, visit(origin, status, { note: `tap ${index}`, ancestors, ...signed }));
      return newest.get(phone);
    });
  }
  const arrivals = steps
    .map(statesOf)
    .chain((states) => fc.shuffledSubarray(states, { minLength: states.length }));

  function deliver([first, ...rest]) {
    const outcome = { standing: first, conflicts: [] };
    for (const incoming of rest) {
      const { stands, conflict } = reconcile(incoming, outcome.standing);
      if (conflict) outcome.conflicts.push(stands === 'stored' ? incoming : outcome.standing);
      if (stands === 'incoming') outcome.standing = incoming;
    }
    return outcome;
  }
  const always = (check) => () =>
    fc.assert(fc.property(arrivals, check), { seed: 15, numRuns: 500 });

  it(
    'each state stands, is a conflict, or grew into one that does',
    always((states) => {
      const { standing, conflicts } = deliver(states);
      const seen = [standing, ...conflicts].flatMap(({ note, ancestors }) => [note, ...ancestors]);
      expect(new Set(seen)).toEqual(new Set(states.map(({ note }) => note)));
    }),
  );

  it(
    'the first signature to arrive stands',
    always((states) => {
      expect(deliver(states).standing.signature).toBe(
        states.find((state) => state.signature)?.signature,
      );
    }),
  );

  it(
    'one line of states gives its last, and no conflict',
    always((states) => {
      const [last] = states.toSorted((a, b) => b.ancestors.length - a.ancestors.length);
      const line = states.filter((state) => state === last || last.ancestors.includes(state.note));
      expect(deliver(line)).toEqual({ standing: last, conflicts: [] });
    }),
  );
});
