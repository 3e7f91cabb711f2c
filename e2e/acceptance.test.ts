import type { CarerApp } from './support/carerApp';
import { todayAt } from './support/midday';
import { visit } from './support/plan';
import { expect, test } from './support/test';

/** Taps each button at its time of day. */
async function workAt(app: CarerApp, taps: Record<string, string>) {
  for (const [time, button] of Object.entries(taps)) {
    await expect(app.button(button)).toBeEnabled();
    await app.page.clock.setFixedTime(todayAt(time));
    await app.tap(button);
  }
}

test('1. Empty day', async ({ phoneOf }) => {
  const cem = await phoneOf('cem');
  await expect(cem.text('No assignments planned for this day.')).toBeVisible();
});

test('2. Office-created assignment', async ({ anna, office }) => {
  // Without the socket, which would bring the assignment before the carer asks for it.
  await anna.page.routeWebSocket(/\/chat/, (socket) => socket.close());
  await anna.page.reload();
  await anna.tap('Refresh');
  await expect(anna.button('Refresh')).toBeEnabled();

  await office.import({ assignments: [visit('a-new', 'hans', '15:00')] });
  await expect(anna.row('Hans Probe')).toBeHidden();
  await anna.tap('Refresh');
  await expect(anna.row('Hans Probe', 'Planned')).toBeVisible();
});

test('3. End without services', async ({ anna }) => {
  await anna.tap('Start', 'End');
  await expect(anna.text('Record at least one service')).toBeVisible();
  await expect(anna.text('In progress')).toBeVisible();
});

test('4. Break pauses work', async ({ anna }) => {
  await anna.tap('Start shift', 'Start', 'Back', 'Start break');
  await expect(anna.row('Gisela Muster', 'Paused')).toBeVisible();
  await expect(anna.text('On break')).toBeVisible();
});

test('5. Worked time', async ({ anna }) => {
  await workAt(anna, {
    '08:00': 'Start shift',
    '10:00': 'Start break',
    '10:20': 'End break',
    '12:00': 'Start break',
    '12:15': 'End break',
    '14:30': 'End shift',
  });
  const summary = anna.control('dialog', 'Shift ended');
  await expect(summary).toContainText(/5\sh\s55\smin\s*Worked time/);
  await expect(summary).not.toContainText('Break warning');
});

test('6. Break warning', async ({ anna, office }) => {
  await workAt(anna, {
    '08:00': 'Start shift',
    '10:00': 'Start break',
    '10:10': 'End break',
    '14:30': 'End shift',
  });
  await expect(anna.control('dialog', 'Shift ended')).toContainText('Break warning');
  await anna.tap('Done');
  await expect(anna.text('Off duty')).toBeVisible();
  await expect
    .poll(async () => (await office.feed('timeEntry')).at(-1)?.data)
    .toMatchObject({ entry: { kind: 'shift', start: todayAt('08:00'), end: todayAt('14:30') } });
});

test('7. Signature required fields', async ({ anna }) => {
  await anna.goOffline();
  await anna.tap('Start', 'All as planned', 'End', 'Sign');
  await expect(anna.button('Confirm')).toBeDisabled();
  await anna.control('img', 'Signature pad').click();
  await expect(anna.button('Confirm')).toBeDisabled();

  await anna.control('radio', 'Representative').click();
  await anna.draw();
  await expect(anna.button('Confirm')).toBeDisabled();
  await anna.control('textbox', 'Signer name').fill('Karl Muster');
  await anna.tap('Confirm');

  await expect(anna.text('Signed').first()).toBeVisible();
  await expect(anna.text(/Karl Muster/)).toBeVisible();
  await expect(anna.text('Insulin injection')).toBeVisible();
  await expect(anna.page.getByRole('checkbox', { disabled: false })).toHaveCount(0);
  await expect(anna.button(/^(More|Less|Add unplanned|Edit)/)).toHaveCount(0);
});

test('8. Offline signing', async ({ anna }) => {
  await anna.goOffline();
  await anna.recordNextVisit();
  await anna.tap(/^Sync status/);
  await expect(anna.text(/^1\spending$/)).toBeVisible();
  await anna.goOnline();
  await expect(anna.text(/^0\spending$/)).toBeVisible();
  await anna.tap('Back');
  await expect(anna.row('Gisela Muster', 'Transmitted')).toBeVisible();
});

test('9. Takeover race', async ({ anna, phoneOf }) => {
  const cem = await phoneOf('cem');
  for (const carer of [anna, cem]) await carer.tap('Take over', 'Take over Erika Mustermann');
  await cem.tap('Take over');
  await expect(cem.text('Erika Mustermann is now in your plan')).toBeVisible();
  await cem.tap('Back');
  await expect(cem.row('Erika Mustermann', 'Planned')).toBeVisible();

  await anna.tap('Take over');
  await expect(anna.text('Already taken over or changed')).toBeVisible();
  await anna.tap('Back', 'Refresh');
  await expect(anna.row('Otto Normal')).toBeVisible();
  await expect(anna.row('Erika Mustermann')).toBeHidden();
});

test('10. Task done', async ({ anna, office }) => {
  await anna.goOffline();
  await anna.openTab('Tasks');
  await anna.tap(/^Collect the prescription/);
  await anna.control('textbox', 'Comment (optional)').fill('It is in the letterbox');
  await anna.tap('Mark done');
  await expect(anna.control('heading', 'Done')).toBeVisible();
  await expect(anna.control('heading', 'Open')).toBeHidden();

  await anna.goOnline();
  await expect
    .poll(() => office.feed('task'))
    .toMatchObject([{ entityId: 'task-1', data: { comment: 'It is in the letterbox' } }]);
});

test('11. Chat offline', async ({ anna, phoneOf }) => {
  const draft = anna.control('textbox', 'Message');
  await anna.openTab('Chat');
  await anna.tap(/^Team north/);
  await draft.fill('Running ten minutes late');
  await anna.goOffline();
  await expect(anna.text(/^Chat needs a connection/)).toBeVisible();

  await anna.page.reload();
  await anna.openTab('Chat');
  await expect(anna.text(/^Chat needs a connection/)).toBeVisible();
  await anna.tap(/^Team north/);
  await expect(draft).toHaveValue('Running ten minutes late');

  const ben = await phoneOf('ben');
  await ben.openTab('Chat');
  await ben.tap(/^Team north/);
  await anna.goOnline();
  await anna.tap('Send');
  await expect(ben.text('Running ten minutes late')).toHaveCount(1);
  await expect(draft).toHaveValue('');
});

test('12. Sign-out blocked', async ({ anna }) => {
  await anna.goOffline();
  await anna.tap('Start shift', 'Start', 'Back', 'Settings', 'Sign out');
  await expect(anna.text(/cannot sign out yet: 2 pending records/)).toBeVisible();

  await anna.goOnline();
  await expect(anna.text(/cannot sign out yet/)).toBeHidden();
  await anna.tap('Sign out', 'Sign out anyway');
  await expect(anna.button('Sign in')).toBeVisible();
  await expect
    .poll(() => anna.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Muster|Gartenstraße|Token/);
});
