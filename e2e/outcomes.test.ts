import { MINUTE } from '@social-care-shift/core';
import type { Office } from './support/office';
import { todayAt } from './support/midday';
import { visit } from './support/plan';
import { expect, test } from './support/test';

const latest = (office: Office) =>
  expect.poll(async () => (await office.feed('assignment')).at(-1));

test('what End left out is shown, can be ticked or explained, and reaches the office', async ({
  anna,
  office,
}) => {
  const plannedServices = ['LK 2', '032301', 'LK 31'].map((code) => ({ code, quantity: 1 }));
  await office.import({
    assignments: [{ ...visit('a-gisela', 'gisela', '12:00', 'north'), plannedServices }],
  });
  await anna.tap('Refresh');
  await anna.text('Changed').waitFor();
  await anna.goOffline();
  await anna.tap('Start');
  await anna.control('checkbox', /^Companionship/).click();
  await anna.tap('End');
  await expect(anna.control('heading', 'Not done')).toBeInViewport();
  await anna.control('checkbox', /^Insulin/).click();
  await expect(anna.control('radiogroup', /^Reason/)).toHaveAccessibleName('Reason: Partial wash');
  await anna.control('radio', 'Client declined').click();
  await anna.sign();
  await anna.goOnline();

  await expect(anna.control('checkbox', 'Partial wash Client declined')).not.toBeChecked();
  await latest(office).toMatchObject({
    billable: true,
    data: { omitted: [{ code: 'LK 2', reason: 'client_declined' }] },
  });
  expect(await office.export('services')).toMatch(/Insulin injection/);
  expect(await office.export('services')).not.toMatch(/Partial wash/);
  expect(await office.export('open')).toMatch(/omitted.*Partial wash/);
});

test('a visit that did not take place is settled, unbilled, and open again at a new time', async ({
  anna,
  office,
}) => {
  await anna.goOffline();
  await anna.tap('Start shift', 'Start', 'Did not take place');
  await anna.control('radio', 'Nobody opened').click();
  await expect(anna.text(/^Ring the office/)).toBeVisible();
  await anna.control('textbox', 'Note (optional)').fill('Rang three times');
  await anna.tap('Save', 'Back to Today');
  await anna.page.reload();
  await expect(anna.row('Gisela Muster', 'Did not take place')).toBeVisible();
  await expect(anna.text('1 of 2 done')).toBeVisible();
  await expect(anna.text('Next · 12:40')).toBeVisible();
  await anna.tap('End shift');
  await expect(anna.control('dialog', 'Shift ended')).toContainText('1 of 2 done');
  await expect(anna.control('dialog', 'Shift ended')).not.toContainText('Gisela');
  await anna.tap('Done');

  await anna.goOnline();
  await latest(office).toMatchObject({
    data: {
      status: 'planned',
      timeEntries: [],
      missed: { reason: 'nobody_opened' },
      note: 'Rang three times',
    },
  });
  expect(await office.export('services')).not.toMatch(/Gisela/);
  expect(await office.export('open')).toMatch(/missed/);
  await office.import({ assignments: [visit('a-gisela', 'gisela', '15:00', 'north')] });
  await anna.tap('Refresh');
  await expect(anna.row('Gisela Muster', 'Planned')).toBeVisible();
});

test('starting takes "Did not take place" back, and an ended visit can be resumed', async ({
  anna,
  office,
}) => {
  await anna.tap(/^Gisela Muster/, 'Did not take place');
  await anna.control('radio', 'Client declined').click();
  await anna.tap('Save');
  await anna.button('Take back').waitFor();
  await anna.tap('Start', 'All as planned', 'End', 'Resume');
  await anna.page.clock.setSystemTime(Date.now() + 2 * MINUTE);
  await anna.tap('End');
  await anna.sign();
  await latest(office).toMatchObject({ billable: true, data: { timeEntries: [{}, {}] } });
  expect(await office.export('open')).not.toMatch(/missed|conflict/);
});

test('a visit ended at the wrong door is undone, and leaves nothing to bill', async ({
  anna,
  office,
}) => {
  await anna.tap('Start', 'All as planned', 'End');
  await latest(office).toMatchObject({ data: { status: 'ended' } });
  await expect(anna.button('Undo start')).toBeInViewport();
  await anna.tap('Undo start');
  await expect(anna.control('alertdialog', 'Undo the start for Gisela Muster?')).toContainText(
    '2 recorded services',
  );
  await anna.tap('Undo start');
  await expect(anna.text('Planned')).toBeVisible();
  await latest(office).toMatchObject({
    data: { status: 'planned', services: [], timeEntries: [] },
  });
  expect(await office.export('times')).not.toMatch(/a-gisela/);
});

test('End from a forgotten pause asks, and the office gets the chosen end', async ({
  anna,
  office,
}) => {
  await anna.page.clock.setFixedTime(todayAt('11:00'));
  await anna.tap('Start');
  await anna.page.clock.setFixedTime(todayAt('11:10'));
  await anna.tap('Pause for activity', 'Close');
  await anna.page.clock.setFixedTime(todayAt('11:35'));
  await anna.tap('All as planned', 'End');
  await expect(anna.button('At the pause, 11:10')).toBeVisible();
  await anna.tap('Now, 11:35');
  await expect(anna.text(/^35\smin$/)).toBeVisible();
  await latest(office).toMatchObject({ data: { status: 'ended', actualEnd: todayAt('11:35') } });
});

test('an extra visit offers the open one first, and arrives flagged under its client', async ({
  anna,
  office,
}) => {
  await anna.goOffline();
  await anna.tap('Extra visit');
  await anna.control('radio', /^Gisela Muster/).click();
  await expect(anna.text('Gisela Muster still has an open assignment at 12:00.')).toBeVisible();
  await anna.tap('Start extra visit');
  await expect(anna.text('Hard of hearing: ring twice.')).toBeVisible();
  await anna.tap('Add unplanned service', /^Insulin injection/, 'End');
  await anna.sign();
  await anna.tap('Back');
  await anna.page.reload();
  await anna.goOnline();

  await latest(office).toMatchObject({
    billable: true,
    flags: expect.arrayContaining(['not_in_plan']),
    data: { client: { id: 'gisela' } },
  });
  expect(await office.export('services')).toMatch(/Gisela Muster.*Insulin injection/);
  await anna.tap('Refresh');
  await expect(anna.button('Refresh')).toBeEnabled();
  await expect(anna.row('Gisela Muster', 'Transmitted')).toHaveCount(1);
  await expect(anna.row('Gisela Muster', 'Planned')).toHaveCount(1);
  await expect(anna.text('New')).toBeHidden();
});

test('an extra visit for a typed name that is discarded leaves nothing to chase', async ({
  anna,
  office,
}) => {
  await anna.tap('Extra visit');
  await anna.control('textbox', 'Search or type a name').fill(' Karla  Neu ');
  await anna.tap('Start extra visit');
  await latest(office).toMatchObject({ data: { client: { displayName: 'Karla Neu' } } });
  await anna.tap('Back', 'Refresh', 'Open', 'Undo start', 'Undo start');

  await expect(anna.text('0 of 2 done')).toBeVisible();
  await latest(office).toMatchObject({ data: { status: 'planned' } });
  await anna.tap('Refresh');
  await expect(anna.button('Refresh')).toBeEnabled();
  await expect(anna.text(/Karla/)).toBeHidden();
  expect(await office.export('open')).not.toMatch(/Karla|not_in_plan/);
});
