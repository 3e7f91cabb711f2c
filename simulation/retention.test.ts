import {
  endShift,
  HOUR,
  markMissed,
  SECOND,
  startActivity,
  startShift,
} from '@social-care-shift/core';
import { selectTasks } from '../app/src/store/tasks.selectors';
import type { Carer } from './rig/carer';
import { CLIENTS, plannedVisit } from './rig/plan';
import { sleep } from './rig/time';
import { billableVisits, withRig } from './testing/withRig';

const DAY = 24 * HOUR;

jest.setTimeout(120_000);

function clientDataOn({ handset }: Carer) {
  return [...new Set(CLIENTS.flatMap((client) => Object.values(client)))].filter((text) =>
    handset.disk.text.includes(text),
  );
}

test(
  'storage does not grow in ninety days of ordinary work',
  withRig(async (rig) => {
    const anna = rig.carer('anna');
    const firstMorning = Date.now();
    const sizes: number[] = [];
    for (let day = 1; day <= 90; day++) {
      const visits = await rig.office.plan('anna', 2);
      await rig.office.assignTask('anna');
      await (day === 1 ? anna.signIn() : anna.handset.launch());
      await sleep(5 * SECOND);
      anna.handset.setSignal(false);
      await anna.tap(startShift);
      for (const id of visits) {
        await anna.tap(startActivity('travel'));
        await anna.visit(id);
      }
      const task = selectTasks(anna.state).find(({ status }) => status === 'open');
      await anna.completeTask(task!, 'Done');
      await anna.tap(endShift);
      anna.handset.setSignal(true);
      await anna.waitUntilSent();
      anna.handset.kill();
      sizes.push(anna.handset.disk.text.length);
      // A little later each day, so that no item is exactly 48 hours old.
      await sleep(firstMorning + day * (DAY + 30 * SECOND) - Date.now());
    }

    expect(await billableVisits(rig)).toHaveLength(180);
    // Only ids get longer.
    expect(Math.max(...sizes)).toBeLessThan(sizes[19]! * 1.02);
  }),
);

test(
  'signing out leaves no client data',
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 3);
    await anna.visit('visit-1');
    await anna.visit('visit-2', 2);
    expect(clientDataOn(anna)).toContain('Gartenstraße 3');

    expect(await anna.handset.sessionManager?.signOut()).toBe('signed_out');
    await sleep(HOUR);
    expect([...anna.handset.disk.items.keys()]).toEqual(['device']);
    expect(clientDataOn(anna)).toEqual([]);
  }),
);

test(
  'two days on, only the ids and names on unfinished and unsent records are left of the clients',
  withRig(async (rig) => {
    const anna = await rig.carerWithVisits('anna', 4);
    await anna.visit('visit-1');
    await anna.visit('visit-2', 3);
    anna.handset.setSignal(false);
    await anna.visit('visit-3');
    anna.handset.kill();

    await sleep(2 * DAY);
    await anna.handset.launch();
    await sleep(HOUR);
    expect(clientDataOn(anna)).toEqual(['client-2', 'Client No. 2.', 'client-3', 'Client No. 3.']);
  }),
);

test(
  'a missed visit that is planned again for the next day is started without a conflict',
  withRig(async (rig) => {
    const yesterday = await rig.carerWithVisits('anna', 1);
    await yesterday.tap(markMissed('visit-1', yesterday.sees('visit-1').copy, 'nobody_opened'));
    await sleep(DAY);
    await rig.office.change('visit-1', plannedVisit(1, 'anna', Date.now()));

    const anna = rig.carer('anna');
    await anna.signIn();
    await anna.tap(startShift);
    await anna.waitUntilSent();
    await anna.visit('visit-1');

    expect(await billableVisits(rig)).toEqual(['visit-1']);
    expect((await rig.office.feed()).map(({ type }) => type)).not.toContain('conflict');
  }),
);

test(
  'a done task stays done when a clock that was a week behind is put right',
  withRig(async (rig) => {
    await rig.office.assignTask('anna');
    const anna = await rig.carerWithVisits('anna', 1);
    anna.handset.link.fateOf = ({ items }) => (items.length > 0 ? 'delivered' : 'unavailable');
    anna.handset.clockOffset = -7 * DAY;
    await anna.completeTask(selectTasks(anna.state)[0], 'Collected');
    await anna.waitUntilSent();

    anna.handset.clockOffset = 0;
    await anna.handset.launch();
    await sleep(SECOND);
    expect(selectTasks(anna.state)).toMatchObject([{ status: 'done', comment: 'Collected' }]);
  }),
);
