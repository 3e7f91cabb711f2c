import {
  DAY,
  editTime,
  endShift,
  HOUR,
  MINUTE,
  pauseAssignment,
  SECOND,
  setService,
  startAssignment,
  startShift,
  undoStart,
  workStatus,
} from '@social-care-shift/core';
import { selectUnfinishedAssignments } from '../app/src/store/assignments.selectors';
import { wronglyShownOpen } from './oracle/shownOpen';
import type { Carer } from './rig/carer';
import { CATALOGUE, plannedVisit } from './rig/plan';
import type { Rig } from './rig/rig';
import { sleep } from './rig/time';
import { billableVisits, NOTHING_AMISS, withRig } from './testing/withRig';

const unfinished = ({ state }: Carer) => selectUnfinishedAssignments(state);
const status = ({ state }: Carer) => workStatus(state.journal.work);

/** The phone is switched off with all sent, and Anna carries on with another for a while. */
async function meanwhileElsewhere(rig: Rig, anna: Carer, work: (spare: Carer) => Promise<unknown>) {
  await anna.waitUntilSent();
  anna.handset.kill();
  const spare = rig.carer('anna');
  await spare.signIn();
  await work(spare);
  await spare.waitUntilSent();
  spare.handset.kill();
}

async function openAfter(time: number, { handset }: Carer) {
  handset.kill();
  await sleep(time);
  await handset.launch();
  await sleep(5 * SECOND);
}

describe('work that another phone finished on an earlier day', () => {
  async function dayFinishedElsewhere(rig: Rig) {
    const anna = await rig.carerWithVisits('anna', 2);
    await anna.tap(startShift);
    await anna.visit('visit-1', 1);
    await meanwhileElsewhere(rig, anna, async (spare) => {
      await spare.visit('visit-1');
      await spare.visit('visit-2');
      await spare.tap(endShift);
    });
    return anna;
  }

  test.each([1, 9])(
    'is over on a phone that is opened %i days later, and brings no client data',
    withRig(async (rig, days) => {
      const anna = await dayFinishedElsewhere(rig);
      await openAfter(days * DAY, anna);
      expect([status(anna), unfinished(anna)]).toEqual(['off', []]);
      expect(anna.handset.disk.text).not.toMatch(/Gartenstraße|Signer|Client No. 2/);

      await anna.tap(startShift);
      await sleep(HOUR);
      await anna.tap(endShift);
      await anna.waitUntilSent();
      expect((await rig.office.export('days'))[1]).toMatchObject({ worked_minutes: '60' });
      expect((await rig.office.feed()).map(({ type }) => type)).not.toContain('conflict');
    }),
  );

  test(
    'is found by the oracle until the phone has heard of it',
    withRig(async (rig) => {
      const anna = await dayFinishedElsewhere(rig);
      anna.handset.setSignal(false);
      await openAfter(DAY, anna);
      expect(await wronglyShownOpen(anna, rig.office)).toEqual([
        expect.stringContaining('assignment visit-1'),
        expect.stringContaining('timeEntry'),
      ]);
      anna.handset.setSignal(true);
      await sleep(5 * SECOND);
      expect(await wronglyShownOpen(anna, rig.office)).toEqual([]);
    }),
  );

  test(
    'is over although it began by a clock in 1970, at the cost of one request',
    withRig(async (rig) => {
      const anna = await rig.carerWithVisits('anna', 0);
      anna.handset.clockOffset = HOUR - Date.now();
      await anna.tap(startShift);
      await meanwhileElsewhere(rig, anna, (spare) => spare.tap(endShift));
      anna.handset.clockOffset = 0;
      anna.handset.link.log.length = 0;
      await openAfter(MINUTE, anna);
      const lookups = anna.handset.link.log.filter(({ path }) => path.startsWith('/states'));
      expect([status(anna), lookups.length]).toEqual(['off', 1]);
    }),
  );

  test(
    'is over although a wrong clock has filed it under another day',
    withRig(async (rig) => {
      const anna = await rig.carerWithVisits('anna', 0);
      await anna.tap(startAssignment('extra', { client: { displayName: 'A neighbour' } }));
      await anna.tap(setService('extra', CATALOGUE[0], 1));
      await anna.tap(pauseAssignment('extra'));
      await meanwhileElsewhere(rig, anna, async (spare) => {
        spare.handset.clockOffset = -7 * DAY;
        await spare.visit('extra');
      });
      await openAfter(MINUTE, anna);
      expect([await billableVisits(rig), unfinished(anna)]).toEqual([['extra'], []]);
    }),
  );

  test(
    'is over although its start was edited to before midnight',
    withRig(
      async (rig) => {
        const anna = await rig.carerWithVisits('anna', 0);
        await anna.tap(startShift);
        const [entityId] = Object.keys(anna.state.journal.work.entries);
        await meanwhileElsewhere(rig, anna, async (spare) => {
          const start = { entity: 'timeEntry', entityId, edge: 'start' } as const;
          expect(await spare.tap(editTime(start, Date.now() - 10 * MINUTE))).toBe('saved');
          await spare.tap(endShift);
        });
        await openAfter(2 * DAY, anna);
        expect(status(anna)).toBe('off');
      },
      { start: Date.parse('2027-01-11T00:05:00+01:00') },
    ),
  );

  test(
    'is over although it was discarded, or undone, moved and done on its new day',
    withRig(async (rig) => {
      const anna = await rig.carerWithVisits('anna', 1);
      await anna.visit('visit-1', 1);
      await anna.tap(startAssignment('extra', { client: { displayName: 'A neighbour' } }));
      await meanwhileElsewhere(rig, anna, async (spare) => {
        for (const id of ['visit-1', 'extra']) await spare.tap(undoStart(id));
        await rig.office.change('visit-1', plannedVisit(1, 'anna', Date.now() + 2 * DAY));
        await openAfter(2 * DAY, spare);
        await spare.visit('visit-1');
      });
      await openAfter(DAY, anna);
      expect(unfinished(anna)).toEqual([]);
    }),
  );
});

