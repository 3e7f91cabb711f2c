import { HOUR, toInstant, toMillis } from '@social-care-shift/core';
import { todayAt } from './support/midday';
import { visit } from './support/plan';
import { expect, test } from './support/test';

const gisela = visit('a-gisela', 'gisela', '12:00', 'north');
const tomorrowAt = (time: string) => toInstant(toMillis(todayAt(time)) + 24 * HOUR);

test('a changed visit is marked until it is opened, and says what changed', async ({
  anna,
  office,
}) => {
  await expect(anna.text(/^(New|Changed)$/)).toHaveCount(0);
  const otto = {
    ...visit('a-otto', 'otto', '13:10', 'north'),
    plannedServices: [{ code: '032301', quantity: 2 }],
  };
  await office.import({ assignments: [gisela, otto, visit('a-new', 'hans', '15:00')] });
  await anna.tap('Refresh');
  await expect(anna.row('Hans Probe', 'New, Planned')).toBeVisible();
  await anna.goOffline();
  await anna.page.reload();

  await anna.row('Otto Normal', 'Changed, Planned').click();
  await expect(anna.text(/The time was/)).toHaveText(
    '• The time was 12:40 – 13:10. • 2 × Insulin injection in place of 1 × Insulin injection • Removed: 1 × Partial wash',
  );
  await anna.tap('Back');
  await expect(anna.text(/^(New|Changed)$/)).toHaveText(['New']);
});

const WITHDRAWALS = [
  ['Cancelled by the office', 'Cancelled', 'cancelled', { cancelled: true }],
  [
    'Given to a colleague',
    'Given away',
    'reassigned',
    { tourId: 'south', ownerEmployeeId: 'ben', clientId: 'hans' },
  ],
  [
    'Moved to',
    'Moved',
    'moved',
    { tourId: undefined, plannedStart: tomorrowAt('12:00'), plannedEnd: tomorrowAt('12:30') },
  ],
  ['Now planned for another client', 'Other client', 'client_changed', { clientId: 'hans' }],
] as const;

for (const [notice, mark, flag, change] of WITHDRAWALS) {
  test(`a started visit says "${notice}", keeps its client, and is billed`, async ({
    anna,
    office,
  }) => {
    await anna.tap('Start', 'All as planned', 'Back');
    await office.import({ assignments: [{ ...gisela, ...change }] });
    await anna.tap('Refresh');
    await anna.row('Gisela Muster', `${mark}, In progress`).waitFor();
    await anna.page.reload();
    await anna.tap('Open');

    await expect(anna.text(new RegExp(`^${notice}`))).toBeVisible();
    await expect(anna.text('Gartenstraße 31')).toBeVisible();
    await expect(anna.text('Hard of hearing: ring twice.')).toBeVisible();
    await expect(anna.text(/Hans Probe|Am Markt/)).toBeHidden();
    await anna.tap('End');
    await anna.sign();
    await expect(anna.text('Transmitted')).toBeVisible();
    expect(await office.export('services')).toMatch(
      new RegExp(`Gisela Muster.*Partial wash.*${flag}`),
    );
  });
}

test('minutes that were ticked are signed and billed as minutes, whatever the code becomes', async ({
  anna,
  office,
}) => {
  const plannedServices = [{ code: 'LK 31', quantity: 15 }];
  await office.import({ assignments: [{ ...gisela, plannedServices }] });
  await anna.tap('Refresh');
  await anna.text('Changed').waitFor();
  await anna.tap('Start', 'All as planned', 'Back');
  await office.import({
    catalogue: [{ code: 'LK 31', label: 'Errand', unit: 'count', maxQuantity: 20 }],
  });
  await anna.tap('Refresh');
  await anna.row('Gisela Muster', 'Changed, In progress').click();
  await anna.tap('End', 'Sign');
  await expect(anna.page.getByRole('listitem')).toHaveText([/^Companionship15\smin$/]);
  await anna.draw();
  await anna.tap('Confirm');
  await expect(anna.text('Transmitted')).toBeVisible();
  await expect(anna.text(/Errand/)).toBeHidden();
  expect((await office.feed('assignment')).at(-1)?.data).toMatchObject({
    services: [{ label: 'Companionship', unit: 'minutes', quantity: 15 }],
  });
});

test('the notice names who took a visit over, and goes when the visit is back', async ({
  phoneOf,
  anna,
  office,
}) => {
  const ben = await phoneOf('ben');
  await ben.tap('Take over', 'Take over Otto Normal', 'Take over');
  await expect(anna.text('Taken over by Ben Beispiel: Otto Normal (12:40)')).toBeVisible();

  await office.import({
    assignments: [{ ...visit('a-otto', 'otto', '12:40', 'north'), reassign: true }],
  });
  await anna.tap('Refresh');
  await expect(anna.row('Otto Normal', 'Planned')).toBeVisible();
  await expect(anna.text(/^Taken over/)).toBeHidden();
});
