import { HOUR, toInstant } from '@social-care-shift/core';
import { dayOf, dayPlus } from '../server/days';
import { zoneAt } from './support/midday';
import { visit } from './support/plan';
import { expect, test } from './support/test';

test('the owner of a visit learns at once who has taken it over', async ({ anna, phoneOf }) => {
  const ben = await phoneOf('ben');
  await ben.tap('Take over', 'Take over Gisela Muster', 'Take over');
  await expect(anna.text(/Ben Beispiel/)).toContainText('Gisela Muster');
  await expect(anna.row('Gisela Muster')).toBeHidden();
});

test('a takeover whose reply is lost is found to have worked', async ({ anna, office }) => {
  await anna.page.route('/takeovers', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await anna.tap('Take over', 'Take over Tour south', 'Take over');
  await expect(anna.text('Tour south is now in your plan')).toBeVisible();
  await anna.tap(/^Show /);
  await expect(anna.row('Hans Probe', 'Planned')).toBeVisible();
  expect(await office.feed('takeover')).toHaveLength(1);
});

test.describe('after midnight', () => {
  const timezoneId = zoneAt(1);
  test.use({ timezoneId });

  test("last evening's tour can be taken over, and is then on the phone", async ({
    office,
    phoneOf,
  }) => {
    const now = Date.now();
    const date = dayPlus(dayOf(now, timezoneId), -1);
    const ahead = { plannedStart: toInstant(now + HOUR), plannedEnd: toInstant(now + 2 * HOUR) };
    await office.import({
      tours: [{ id: 'night', date, name: 'Night tour', ownerEmployeeId: 'anna' }],
      assignments: [{ ...visit('night-hans', 'hans', '02:00', 'night'), ...ahead }],
    });
    const cem = await phoneOf('cem');
    await cem.tap('Take over', 'Take over Night tour', 'Take over', /^Show /);
    await expect(cem.row('Hans Probe', 'Planned')).toBeVisible();

    await cem.goOffline();
    await cem.page.reload();
    await expect(cem.row('Hans Probe', 'Planned')).toBeVisible();
  });
});

test('a thread that the office adds appears', async ({ anna, office }) => {
  await anna.openTab('Chat');
  await anna.button(/^Team north/).waitFor();
  await office.import({ threads: [{ id: 'night', title: 'Night team', memberIds: ['anna'] }] });
  await expect(anna.button(/^Night team/)).toBeVisible();
});

test('a message is read only once it has been on the screen', async ({ anna, office }) => {
  const say = (text: string) => office.command.output(['office', 'say', 'team', text]);
  await say('Good morning');
  await say(Array(80).fill('A long message').join('\n'));
  await anna.openTab('Chat');
  await anna.tap(/^Team north, 2 unread/);
  await anna.text('Good morning').scrollIntoViewIfNeeded();

  await say('The road is closed');
  await expect(anna.text('The road is closed')).toBeAttached();
  await expect(anna.text('The road is closed')).not.toBeInViewport();
  await anna.tap('Back', /^Team north, 1 unread/);
  await expect(anna.text('The road is closed')).toBeInViewport();
  await anna.tap('Back');
  await expect(anna.control('tab', 'Chat')).toBeVisible();
});