describe.each([
  ['its phone', async (anna: Carer) => anna],
  [
    'a replacement phone',
    async (anna: Carer, rig: Rig) => {
      anna.handset.kill();
      const replacement = rig.carer('anna');
      await replacement.signIn();
      return replacement;
    },
  ],
])("on %s, yesterday's unsigned visit that the office has cancelled", (_, phoneFor) => {
  async function nextDay(rig: Rig) {
    const anna = await rig.carerWithVisits('anna', 1);
    await anna.visit('visit-1', 3);
    await rig.office.change('visit-1', { cancelled: true });
    await openAfter(DAY, anna);
    return phoneFor(anna, rig);
  }

  test(
    'says so, and can be signed',
    withRig(async (rig) => {
      const anna = await nextDay(rig);
      expect(unfinished(anna)).toMatchObject([{ withdrawal: { reason: 'cancelled' } }]);
      expect(anna.handset.disk.text).not.toContain('Gartenstraße');
      await anna.sign('visit-1');
      await anna.waitUntilSent();
      expect(await billableVisits(rig)).toEqual(['visit-1']);
      expect(await rig.audit()).toEqual(NOTHING_AMISS);
    }),
  );

  test(
    'can be discarded',
    withRig(async (rig) => {
      const anna = await nextDay(rig);
      await anna.tap(undoStart('visit-1'));
      await sleep(6 * MINUTE);
      expect(unfinished(anna)).toEqual([]);
      expect(await rig.office.export('open')).toEqual([]);
    }),
  );
});

test(
  "yesterday's signed visit is not reopened by a plan that crossed it on the way",
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 1);
    anna.handset.setSignal(false);
    await anna.visit('visit-1');
    await meanwhileElsewhere(rig, anna, (spare) => spare.visit('visit-1', 1));

    const { link } = anna.handset;
    link.fateOf = ({ path }) => {
      link.roundTrip = () => (path === '/outbox' ? SECOND : 100);
      return path === '/catalogue' ? 'slow_reply' : 'delivered';
    };
    anna.handset.clockOffset = DAY;
    anna.handset.setSignal(true);
    await openAfter(0, anna);
    await sleep(30 * SECOND);
    expect([await billableVisits(rig), unfinished(anna)]).toEqual([['visit-1'], []]);
  }),
);
