import { endShift, HOUR, MINUTE, SECOND, startShift, workStatus } from '@social-care-shift/core';
import { selectTasks } from '../app/src/store/tasks.selectors';
import type { Carer } from './rig/carer';
import type { Rig } from './rig/rig';
import { sleep } from './rig/time';
import { billableVisits, NOTHING_AMISS, withRig } from './testing/withRig';

/** The backup has an open shift. The rest of the day is sent, and then lost to the restore. */
async function dayLostToRestore(rig: Rig): Promise<Carer> {
  const anna = await rig.carerWithVisits('anna', 2);
  await anna.tap(startShift);
  await anna.waitUntilSent();
  await rig.archive.backUp();

  await rig.office.plan('anna', 1);
  await rig.office.assignTask('anna');
  await anna.refresh();
  for (const id of rig.office.visits.keys()) await anna.visit(id);
  await anna.completeTask(selectTasks(anna.state)[0]!, 'Done');
  await anna.tap(endShift);
  await anna.waitUntilSent();
  await rig.archive.restore();
  expect(await billableVisits(rig)).toEqual([]);
  return anna;
}

async function expectAllBack(rig: Rig, anna: Carer) {
  expect(await billableVisits(rig)).toEqual(['visit-1', 'visit-2', 'visit-3']);
  expect(await rig.audit()).toEqual(NOTHING_AMISS);
  expect(anna.outbox).toEqual([]);
}

test(
  'a phone that lies idle puts back what a restore took, once, with its strokes and its ids',
  withRig(async (rig) => {
    const anna = await dayLostToRestore(rig);
    const { link } = anna.handset;
    const before = link.posts;
    await sleep(HOUR);

    await expectAllBack(rig, anna);
    const resent = link.posts.slice(before.length).flatMap(({ items }) => items);
    expect(resent).toHaveLength(5);
    expect(before.flatMap(({ items }) => items)).toEqual(expect.arrayContaining(resent));
    expect(await rig.office.records('visit-3')).toMatchObject([
      {
        flags: expect.arrayContaining(['not_in_plan']),
        payload: { signature: { strokesSvg: expect.stringContaining('<svg') } },
      },
    ]);
  }),
);

test(
  'opened 47 hours later, it does so too, and does not take up its own old open shift',
  withRig(async (rig) => {
    const anna = await dayLostToRestore(rig);
    anna.handset.kill();
    await sleep(47 * HOUR);
    await anna.handset.launch();
    await sleep(10 * SECOND);
    await expectAllBack(rig, anna);
    expect(workStatus(anna.state.journal.work)).toBe('off');
  }),
);

test(
  'a new record that is sent before any refresh does not hide the loss',
  withRig(async (rig) => {
    const anna = await dayLostToRestore(rig);
    anna.handset.link.fateOf = ({ path }) => (path === '/tours' ? 'no_signal' : 'delivered');
    await anna.tap(startShift);
    await anna.waitUntilSent();
    await expectAllBack(rig, anna);
  }),
);

test.each([0, 1, 2, 3])(
  'killed after %i writes of putting it back, the app finishes at its next start',
  withRig(async (rig, writes) => {
    const anna = await dayLostToRestore(rig);
    anna.handset.killAfterWrites(writes);
    await sleep(6 * MINUTE);
    anna.handset.disk.fuse = undefined;
    await anna.handset.launch();
    await sleep(10 * SECOND);
    await expectAllBack(rig, anna);
  }),
);

test(
  'a restore that forces a new sign-in is noticed, although a colleague has refilled the feed',
  withRig(async (rig) => {
    const ben = await rig.carerWithVisits('ben', 2);
    await rig.archive.backUp();
    const anna = await rig.carerWithVisits('anna', 1);
    await anna.visit('visit-3');
    await rig.archive.restore();
    await ben.visit('visit-1');
    await ben.visit('visit-2');
    await sleep(5 * MINUTE);
    expect(anna.isSignedIn).toBe(false);

    await anna.signIn();
    await anna.waitUntilSent();
    await expectAllBack(rig, anna);
  }),
);

test.each([false, true])(
  "a visit that the backup has as a colleague's is refused, and accepted once the plan is sent again (signed out meanwhile: %s)",
  withRig(async (rig, signsOut) => {
    const anna = await rig.carerWithVisits('anna', 0);
    await rig.office.plan('ben', 1);
    await rig.archive.backUp();
    const giveToAnna = () => rig.office.change('visit-1', { ownerEmployeeId: 'anna' });
    await giveToAnna();
    await anna.refresh();
    await anna.visit('visit-1');
    await rig.archive.restore();
    await sleep(HOUR);
    expect(anna.sees('visit-1').rejection).toMatchObject({ cause: 'refused' });
    expect(await rig.office.feed()).toMatchObject([{ type: 'refused' }]);

    if (signsOut) expect(await anna.handset.sessionManager?.signOut()).toBe('signed_out');
    await giveToAnna();
    if (signsOut) await anna.signIn();
    await sleep(6 * MINUTE);
    expect(await billableVisits(rig)).toEqual(['visit-1']);
    expect(anna.sees('visit-1').status).toBe('transmitted');
  }),
);

test.each([false, true])(
  'sending again reopens nothing that a second phone has finished (restarted meanwhile: %s)',
  withRig(async (rig, isRestarted) => {
    const [anna, spare] = [await rig.carerWithVisits('anna', 1), rig.carer('anna')];
    await spare.signIn();
    await rig.archive.backUp();
    await anna.tap(startShift);
    await anna.visit('visit-1', 1);
    await spare.refresh();
    await spare.visit('visit-1');
    await spare.tap(endShift);
    await spare.waitUntilSent();
    await anna.refresh();
    const { handset } = anna;
    handset.kill();
    await rig.archive.restore();
    await sleep(6 * MINUTE);
    spare.handset.kill();
    await sleep(44 * HOUR);

    if (isRestarted) {
      handset.link.fateOf = ({ items }) => (items.length > 0 ? 'no_signal' : 'delivered');
      await handset.launch();
      await sleep(10 * SECOND);
      expect(anna.outbox).toHaveLength(2);
      handset.link.fateOf = () => 'delivered';
    }
    await handset.launch();
    await sleep(10 * SECOND);
    const { work, origins, outbox } = anna.state.journal;
    expect([work.records, work.entries, origins, outbox]).toEqual([{}, {}, {}, []]);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);
