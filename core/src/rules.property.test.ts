import fc from 'fast-check';
import * as core from '.';
import {
  Carer,
  COMPANY,
  INSULIN,
  planFor,
  sha256,
  sign,
  SIGNING,
  start,
  WASH,
} from './testing/carer';
import { snapshotSchema } from './wire';

const { MINUTE, HOUR, entriesOfKind } = core;
const KINDS = ['shift', 'break', 'activity', 'assignment'] as const;
const UUID = '00000000-0000-4000-8000-000000000000';

const id = fc.constantFrom('A', 'B', 'C');
const item = fc.constantFrom(WASH, INSULIN, COMPANY);
const edit = fc
  .tuple(fc.nat(), fc.constantFrom('start', 'end'), fc.integer({ min: -20, max: 20 }))
  .map(([choice, edge, minutes]): core.Rule => (work, stamp) => {
    const targets = [
      ...Object.keys(work.records).map((entityId) => ({
        entity: 'assignment' as const,
        entityId,
        edge,
      })),
      ...Object.keys(work.entries).map((entityId) => ({
        entity: 'timeEntry' as const,
        entityId,
        edge,
      })),
    ];
    const target = targets[choice % targets.length];
    const range = target && core.editRange(work, target, stamp.now);
    return range ? core.editTime(target, range.current + minutes * MINUTE)(work, stamp) : work;
  });
const rule = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      core.startShift,
      core.endShift,
      core.startBreak,
      core.endBreak,
      core.stopActivity,
    ),
  },
  { weight: 3, arbitrary: id.map(start) },
  { weight: 3, arbitrary: edit },
  { weight: 2, arbitrary: id.map(core.endAssignment) },
  fc.constantFrom(...core.ACTIVITY_TYPES).map(core.startActivity),
  id.map(core.pauseAssignment),
  id.map(core.undoStart),
  id.map(core.endAssignmentNow),
  id.map((one) => core.markMissed(one, core.copyOf(planFor(one)), 'other')),
  fc.tuple(id, item).map(([one, { code }]) => core.explainOmission(one, code, 'not_needed')),
  id.map((one) => core.recordAllAsPlanned(one, [WASH, INSULIN])),
  fc
    .tuple(id, item, fc.constantFrom(0, 1, 2.5, 99))
    .map(([one, what, quantity]) => core.setService(one, what, quantity)),
  fc.tuple(id, item).map(([one, { code }]) => core.removeService(one, code)),
  fc.tuple(id, fc.string()).map(([one, text]) => core.noteAssignment(one, text)),
  fc
    .tuple(id, fc.constantFrom('signed', 'unable'))
    .map(([one, status]) => sign(one, { ...SIGNING, status })),
);
const forward = fc.integer({ min: 0, max: 20 * MINUTE });
const jump = fc.constantFrom(0, -5 * MINUTE, -HOUR, HOUR, 168 * HOUR, -168 * HOUR);
const step = fc.tuple(fc.oneof({ weight: 6, arbitrary: forward }, jump), rule);

