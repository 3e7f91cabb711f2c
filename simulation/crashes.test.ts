import { HOUR, MINUTE, noteAssignment, SECOND } from '@social-care-shift/core';
import type { Carer } from './rig/carer';
import { sleep } from './rig/time';
import { billableVisits, NOTHING_AMISS, withRig } from './testing/withRig';

const AFTER_TAPS = [
  { status: 'planned', services: 0 },
  { status: 'in_progress', services: 0 },
  { status: 'in_progress', services: 3 },
  { status: 'ended', services: 3 },
  { status: 'signed', services: 3 },
];

function progress(carer: Carer, visitId: string) {
  const { status, services } = carer.sees(visitId).record;
  return { status, services: services.length };
}

/** Resolves to the number of taps that were shown as done before the app died. */
async function tapUntilKilled(carer: Carer, visitId: string) {
  let done = 0;
  for (const tap of carer.tapsFor(visitId)) {
    if (!carer.handset.sessionManager || (await tap()) !== 'saved') break;
    done++;
    await sleep(2 * SECOND);
  }
  return done;
}

describe.each([
  ['online', true],
  ['offline', false],
])('%s', (_, hasSignal) => {
  test.each([1, 2, 3, 4])(
    'killed right after tap %i of a visit, the app has all of it and sends it',
    withRig(async (rig, taps) => {
      const anna = await rig.carerWithVisits('anna', 1);
      anna.handset.setSignal(hasSignal);
      await anna.visit('visit-1', taps - 1);
      expect(await anna.tapsFor('visit-1')[taps - 1]!()).toBe('saved');

      anna.handset.setSignal(false);
      await anna.handset.launch();
      expect(progress(anna, 'visit-1')).toEqual(AFTER_TAPS[taps]);

      anna.handset.setSignal(true);
      await anna.waitUntilSent();
      expect(await rig.office.records('visit-1')).toMatchObject([
        { payload: { status: AFTER_TAPS[taps]!.status } },
      ]);
      expect(await rig.audit()).toEqual(NOTHING_AMISS);
    }),
  );

  test(
    'killed between any two writes, from Start to the acknowledgement, a visit is billed once',
    withRig(async (rig) => {
      const anna = await rig.carerWithVisits('anna', 30);
      const { handset } = anna;
      const visits: string[] = [];
      for (let writes = 0, wasKilled = true; wasKilled; writes++) {
        const id = `visit-${writes + 1}`;
        visits.push(id);
        await handset.launch();
        await sleep(SECOND);
        handset.setSignal(hasSignal);
        handset.killAfterWrites(writes);
        const done = await tapUntilKilled(anna, id);
        handset.setSignal(true);
        await sleep(5 * SECOND);
        wasKilled = !handset.sessionManager;

        handset.disk.fuse = undefined;
        handset.setSignal(false);
        await handset.launch();
        // The tap that the kill cut off is there in full, or not at all.
        expect(AFTER_TAPS.slice(done, done + 2)).toContainEqual(progress(anna, id));
        if (anna.sees(id).record.status !== 'signed') {
          for (const tap of anna.tapsFor(id).slice(done)) await tap();
        }
        handset.setSignal(true);
        await anna.waitUntilSent();
        expect(anna.sees(id).status).toBe('transmitted');
      }

      expect(visits.length).toBeGreaterThan(7);
      expect(await billableVisits(rig)).toEqual(visits);
      expect(await rig.audit()).toEqual(NOTHING_AMISS);
      handset.kill();
      await sleep(48 * HOUR);
      await handset.launch();
      await sleep(SECOND);
      expect(handset.disk.text).not.toContain('<svg');
    }),
  );
});

