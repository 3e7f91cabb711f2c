import { MINUTE, SECOND } from '@social-care-shift/core';
import { CorruptionError, MANIFEST, type Platform } from './rig/asyncStorage';
import type { Carer } from './rig/carer';
import { Disk } from './rig/disk';
import type { Handset } from './rig/handset';
import { sleep } from './rig/time';
import { billableVisits, NOTHING_AMISS, withRig } from './testing/withRig';

/** Lets the next accesses fail that match, as in `write manifest.json`. */
function fail({ disk }: Handset, access: RegExp, times = 1, error = new Error('I/O error')) {
  disk.before = (operation, key) => {
    if (access.test(`${operation} ${key}`) && times-- > 0) throw error;
  };
}

const phase = ({ sessionManager }: Handset) => sessionManager?.store.getState().phase;

async function openAndTryAgain(handset: Handset) {
  await handset.launch();
  await handset.sessionManager?.start();
  await handset.sessionManager?.setLanguage('de');
}

/** Each story is given an ended visit, has it signed and shown as saved, and lets a fault pass. */
const WAYS_TO_LOSE: [Platform, string, (anna: Carer) => Promise<void>][] = [
  [
    'ios',
    'the manifest could not be written at first',
    async (anna) => {
      fail(anna.handset, /write manifest/);
      expect(await anna.sign('visit-1')).toBe('not_saved');
      await sleep(MINUTE);
      expect(anna.state.runtime.saveFailed).toBe(false);
    },
  ],
  [
    'ios',
    'it could not be read once',
    async (anna) => {
      expect(await anna.sign('visit-1')).toBe('saved');
      fail(anna.handset, /read .*sealed/);
      await openAndTryAgain(anna.handset);
    },
  ],
  [
    'ios',
    'the manifest was read as garbage once',
    async (anna) => {
      const { items } = anna.handset.disk;
      expect(await anna.sign('visit-1')).toBe('saved');
      const manifest = items.get(MANIFEST)!;
      items.set(MANIFEST, '\0');
      await anna.handset.launch();
      items.set(MANIFEST, manifest);
      await anna.handset.sessionManager?.start();
      await anna.handset.sessionManager?.setLanguage('de');
    },
  ],
  [
    'android',
    'the database did not open at first',
    async (anna) => {
      expect(await anna.sign('visit-1')).toBe('saved');
      fail(anna.handset, /list/, 2);
      await openAndTryAgain(anna.handset);
    },
  ],
  [
    'android',
    "the plan's row was found corrupt",
    async (anna) => {
      expect(await anna.sign('visit-1')).toBe('saved');
      fail(anna.handset, /read .*plan/, 1, new CorruptionError());
      await openAndTryAgain(anna.handset);
    },
  ],
];

describe.each([
  ['as published, AsyncStorage loses', false],
  ['patched, AsyncStorage keeps', true],
])('%s', (_, isPatched) => {
  test.each(WAYS_TO_LOSE)('a signed visit on %s if %s', (platform, _, story) =>
    withRig(
      async (rig) => {
        const anna = rig.carer('anna');
        const { handset } = anna;
        handset.disk.isPatched = isPatched;
        await rig.office.plan('anna', 2);
        await anna.signIn();
        handset.setSignal(false);
        await anna.visit('visit-2', 3);
        await anna.visit('visit-1', 3);

        await story(anna);

        handset.kill();
        handset.setSignal(true);
        await anna.signIn();
        await anna.waitUntilSent();
        expect(await billableVisits(rig)).toEqual(isPatched ? ['visit-1'] : []);
      },
      { platforms: [platform] },
    )(),
  );

  test(
    'a value on ios that is getting short when the app is killed',
    withRig(async () => {
      const disk = new Disk('ios');
      let isAlive = true;
      disk.isPatched = isPatched;
      const storage = disk.mount(() => isAlive);
      await storage.setItem('journal', 'long'.repeat(300));

      disk.fuse = { writes: 1, blow: () => (isAlive = false) };
      await Promise.race([storage.setItem('journal', 'short'), sleep(SECOND)]);

      expect(await disk.mount(() => true).getItem('journal')).toBe(isPatched ? 'short' : null);
    }),
  );
});

test(
  'an iPhone that is killed between any two writes of a sign-out opens, and can finish it',
  withRig(
    async (rig) => {
      const anna = await rig.carerWithVisits('anna', 20);
      const { handset } = anna;
      let writes = 0;
      for (let wasKilled = true; wasKilled; writes++) {
        await anna.visit(`visit-${writes + 1}`);
        handset.killAfterWrites(writes);
        wasKilled = (await handset.unlessKilled(handset.sessionManager!.signOut())) === 'killed';
        handset.disk.fuse = undefined;
        await handset.launch();
        expect(phase(handset)).toMatch(/^signed_(in|out)$/);
        await anna.signIn();
        await anna.waitUntilSent();
      }

      expect(writes).toBeGreaterThan(4);
      expect(await handset.sessionManager!.signOut()).toBe('signed_out');
      expect(handset.disk.text).not.toContain('account/');
      expect(await rig.audit()).toEqual(NOTHING_AMISS);
    },
    { platforms: ['ios'] },
  ),
);
