import {
  endShift,
  HOUR,
  markMissed,
  noteEntry,
  startShift,
  undoStart,
} from '@social-care-shift/core';
import { selectTasks } from '../app/src/store/tasks.selectors';
import type { Carer } from './rig/carer';
import type { Rig } from './rig/rig';
import { sleep } from './rig/time';
import { billableVisits, LAST_EVENING_OF_A_MONTH, NOTHING_AMISS, withRig } from './testing/withRig';

/** Anna finishes the evening on one phone. What she does on the other arrives after the purge. */
async function arriveAfterPurge(rig: Rig, work: (late: Carer) => Promise<unknown>) {
  await rig.office.assignTask('anna');
  const anna = await rig.carerWithVisits('anna', 2);
  await anna.tap(startShift);
  await anna.waitUntilSent();
  const late = rig.carer('anna');
  await late.signIn();
  late.handset.setSignal(false);
  await work(late);

  await anna.visit('visit-1');
  await anna.completeTask(selectTasks(anna.state)[0], 'Done');
  await anna.tap(endShift);
  await anna.waitUntilSent();
  anna.handset.kill();
  await sleep(5 * HOUR);
  await rig.purge();
  expect(await rig.office.feed()).toEqual([]);

  late.handset.setSignal(true);
  await late.waitUntilSent();
  expect(await rig.audit()).toEqual(NOTHING_AMISS);
}

test.each<[string, (late: Carer) => Promise<unknown>]>([
  ['visit', (late) => late.visit('visit-1', 2)],
  ['shift', (late) => late.tap(noteEntry(Object.keys(late.state.journal.work.entries)[0], 'Jam'))],
  ['task', (late) => late.completeTask(selectTasks(late.state)[0], 'Pharmacy was shut')],
])(
  'another history of a purged %s reaches the office as a conflict, and reopens nothing',
  withRig(async (rig, _name, work) => {
    await arriveAfterPurge(rig, work);
    expect(await rig.office.feed()).toMatchObject([{ type: 'conflict' }]);
    expect(await rig.office.export('open')).toMatchObject([{ reason: 'conflict' }]);
  }, LAST_EVENING_OF_A_MONTH),
);

test(
  'of two purged visits that arrive signed, only the one that was never billed is',
  withRig(async (rig) => {
    await arriveAfterPurge(rig, async (late) => {
      await late.visit('visit-1');
      await late.visit('visit-2');
    });
    expect(await billableVisits(rig)).toEqual(['visit-2']);

    await rig.purge();
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }, LAST_EVENING_OF_A_MONTH),
);

test(
  'the office hears that a missed visit was taken back, also after its purge',
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 1);
    await anna.tap(markMissed('visit-1', anna.sees('visit-1').copy, 'nobody_opened'));
    await anna.waitUntilSent();
    anna.handset.setSignal(false);
    await anna.tap(undoStart('visit-1'));
    await sleep(5 * HOUR);
    await rig.purge();

    anna.handset.setSignal(true);
    await anna.waitUntilSent();
    const feed = await rig.office.feed();
    expect(feed).toMatchObject([{ type: 'assignment', data: { status: 'planned' } }]);
    expect(feed[0].data).not.toHaveProperty('missed');
    expect(await rig.office.export('open')).toEqual([]);
  }, LAST_EVENING_OF_A_MONTH),
);

test.each([true, false])(
  'a purge hides no restore from a phone, and without one brings nothing back (restored: %s)',
  withRig(async (rig, isRestored) => {
    const anna = await rig.carerWithVisits('anna', 1);
    const ben = await rig.carerWithVisits('ben', 1);
    await rig.archive.backUp();
    await anna.visit('visit-1');
    anna.handset.kill();
    if (isRestored) await rig.archive.restore();
    await ben.visit('visit-2');
    ben.handset.kill();
    await sleep(5 * HOUR);
    await rig.purge();

    await anna.handset.launch();
    await sleep(HOUR);
    expect(await billableVisits(rig)).toEqual(isRestored ? ['visit-1'] : []);
    expect(anna.handset.link.posts).toHaveLength(5);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }, LAST_EVENING_OF_A_MONTH),
);
