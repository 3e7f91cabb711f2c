import {
  endAssignment,
  endShift,
  HOUR,
  MINUTE,
  noteAssignment,
  noteEntry,
  removeService,
  SECOND,
  setService,
  startShift,
  undoStart,
  workStatus,
} from '@social-care-shift/core';
import type { Carer } from './rig/carer';
import { CATALOGUE } from './rig/plan';
import type { Rig } from './rig/rig';
import { sleep } from './rig/time';
import { NOTHING_AMISS, withRig } from './testing/withRig';

/** Anna on two phones that both show her shift, and her visit after so many taps. */
async function twoPhones(rig: Rig, taps: number): Promise<[Carer, Carer]> {
  const first = await rig.carerWithVisits('anna', 1);
  await first.tap(startShift);
  await first.visit('visit-1', taps);
  await first.waitUntilSent();
  const second = rig.carer('anna');
  await second.signIn();
  return [first, second];
}

async function conflicts({ office }: Rig) {
  return (await office.feed()).filter(({ type }) => type === 'conflict');
}

test(
  'the work of the second phone stands, and what the dead one held reaches the office as a conflict',
  withRig(async (rig) => {
    const [dead, spare] = await twoPhones(rig, 0);
    dead.handset.setSignal(false);
    await dead.visit('visit-1', 1);
    dead.handset.kill();
    await spare.visit('visit-1', 3, 10 * MINUTE);
    await sleep(7 * HOUR);
    await spare.tap(endShift);
    const { work } = spare.state.journal;
    const [shift] = Object.values(work.entries);

    await sleep(4 * HOUR);
    await dead.handset.launch();
    await dead.tap(endShift);
    const lateEnd = dead.state.journal.work.entries[shift.id].end;
    dead.handset.setSignal(true);
    await sleep(5 * SECOND);
    expect(dead.sees('visit-1').status).toBe('ended');
    await sleep(11 * MINUTE);

    expect(await rig.office.records('visit-1')).toMatchObject([
      { payload: { status: 'ended', services: { length: 3 } } },
    ]);
    const standing = (await rig.office.feed()).findLast(({ type }) => type === 'timeEntry');
    expect(standing?.data).toMatchObject({ entry: shift });
    const lost = await conflicts(rig);
    expect(lost.map(({ entityId }) => entityId)).toEqual(['visit-1', shift.id]);
    expect(JSON.stringify(lost[1].data)).toContain(lateEnd);
    expect([dead.state.journal.work, spare.state.journal.work]).toEqual([work, work]);
  }),
);

test(
  'a phone that shows a visit as running follows when the other has ended it, and sends nothing',
  withRig(async (rig) => {
    const [first, second] = await twoPhones(rig, 2);
    expect(second.sees('visit-1').status).toBe('in_progress');
    await first.tap(endAssignment('visit-1'));
    await first.tap(endShift);
    await first.waitUntilSent();
    await second.refresh();
    expect([second.sees('visit-1').status, workStatus(second.state.journal.work)]).toEqual([
      'ended',
      'off',
    ]);
    expect(second.handset.link.posts).toEqual([]);
  }),
);

test(
  'taking turns, each phone can take back what the other did, without a conflict',
  withRig(async (rig) => {
    const [first, second] = await twoPhones(rig, 2);
    await second.tap(removeService('visit-1', 'LK2'));
    await second.waitUntilSent();
    await first.refresh();
    expect(first.sees('visit-1').record.services).toHaveLength(2);

    await first.handset.launch();
    await first.tap(undoStart('visit-1'));
    await first.waitUntilSent();
    await second.refresh();
    expect(second.sees('visit-1').status).toBe('planned');
    expect(await conflicts(rig)).toEqual([]);
  }),
);

