import { HOUR, SECOND } from '@social-care-shift/core';
import type { Carer } from './rig/carer';
import type { Handset } from './rig/handset';
import type { Rig } from './rig/rig';
import { sleep } from './rig/time';
import { billableVisits, NOTHING_AMISS, withRig } from './testing/withRig';

/** The system loads the app for it, without screens, unless that is still in memory. */
const runTask = (handset: Handset) => (handset.sessionManager ?? handset.boot()).sendInBackground();
const phase = ({ handset }: Carer) => handset.sessionManager?.store.getState().phase;

describe.each(['android', 'ios'] as const)('on %s, the background task', (platform) => {
  /** Anna has signed her first visit in a dead spot. */
  const afterDeadSpot = <Args extends unknown[]>(
    story: (anna: Carer, rig: Rig, ...args: Args) => Promise<void>,
  ) =>
    withRig(
      async (rig, ...args: Args) => {
        const anna = await rig.carerWithVisits('anna', 2);
        anna.handset.setSignal(false);
        await anna.visit('visit-1');
        await story(anna, rig, ...args);
        expect(await billableVisits(rig)).toContain('visit-1');
        expect(await rig.audit()).toEqual(NOTHING_AMISS);
      },
      { platforms: [platform] },
    );

  async function closeFor(time: number, { handset }: Carer) {
    handset.kill();
    await sleep(time);
    handset.setSignal(true);
    handset.link.log.length = 0;
  }

  test(
    'sends what a closed app has left, keeps the renewed tokens, and then stays silent',
    afterDeadSpot(async (anna, rig) => {
      const { handset } = anna;
      await closeFor(20 * HOUR, anna);
      await runTask(handset);
      expect(await billableVisits(rig)).toEqual(['visit-1']);

      await closeFor(HOUR, anna);
      await runTask(handset);
      expect(handset.link.log).toEqual([]);

      await handset.launch();
      expect(anna.outbox).toEqual([]);
      expect(await anna.session.syncNow()).toBe(true);
    }),
  );

  test(
    'uses the session of an app that is still in memory and has not heard of the signal',
    afterDeadSpot(async (anna) => {
      const { handset, session } = anna;
      handset.setSignal(true, false);
      await runTask(handset);
      expect(anna.session).toBe(session);
    }),
  );

  test(
    'outlasts a request that was lost on the way into the pocket',
    afterDeadSpot(async ({ handset }) => {
      handset.link.fateOf = () => 'request_lost';
      handset.setSignal(true);
      await sleep(SECOND);
      handset.link.fateOf = () => 'delivered';
      await runTask(handset);
      handset.kill();
    }),
  );

  test.each([0, 5, 15, 100, 250])(
    'shares storage and tokens with an app that is opened %i ms into it',
    afterDeadSpot(async (anna, rig, delay: number) => {
      const { handset } = anna;
      await closeFor(2 * HOUR, anna);
      const task = runTask(handset);
      await sleep(delay);
      await handset.sessionManager?.start();
      await Promise.all([task, anna.visit('visit-2')]);

      const sent = handset.link.posts.flatMap(({ items }) => items);
      expect(sent.filter(({ entityId }) => entityId === 'visit-1')).toHaveLength(1);
      expect(handset.link.callsTo('/auth/refresh')).toHaveLength(1);
      expect(await billableVisits(rig)).toEqual(['visit-1', 'visit-2']);
    }),
  );

  const locked = () => Promise.reject(new Error('The phone has not been unlocked yet'));

  test.each([
    'its storage fails',
    'one record fails',
    'its keychain fails',
    'its keychain is blank',
  ])(
    'leaves a locked phone untouched if %s',
    afterDeadSpot(async (anna, _, how: string) => {
      const { handset } = anna;
      const { disk, keychain, link } = handset;
      await closeFor(2 * HOUR, anna);
      const secrets = [...keychain.items];
      if (how === 'its keychain is blank') keychain.items.clear();
      if (how === 'its keychain fails') keychain.before = (access) => access === 'read' && locked();
      if (how === 'its storage fails')
        disk.before = (access) => /read|list/.test(access) && locked();
      if (how === 'one record fails')
        disk.before = (_, key) => key.includes('/sealed/') && locked();
      const stored = [disk.text, keychain.text];

      await runTask(handset);
      await sleep(HOUR);
      expect([disk.text, keychain.text]).toEqual(stored);
      expect([phase(anna), link.log]).toEqual(['starting', []]);

      for (const [key, value] of secrets) keychain.items.set(key, value);
      disk.before = keychain.before = () => undefined;
      await runTask(handset);
    }),
  );
});
