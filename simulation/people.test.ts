import {
  endAssignment,
  endShift,
  HOUR,
  MINUTE,
  recordAllAsPlanned,
  SECOND,
  startBreak,
  startShift,
  workStatus,
} from '@social-care-shift/core';
import { selectAssignment } from '../app/src/store/assignments.selectors';
import { CATALOGUE, type PlannedVisit } from './rig/plan';
import { sleep } from './rig/time';
import { billableVisits, NOTHING_AMISS, withRig } from './testing/withRig';

test(
  "after Anna's session expires, Ben neither sees nor sends her records, and they go on her return",
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 2);
    const { handset } = anna;
    handset.setSignal(false);
    await anna.tap(startShift);
    await anna.visit('visit-1');
    await anna.visit('visit-2');
    handset.kill();
    await sleep(15 * 24 * HOUR);
    handset.setSignal(true);
    await handset.launch();
    await sleep(5 * SECOND);
    expect(handset.sessionManager?.store.getState()).toMatchObject({
      phase: 'signed_out',
      waiting: { own: 3 },
    });

    const ben = rig.carer('ben', handset);
    await rig.office.plan('ben', 1);
    await ben.signIn();
    expect(ben.outbox).toEqual([]);
    expect(workStatus(ben.state.journal.work)).toBe('off');
    expect(selectAssignment(ben.state, 'visit-1')).toBeUndefined();
    await ben.visit('visit-3');
    expect(await handset.sessionManager?.signOut()).toBe('signed_out');
    expect(handset.sessionManager?.store.getState().waiting.others).toBe(3);
    expect((await rig.office.feed()).filter(({ employeeId }) => employeeId !== 'ben')).toEqual([]);

    await anna.signIn();
    await anna.waitUntilSent();
    expect(await billableVisits(rig)).toEqual(['visit-3', 'visit-1', 'visit-2']);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);

test.each<[string, Partial<PlannedVisit>]>([
  ['cancelled', { cancelled: true }],
  ['reassigned', { ownerEmployeeId: 'ben' }],
])(
  'a visit that was done offline and %s meanwhile stays on the phone, is accepted and is flagged',
  withRig(async (rig, flag, change) => {
    const anna = await rig.carerWithVisits('anna', 1);
    const { link } = anna.handset;
    anna.handset.setSignal(false);
    await anna.visit('visit-1', 4, MINUTE);
    await rig.office.change('visit-1', change);

    // The new plan gets in before the record gets out.
    link.fateOf = ({ items }) => (items.length > 0 ? 'unavailable' : 'delivered');
    anna.handset.setSignal(true);
    await anna.refresh();
    expect(anna.sees('visit-1').status).toBe('signed');

    link.fateOf = () => 'delivered';
    await anna.waitUntilSent();
    expect(anna.sees('visit-1').status).toBe('transmitted');
    expect(await rig.office.feed()).toMatchObject([{ billable: true, flags: [flag] }]);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);

test(
  'a replacement phone shows the open shift and the finished visits, and carries on',
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 3);
    await anna.tap(startShift);
    await anna.visit('visit-1');
    await anna.visit('visit-2', 2);
    anna.handset.kill();

    anna.handset = rig.newHandset();
    await anna.signIn();
    expect(workStatus(anna.state.journal.work)).toBe('working');
    expect(['visit-1', 'visit-2', 'visit-3'].map((id) => anna.sees(id).status)).toEqual([
      'transmitted',
      'in_progress',
      'planned',
    ]);

    await anna.tap(endAssignment('visit-2'));
    await anna.sign('visit-2');
    await anna.visit('visit-3');
    await anna.tap(endShift);
    await anna.waitUntilSent();
    expect(await billableVisits(rig)).toEqual(['visit-1', 'visit-2', 'visit-3']);
    const shifts = (await rig.office.feed()).filter(({ type }) => type === 'timeEntry');
    expect(new Set(shifts.map(({ entityId }) => entityId)).size).toBe(1);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);

test(
  'an old phone that is switched on again does not end what is running on its replacement',
  withRig(async (rig) => {
    const before = await rig.carerWithVisits('anna', 1);
    before.handset.setSignal(false);
    await before.tap(startShift);
    await before.tap(startBreak);
    before.handset.kill();

    await sleep(HOUR);
    const anna = rig.carer('anna');
    await anna.signIn();
    await anna.tap(startShift);
    await anna.visit('visit-1', 1);

    before.handset.setSignal(true);
    await before.handset.launch();
    await sleep(11 * MINUTE);

    const running = Object.values(anna.state.journal.work.entries).filter(({ end }) => !end);
    expect(running).toMatchObject([{ kind: 'shift' }]);
    expect(await rig.office.records('visit-1')).toMatchObject([
      { payload: { status: 'in_progress' } },
    ]);
  }),
);

test(
  'with the clock set back an hour during a visit, it is ended, signed and accepted, with a banner',
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 1);
    anna.handset.setSignal(false);
    await anna.visit('visit-1', 1, 20 * MINUTE);

    anna.handset.clockOffset = -HOUR;
    expect(await anna.tap(recordAllAsPlanned('visit-1', CATALOGUE))).toBe('saved');
    expect(await anna.tap(endAssignment('visit-1'))).toBe('saved');
    expect(await anna.sign('visit-1')).toBe('saved');
    expect(anna.state.runtime.clockSkewed).toBe(false);

    anna.handset.setSignal(true);
    await sleep(5 * SECOND);
    expect(anna.sees('visit-1').status).toBe('transmitted');
    expect(anna.state.runtime.clockSkewed).toBe(true);
    expect(await rig.office.feed()).toMatchObject([
      { billable: true, flags: ['clock_adjusted', 'too_short'] },
    ]);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);