function violatedInvariants(before: core.Work, work: core.Work): string[] {
  const isFlagged = (...entries: core.TimeEntry[]) => entries.some((entry) => entry.clockAdjusted);
  const closed = (kind) => entriesOfKind(work, kind).filter(({ end }) => end);
  const running = (kind) => entriesOfKind(work, kind).filter(({ end }) => !end).length;
  const inProgress = Object.values(work.records).filter(({ status }) => status === 'in_progress');
  const isInShift = (rest) =>
    entriesOfKind(work, 'shift').some(
      ({ start, end }) => start <= rest.start && (!end || rest.end <= end),
    );
  const invariants = {
    'one thing runs at a time': running('break') + running('activity') + running('assignment') <= 1,
    'in progress means running': inProgress.length === running('assignment'),
    'one shift, around a running break':
      running('shift') <= 1 && running('break') <= running('shift'),
    'no overlap within a kind': KINDS.map(closed).every((all) =>
      all.every((a) =>
        all.every((b) => a === b || isFlagged(a, b) || a.end! <= b.start || b.end! <= a.start),
      ),
    ),
    'breaks lie inside a shift': closed('break').every(
      (rest) => isFlagged(rest) || isInShift(rest),
    ),
    'from End on, a planned service is either recorded or omitted': Object.values(
      work.records,
    ).every(({ actualEnd, planned, services, omitted = [] }) =>
      actualEnd
        ? planned!.services.every(
            ({ code }) => [...services, ...omitted].filter((one) => one.code === code).length === 1,
          )
        : omitted.every(({ code, reason }) => reason && !services.some((one) => one.code === code)),
    ),
    'signed is final': Object.entries(before.records).every(
      ([one, record]) => record.status !== 'signed' || work.records[one] === record,
    ),
  };
  return Object.keys(invariants).filter((name) => !invariants[name]);
}

function refusedByGateway(before: core.Work, work: core.Work) {
  const changes = [
    ...Object.entries(work.records)
      .filter(([one, record]) => record !== before.records[one])
      .map(([entityId, payload]) => ({ entity: 'assignment', entityId, payload })),
    ...Object.values(work.entries)
      .filter((entry) => entry !== before.entries[entry.id])
      .map((entry) => ({ entity: 'timeEntry', entityId: entry.id, payload: { entry } })),
  ];
  return changes.flatMap((change) => {
    const payload = { ...change.payload, deviceId: UUID, revision: 1 };
    const sent = JSON.stringify({ ...change, payload, id: UUID, createdAt: core.toInstant(0) });
    return core.findFaults(snapshotSchema.parse(JSON.parse(sent)), { employeeId: 'e-1', sha256 });
  });
}

function finishEverything(carer: Carer) {
  const unfinished = Object.keys(carer.work.records).filter((one) =>
    core.isUnfinished(carer.record(one)),
  );
  return [
    ...unfinished.flatMap((one) => [
      core.setService(one, WASH, 1),
      core.endAssignment(one),
      sign(one),
    ]),
    core.endShift,
    core.stopActivity,
  ];
}

test('any taps under any clock keep the rules, pass the gateway and leave a way forward', () => {
  const property = fc.property(fc.array(step, { minLength: 30, maxLength: 80 }), (steps) => {
    const carer = new Carer();
    const tap = (action: core.Rule) => {
      const before = carer.work;
      const violation = carer.tries(action);
      expect([
        ...violatedInvariants(before, carer.work),
        ...refusedByGateway(before, carer.work),
      ]).toEqual([]);
      return violation;
    };
    for (const [elapsed, action] of steps) {
      carer.now += elapsed;
      tap(action);
    }
    expect(finishEverything(carer).flatMap((action) => tap(action) ?? [])).toEqual([]);
    expect(KINDS.flatMap((kind) => core.runningEntry(carer.work, kind) ?? [])).toEqual([]);
  });
  fc.assert(property, { seed: 20270106, numRuns: 400 });
});

test('a clock that runs true never gets an entry flagged', () => {
  const unedited = fc.oneof(
    fc.constantFrom(core.startShift, core.endShift, core.startBreak, core.endBreak),
    id.map(start),
    id.map(core.undoStart),
  );
  const property = fc.property(
    fc.array(fc.tuple(forward, unedited), { minLength: 30 }),
    (steps) => {
      const carer = new Carer();
      for (const [elapsed, action] of steps) {
        carer.now += core.SECOND + elapsed;
        carer.tries(action);
      }
      const entries = KINDS.flatMap((kind) => entriesOfKind(carer.work, kind));
      expect(entries.filter((entry) => entry.clockAdjusted)).toEqual([]);
    },
  );
  fc.assert(property, { seed: 20270106, numRuns: 100 });
});
