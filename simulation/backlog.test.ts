import { HOUR, MINUTE, SECOND, startShift } from '@social-care-shift/core';
import type { Carer } from './rig/carer';
import { planLargeDays } from './rig/largePlan';
import type { Fate } from './rig/link';
import type { Rig } from './rig/rig';
import { sleep } from './rig/time';
import { billableVisits, NOTHING_AMISS, withRig } from './testing/withRig';

/** Thirty visits are signed without signal. After the story, each is billed once and in order. */
function withBacklog<Args extends unknown[]>(story: (anna: Carer, ...args: Args) => Promise<void>) {
  return withRig<Args>(
    async (rig, ...args) => {
      const anna = await rig.carerWithVisits('anna', 30);
      anna.handset.setSignal(false);
      for (const id of rig.office.visits.keys()) await anna.visit(id, 4, SECOND);
      await story(anna, ...args);
      expect(await billableVisits(rig)).toEqual([...rig.office.visits.keys()]);
      expect(await rig.audit()).toEqual(NOTHING_AMISS);
    },
    { strokesLength: 3000 },
  );
}

function countAttempts({ session: { store } }: Carer): { most: number } {
  const count = { most: 0 };
  store.subscribe(() => {
    for (const { attempts } of store.getState().journal.outbox)
      count.most = Math.max(count.most, attempts);
  });
  return count;
}

const sizesOfPosts = ({ handset }: Carer) => handset.link.posts.map(({ items }) => items.length);

test(
  'a backlog of thirty visits is one request, and is settled in one write',
  withBacklog(async (anna) => {
    const written: string[] = [];
    anna.handset.disk.before = (_, key) => written.push(key);
    anna.handset.setSignal(true);
    await anna.waitUntilSent();
    expect(sizesOfPosts(anna)).toEqual([30]);
    expect(written.filter((key) => !key.endsWith('/plan'))).toHaveLength(1);
  }),
);

test.each<Fate>(['request_lost', 'reply_lost', 'arrives_late', 'portal_json'])(
  'a batch that fails (%s) costs no attempt, and is followed by one item and then by more',
  withBacklog(async (anna, fate) => {
    const { link } = anna.handset;
    const attempts = countAttempts(anna);
    link.fateOf = (call) => (call === link.posts[0] ? fate : 'delivered');
    anna.handset.setSignal(true);
    await sleep(5 * MINUTE);
    expect(sizesOfPosts(anna).slice(0, 2)).toEqual([30, 1]);
    expect(link.posts.length).toBeLessThanOrEqual(7);
    expect(attempts.most).toBe(0);
  }),
);

test(
  'at 32 kbit/s a backlog drains within 90 s, beside a refresh and without a failed attempt',
  withBacklog(async (anna) => {
    const attempts = countAttempts(anna);
    anna.handset.link.throttle(32_000, 600);
    anna.handset.setSignal(true);
    await sleep(90 * SECOND);
    expect([anna.outbox, attempts.most]).toEqual([[], 0]);
  }),
);

test(
  'signal that comes a second at a time, too short for the whole backlog, still carries it',
  withBacklog(async (anna) => {
    anna.handset.link.throttle(500_000, 150);
    for (let windows = 0; windows < 10; windows++) {
      anna.handset.setSignal(true);
      await sleep(SECOND);
      anna.handset.setSignal(false);
      await sleep(MINUTE);
    }
  }),
);

async function onWeakLink(rig: Rig): Promise<Carer> {
  const anna = await rig.carerWithVisits('anna', 0);
  await planLargeDays(rig, 'anna');
  anna.handset.link.throttle(32_000, 600);
  return anna;
}

test(
  'at 32 kbit/s, a change to a plan of 60 visits with long notes and 150 services shows within 5 s',
  withRig(async (rig) => {
    const anna = await onWeakLink(rig);
    await anna.refresh();
    await rig.office.change('visit-1', { notes: 'New key' });
    void anna.refresh();
    await sleep(5 * SECOND);
    expect(anna.sees('visit-1').notes).toBe('New key');
  }),
);

test(
  'an unchanged plan is under 2 KB to fetch, is not written, and leaves the store as it is',
  withRig(async (rig) => {
    const anna = await onWeakLink(rig);
    const { link, disk } = anna.handset;
    await anna.refresh();
    await anna.tap(startShift);
    await anna.visit('visit-1');
    await anna.visit('visit-2', 2);
    await anna.refresh();
    await sleep(SECOND);

    const [before, load] = [anna.state, link.down.load];
    const touched = (disk.before = jest.fn());
    await anna.refresh();
    await sleep(SECOND);
    expect(link.down.load - load).toBeLessThan(2000);
    expect(touched).not.toHaveBeenCalled();
    expect(anna.state.plan).toBe(before.plan);
    expect(anna.state.runtime).toBe(before.runtime);
    expect(anna.state.journal.work).toBe(before.journal.work);
  }),
);

test(
  'when the gateway is back, a new record goes after the older ones, and the plan is fetched at once',
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 4);
    rig.gateway.isDown = true;
    for (const id of ['visit-1', 'visit-2', 'visit-3']) await anna.visit(id);
    await anna.visit('visit-4', 3);
    await sleep(HOUR);

    rig.gateway.isDown = false;
    await rig.office.plan('anna', 1);
    await anna.sign('visit-4');
    await sleep(2 * SECOND);
    expect(await billableVisits(rig)).toEqual(['visit-1', 'visit-2', 'visit-3', 'visit-4']);
    expect(anna.sees('visit-5').status).toBe('planned');
  }),
);