describe('when storage is full', () => {
  test(
    'no tap reports success, nothing stored is overwritten, and the work is sent from memory',
    withRig(async (rig) => {
      const anna = await rig.carerWithVisits('anna', 2);
      const { disk } = anna.handset;
      anna.handset.setSignal(false);
      await anna.visit('visit-1');
      const stored = disk.text;

      disk.capacity = stored.length;
      expect(await anna.visit('visit-2')).toEqual(Array(4).fill('not_saved'));
      expect(anna.state.runtime.saveFailed).toBe(true);
      expect(disk.text).toBe(stored);

      anna.handset.setSignal(true);
      await anna.waitUntilSent();
      expect(await billableVisits(rig)).toEqual(['visit-1', 'visit-2']);

      disk.capacity = Infinity;
      await sleep(MINUTE);
      expect(anna.state.runtime.saveFailed).toBe(false);
    }),
  );

  test(
    'what is saved after a restart reaches the office beside what was sent from memory',
    withRig(async (rig) => {
      const anna = await rig.carerWithVisits('anna', 1);
      const { handset } = anna;
      await anna.visit('visit-1', 1);
      handset.disk.capacity = 0;
      handset.clockOffset = HOUR;
      await handset.launch();
      expect(await anna.tap(noteAssignment('visit-1', 'From memory'))).toBe('not_saved');
      await anna.waitUntilSent();

      handset.kill();
      handset.disk.capacity = Infinity;
      handset.clockOffset = 0;
      await handset.launch();
      expect(await anna.tap(noteAssignment('visit-1', 'Saved'))).toBe('saved');
      await anna.waitUntilSent();

      expect((await rig.office.feed()).slice(-2)).toMatchObject([
        { type: 'assignment', data: { note: 'From memory' } },
        { type: 'conflict', data: { payload: { note: 'Saved' } } },
      ]);
    }),
  );
});

describe('at start-up', () => {
  const withUnsentWork = (story: (anna: Carer, stored: string) => Promise<void>) =>
    withRig(async (rig) => {
      const anna = await rig.carerWithVisits('anna', 2);
      anna.handset.setSignal(false);
      await anna.visit('visit-1');
      await anna.visit('visit-2', 2);
      anna.handset.kill();
      anna.handset.setSignal(true);

      await story(anna, anna.handset.disk.text);

      await anna.waitUntilSent();
      expect(await billableVisits(rig)).toEqual(['visit-1']);
      expect(await rig.audit()).toEqual(NOTHING_AMISS);
    });
  const phase = ({ handset }: Carer) => handset.sessionManager?.store.getState().phase;

  test(
    'a slow read is waited for',
    withUnsentWork(async (anna, stored) => {
      const { disk } = anna.handset;
      disk.before = (operation, key) =>
        operation === 'read' && /journal/.test(key) && sleep(MINUTE);
      const launch = anna.handset.launch();
      await sleep(59 * SECOND);
      expect([phase(anna), disk.text]).toEqual(['starting', stored]);
      await launch;
    }),
  );

  test(
    'a failed read is reported, overwrites nothing, and can be tried again',
    withUnsentWork(async (anna, stored) => {
      const { disk } = anna.handset;
      disk.before = (_, key) => /journal/.test(key) && Promise.reject(new Error('I/O error'));
      await anna.handset.launch();
      await sleep(HOUR);
      expect([phase(anna), disk.text]).toEqual(['unreadable', stored]);

      disk.before = () => undefined;
      await anna.handset.sessionManager?.start();
    }),
  );

  test(
    'half a text is reported and overwrites nothing',
    withUnsentWork(async (anna) => {
      const { disk } = anna.handset;
      const [key, whole] = [...disk.items].find(([key]) => /journal/.test(key))!;
      disk.items.set(key, whole.slice(0, whole.length / 2));
      const stored = disk.text;
      await anna.handset.launch();
      await sleep(HOUR);
      expect([phase(anna), disk.text]).toEqual(['unreadable', stored]);

      disk.items.set(key, whole);
      await anna.handset.sessionManager?.start();
    }),
  );
});

test.each([
  ['before', 3],
  ['after', 4],
])(
  'the office gets the signature if the main key is lost %s signing, when earlier states were sent',
  withRig(async (rig, _, taps) => {
    const anna = await rig.carerWithVisits('anna', 1);
    const { handset } = anna;
    await anna.visit('visit-1', 3);
    handset.setSignal(false);
    if (taps === 4) await anna.sign('visit-1');

    handset.kill();
    handset.disk.items.delete([...handset.disk.items.keys()].find((key) => /journal/.test(key))!);
    handset.setSignal(true);
    await handset.launch();
    await sleep(SECOND);
    if (taps === 3) expect(await anna.sign('visit-1')).toBe('saved');
    await anna.waitUntilSent();

    expect(await billableVisits(rig)).toEqual(['visit-1']);
    expect(await rig.audit()).toEqual(NOTHING_AMISS);
  }),
);