test(
  "a slow reply with the other phone's state does not take back what was sent meanwhile",
  withRig(async (rig) => {
    const [first, second] = await twoPhones(rig, 2);
    await second.tap(noteAssignment('visit-1', 'From the second phone'));
    await second.waitUntilSent();
    first.handset.link.fateOf = ({ path }) => (path === '/tours' ? 'slow_reply' : 'delivered');
    const refresh = first.refresh();
    await sleep(SECOND);
    await first.tap(endAssignment('visit-1'));
    await refresh;
    expect([first.outbox, first.sees('visit-1').status]).toEqual([[], 'ended']);
    expect(JSON.stringify(await conflicts(rig))).toContain('From the second phone');
  }),
);

test(
  'once the refusal of a second signature is dismissed, the phone shows the one that the office has',
  withRig(async (rig) => {
    const [first, second] = await twoPhones(rig, 3);
    for (const phone of [first, second]) {
      await phone.sign('visit-1');
      await phone.waitUntilSent();
    }
    expect(second.sees('visit-1').rejection).toMatchObject({ code: 'already_signed', kept: true });
    await second.session.dismiss(second.outbox[0].id);
    await sleep(SECOND);
    await second.handset.launch();
    const { signerName } = first.sees('visit-1').record.signature!;
    expect(second.sees('visit-1')).toMatchObject({
      status: 'transmitted',
      record: { signature: { signerName } },
    });
  }),
);

