import {
  endShift,
  HOUR,
  MINUTE,
  SECOND,
  setService,
  startAssignment,
  startShift,
  undoStart,
} from '@social-care-shift/core';
import type { Carer } from './rig/carer';
import type { Fate } from './rig/link';
import { CATALOGUE } from './rig/plan';
import { sleep } from './rig/time';
import { billableVisits, NOTHING_AMISS, withRig } from './testing/withRig';

function nextCallsTo(path: string, { handset }: Carer, ...fates: Fate[]) {
  handset.link.fateOf = (call) => (call.path === path && fates.shift()) || 'delivered';
}

test(
  'an item whose reply is lost is resent under its id, and is one record',
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 1);
    anna.handset.setSignal(false);
    await anna.visit('visit-1');

    nextCallsTo('/outbox', anna, 'reply_lost');
    anna.handset.setSignal(true);
    await sleep(10 * SECOND);
    expect(await billableVisits(rig)).toEqual(['visit-1']);
    expect(anna.sees('visit-1').status).toBe('signed');

    await anna.waitUntilSent();
    const [first, ...resent] = anna.handset.link.callsTo('/outbox').flatMap(({ items }) => items);
    expect(resent).toEqual([first]);
    expect(anna.sees('visit-1').status).toBe('transmitted');
    expect(await rig.office.feed()).toHaveLength(1);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);

test(
  'one refused visit of thirty shows its reason and holds up no other, and the office has a copy',
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 30);
    const visits = [...rig.office.visits.keys()];
    anna.handset.setSignal(false);
    for (const id of visits) await anna.visit(id);

    anna.handset.link.fateOf = ({ items }) =>
      items[0]?.entityId === 'visit-1' ? 'corrupted' : 'delivered';
    anna.handset.setSignal(true);
    await anna.waitUntilSent();

    expect(await billableVisits(rig)).toEqual(visits.filter((id) => id !== 'visit-1'));
    expect(anna.outbox).toHaveLength(1);
    expect(anna.sees('visit-1')).toMatchObject({
      status: 'signed',
      rejection: { cause: 'refused', code: 'hash_mismatch', kept: true },
    });
    const { signature } = anna.sees('visit-1').record;
    expect((await rig.office.feed()).filter(({ type }) => type === 'refused')).toMatchObject([
      { entityId: 'visit-1', data: { item: { payload: { signature } } } },
    ]);
  }),
);

test(
  'after an hour of 503, opening the app three days later sends everything without a tap',
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 3);
    rig.gateway.isDown = true;
    await anna.tap(startShift);
    for (const id of rig.office.visits.keys()) await anna.visit(id);
    await sleep(HOUR);
    expect(anna.outbox.map(({ state }) => state)).toEqual(Array(4).fill('rejected'));
    anna.handset.kill();

    rig.gateway.isDown = false;
    await sleep(72 * HOUR);
    await anna.handset.launch();
    await sleep(5 * SECOND);

    expect(anna.outbox).toEqual([]);
    expect(await billableVisits(rig)).toEqual(['visit-1', 'visit-2', 'visit-3']);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);

test.each<Fate>(['portal_200', 'portal_403', 'portal_json'])(
  'behind a Wi-Fi portal (%s) nothing counts as sent or refused',
  withRig(async (rig, portal) => {
    const anna = await rig.carerWithVisits('anna', 1);
    anna.handset.link.fateOf = () => portal;
    await anna.visit('visit-1');
    await sleep(HOUR);
    expect(anna.sees('visit-1')).toMatchObject({
      status: 'signed',
      addressText: 'Gartenstraße 1',
      rejection: { cause: 'unreachable' },
    });

    anna.handset.link.fateOf = () => 'delivered';
    await anna.waitUntilSent();
    expect(anna.sees('visit-1').status).toBe('transmitted');
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);

test(
  'with an expired token, a visit goes at once, the reads share a refresh, and its loss is harmless',
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 1);
    const { link } = anna.handset;
    anna.handset.setSignal(false);
    await anna.visit('visit-1');
    await sleep(HOUR);

    nextCallsTo('/auth/refresh', anna, 'reply_lost');
    anna.handset.setSignal(true);
    await sleep(14 * SECOND);
    expect(link.callsTo('/outbox').map(({ status }) => status)).toEqual([200]);
    expect(anna.sees('visit-1').status).toBe('transmitted');
    expect(link.log.filter(({ status }) => status === 401)).toHaveLength(4);
    expect(link.callsTo('/auth/refresh')).toHaveLength(1);

    await sleep(5 * MINUTE);
    expect(link.callsTo('/auth/refresh').map(({ status }) => status)).toEqual([undefined, 200]);
  }),
);

test(
  'a snapshot that arrives after its successor changes nothing',
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 1);
    await anna.visit('visit-1', 1);
    nextCallsTo('/outbox', anna, 'arrives_late');
    await anna.tap(setService('visit-1', CATALOGUE[1]!, 1));
    await sleep(SECOND);
    await anna.tap(setService('visit-1', CATALOGUE[1]!, 3));
    await sleep(5 * MINUTE);

    const [record] = await rig.office.records('visit-1');
    expect(record?.payload.services).toMatchObject([{ quantity: 3 }]);
  }),
);

test(
  'a slow refresh with an older state takes nothing back',
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 1);
    await anna.tap(startShift);
    await anna.visit('visit-1', 1);

    nextCallsTo('/tours', anna, 'slow_reply');
    const refresh = anna.refresh();
    await sleep(SECOND);
    await anna.visit('visit-1', 4, SECOND);
    await anna.tap(endShift);
    await anna.waitUntilSent();
    const { work } = anna.state.journal;
    const askedAt = Date.now();
    await refresh;

    expect(Date.now()).toBeGreaterThan(askedAt + SECOND);
    expect(anna.state.journal.work).toEqual(work);
    expect(anna.sees('visit-1').status).toBe('transmitted');
    expect(anna.outbox).toEqual([]);
  }),
);

test(
  'the office hears of a discarded extra visit that it knew only as a kept copy',
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 0);
    const { link } = anna.handset;
    link.fateOf = () => 'breakdown';
    link.cutAt = () => 0.25;
    await anna.tap(startAssignment('extra', { client: { displayName: 'A neighbour' } }));
    await sleep(SECOND);
    link.fateOf = () => 'delivered';
    await anna.tap(undoStart('extra'));
    await anna.waitUntilSent();

    expect(await rig.office.feed()).toMatchObject([
      { type: 'refused' },
      { type: 'assignment', data: { status: 'planned' } },
    ]);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);
