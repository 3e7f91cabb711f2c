import * as core from '@social-care-shift/core';
import fc from 'fast-check';
import { Carer, sign, WASH } from '../../core/src/testing/carer';

const { HOUR, MINUTE, SECOND } = core;

const upTo = (max: number): fc.Arbitrary<number> => fc.noBias(fc.integer({ min: SECOND, max }));
const edits = fc.array(
  fc.record({ edge: fc.constantFrom('start', 'end'), minutes: fc.integer({ min: -15, max: 15 }) }),
  { maxLength: 2 },
);
const step = fc.record({
  what: fc.constantFrom('visit', 'paused visit', 'break', 'travel'),
  length: upTo(HOUR),
  wait: upTo(20 * MINUTE),
  edits,
});
const stint = fc.record({
  hasShift: fc.constantFrom(true, true, true, false),
  steps: fc.array(step, { minLength: 3, maxLength: 7 }),
  wait: upTo(4 * HOUR),
  edits,
});

/** Days and nights at arbitrary seconds, the two in which the clocks change among them. */
export const drawnDay = fc.record({
  from: fc.constantFrom(
    '2027-01-06T05:00',
    '2027-01-06T21:00',
    '2027-03-27T22:00',
    '2027-10-30T22:00',
  ),
  delay: upTo(3 * HOUR),
  stints: fc.array(stint, { minLength: 1, maxLength: 2 }),
});

type Drawn<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Taps through the day. An edit that the rules refuse is dropped, as a carer would drop it. */
export function workThrough({ from, delay, stints }: Drawn<typeof drawnDay>): Carer {
  const carer = new Carer().at(from);
  const after = (millis: number, ...rules: core.Rule[]): void =>
    void carer.at(core.toInstant(carer.now + millis), ...rules);
  const runningId = (kind: core.TimeEntry['kind']): string =>
    core.runningEntry(carer.work, kind)?.id ?? '';

  function edit(
    entity: core.EditTarget['entity'],
    entityId: string,
    wanted: Drawn<typeof edits>,
  ): void {
    for (const { edge, minutes } of wanted) {
      const target = { entity, entityId, edge };
      const range = core.editRange(carer.work, target, carer.now);
      if (range) carer.tries(core.editTime(target, range.current + minutes * MINUTE));
    }
  }

  function visit({ what, length, wait, edits }: Drawn<typeof step>): void {
    const id = carer.stamp.newId();
    const start = core.startAssignment(id, { client: { displayName: 'Gisela Muster' } });
    after(0, start, core.setService(id, WASH, 1));
    if (what === 'paused visit') {
      after(wait, core.pauseAssignment(id));
      after(wait, start);
    }
    after(length, core.endAssignment(id));
    after(wait);
    edit('assignment', id, edits);
    after(0, sign(id));
  }

  function timed(kind: 'break' | 'activity', { length, wait, edits }: Drawn<typeof step>): void {
    after(0, kind === 'break' ? core.startBreak : core.startActivity('travel'));
    const id = runningId(kind);
    after(length, kind === 'break' ? core.endBreak : core.stopActivity);
    after(wait);
    edit('timeEntry', id, edits);
  }

  after(delay);
  for (const { hasShift, steps, wait, edits } of stints) {
    if (hasShift) after(0, core.startShift);
    const shiftId = runningId('shift');
    for (const next of steps) {
      if (next.what.endsWith('visit')) visit(next);
      else timed(next.what === 'break' && hasShift ? 'break' : 'activity', next);
    }
    after(0, core.endShift);
    after(wait);
    edit('timeEntry', shiftId, edits);
  }
  return carer;
}