test(
  "a signature is not reported as saved when the other phone's arrives just before it",
  withRig(async (rig) => {
    const [first, second] = await twoPhones(rig, 3);
    await second.sign('visit-1');
    await second.waitUntilSent();
    first.handset.disk.latency = () => 2 * SECOND;
    void first.refresh();
    await sleep(SECOND);

    expect(first.sees('visit-1').status).toBe('ended');
    expect(await first.sign('visit-1')).toBe('read_only');
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);

test(
  "a signature is not put under the other phone's services, which the screen had yet to show",
  withRig(async (rig) => {
    const [first, second] = await twoPhones(rig, 3);
    await second.tap(setService('visit-1', CATALOGUE[3], 2));
    await second.waitUntilSent();
    first.handset.disk.latency = () => 2 * SECOND;
    void first.refresh();
    await sleep(SECOND);

    expect(first.sees('visit-1').record.services).toHaveLength(3);
    expect(await first.sign('visit-1')).toBe('changed_meanwhile');
    expect(first.sees('visit-1').record.services).toHaveLength(4);
    expect(await first.sign('visit-1')).toBe('saved');
    await first.waitUntilSent();
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);

test(
  "a phone that took on the other's work in memory only, and died, does not overwrite it unseen",
  withRig(async (rig) => {
    const [first, second] = await twoPhones(rig, 2);
    await second.tap(noteAssignment('visit-1', 'From the second phone'));
    await second.waitUntilSent();
    first.handset.disk.capacity = 0;
    await first.refresh();
    expect(await first.tap(removeService('visit-1', 'LK2'))).toBe('not_saved');
    await first.waitUntilSent();
    first.handset.kill();

    first.handset.disk.capacity = Infinity;
    first.handset.setSignal(false);
    await first.handset.launch();
    await first.tap(endAssignment('visit-1'));
    first.handset.setSignal(true);
    await first.waitUntilSent();
    expect(JSON.stringify(await conflicts(rig))).toContain('From the second phone');
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);

test.each([
  ['tick', 'before', setService('visit-1', CATALOGUE[3], 1)],
  ['tick', 'after', setService('visit-1', CATALOGUE[3], 1)],
  ['undo', 'after', undoStart('visit-1')],
])(
  'a %s that arrives %s the same one from a phone that then forgets it becomes a conflict',
  withRig(async (rig, _name, order, rule) => {
    const [forgetful, other] = await twoPhones(rig, 2);
    forgetful.handset.disk.capacity = 0;
    for (const carer of order === 'after' ? [forgetful, other] : [other, forgetful]) {
      await carer.tap(rule);
      if (carer === forgetful) await carer.tap(noteAssignment('visit-1', 'In memory only'));
      await carer.waitUntilSent();
    }
    expect(await conflicts(rig)).toEqual([]);
    expect((await rig.office.export('open')).map(({ reason }) => reason)).not.toContain('conflict');

    forgetful.handset.kill();
    forgetful.handset.disk.capacity = Infinity;
    forgetful.handset.setSignal(false);
    await forgetful.handset.launch();
    await forgetful.tap(endAssignment('visit-1'));
    forgetful.handset.setSignal(true);
    await forgetful.waitUntilSent();
    await forgetful.sign('visit-1');
    await forgetful.waitUntilSent();
    expect(await conflicts(rig)).toHaveLength(1);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);

test.each([
  ['service', 'before', removeService('visit-1', 'LK2')],
  ['service', 'after', removeService('visit-1', 'LK2')],
  ['start', 'before', undoStart('visit-1')],
  ['start', 'after', undoStart('visit-1')],
])(
  'a %s taken back on one phone is a conflict, if it arrives %s the other has it signed',
  withRig(async (rig, _what, order, takeBack) => {
    const [first, second] = await twoPhones(rig, 3);
    const [early, late] = order === 'before' ? [first, second] : [second, first];
    late.handset.setSignal(false);
    await first.tap(takeBack);
    await second.sign('visit-1');
    await early.waitUntilSent();
    late.handset.setSignal(true);
    await late.waitUntilSent();

    expect(await conflicts(rig)).toMatchObject([{ data: { payload: { tookBack: true } } }]);
    expect(await rig.office.export('open')).toContainEqual(
      expect.objectContaining({ reason: 'conflict' }),
    );
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);

test(
  'the same ticks on both phones are no conflict',
  withRig(async (rig) => {
    const [first, second] = await twoPhones(rig, 1);
    first.handset.setSignal(false);
    await first.visit('visit-1', 2);
    await second.visit('visit-1');
    first.handset.setSignal(true);
    await first.waitUntilSent();
    expect(await conflicts(rig)).toEqual([]);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);

test(
  "a shift's note that was deleted on one phone is a conflict when the other ends the shift with it",
  withRig(async (rig) => {
    const [first, second] = await twoPhones(rig, 0);
    const [shiftId] = Object.keys(first.state.journal.work.entries);
    await first.tap(noteEntry(shiftId, 'Meant for another day'));
    await first.waitUntilSent();
    await second.refresh();
    await first.tap(noteEntry(shiftId, ''));
    await first.waitUntilSent();
    await second.tap(endShift);
    await second.waitUntilSent();
    expect(await conflicts(rig)).toMatchObject([{ entityId: shiftId }]);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);

test.each([0, 1])(
  'once a start is undone on the second phone, phone %i records the visit anew without a conflict',
  withRig(async (rig, index) => {
    const phones = await twoPhones(rig, 2);
    await phones[1].tap(undoStart('visit-1'));
    await sleep(6 * MINUTE);
    await phones[index].handset.launch();
    await sleep(SECOND);
    await phones[index].visit('visit-1');
    expect(await conflicts(rig)).toEqual([]);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);

test(
  'a phone does not overwrite its own overruled state unseen once a restore has let that stand',
  withRig(async (rig) => {
    const [first, second] = await twoPhones(rig, 0);
    const [shiftId] = Object.keys(first.state.journal.work.entries);
    await rig.archive.backUp();
    for (const carer of [second, first]) {
      await carer.tap(endShift);
      await sleep(MINUTE);
    }
    await first.refresh();
    second.handset.kill();
    first.handset.link.fateOf = ({ path }) => (path === '/tasks' ? 'unavailable' : 'delivered');
    await rig.archive.restore();
    await first.tap(startShift);
    await first.waitUntilSent();

    await first.tap(noteEntry(shiftId, 'Jam'));
    await first.waitUntilSent();
    expect(await conflicts(rig)).toHaveLength(1);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);
