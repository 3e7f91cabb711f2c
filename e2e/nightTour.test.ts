import { DAY, MINUTE, toInstant, toMillis } from '@social-care-shift/core';
import { parse } from 'csv-parse/sync';
import { dayPlus } from '../server/days';
import { today, todayAt } from './support/midday';
import { visit } from './support/plan';
import { expect, test } from './support/test';

/** A time of the coming night. */
const tonight = (time: string) => toMillis(todayAt(time)) + (time < '12:00' ? DAY : 0);

/** Fictional: Cem's tour is dated today, and a single visit at 01:00 tomorrow. */
function nightTour() {
  const due = (client: string, time: string, tourId?: string) => ({
    ...visit(`night-${client}`, client, time, tourId),
    ownerEmployeeId: 'cem',
    plannedStart: toInstant(tonight(time)),
    plannedEnd: toInstant(tonight(time) + 15 * MINUTE),
  });
  return {
    tours: [{ id: 'night', date: today(), name: 'Night tour', ownerEmployeeId: 'cem' }],
    assignments: [
      due('gisela', '22:30', 'night'),
      due('otto', '23:40', 'night'),
      due('erika', '01:00'),
      due('hans', '02:00', 'night'),
    ],
  };
}

async function exported(office, name: string) {
  const csv = await office.command.output(['office', 'export', name]);
  return parse<Record<string, string>>(csv, { bom: true, delimiter: ';', columns: true });
}

async function offlineAtNight(office, phoneOf) {
  await office.import(nightTour());
  const cem = await phoneOf('cem');
  await cem.goOffline();
  const at = (time: string, seconds = 0) =>
    cem.page.clock.setSystemTime(tonight(time) + seconds * 1000);

  /** The bar offers the client, and the visit takes the 15 minutes that its times show. */
  async function recordNext(client: string, start: string, end: string) {
    await at(start, 30);
    await cem.tap('Start', 'All as planned');
    await expect(cem.control('heading', client)).toBeVisible();
    await at(end, 5);
    await cem.tap('End');
    await expect(cem.text('15 min')).toBeVisible();
    await cem.tap('Sign');
    await cem.draw(10);
    await cem.tap('Confirm', 'Back');
  }
  return { cem, at, recordNext };
}

test('a night tour is worked offline through a restart, and is one work day', async ({
  office,
  phoneOf,
}) => {
  test.slow();
  const { cem, at, recordNext } = await offlineAtNight(office, phoneOf);
  await at('22:00', 30);
  await cem.tap('Start shift');
  await recordNext('Gisela Muster', '22:30', '22:45');
  await recordNext('Otto Normal', '23:40', '23:55');
  await cem.tap(/^Otto Normal/, 'Ask for a correction');
  await cem.page.getByLabel('True start').fill('23:15');
  await cem.tap('Save', 'Back');

  await at('00:30');
  await cem.page.reload();
  await expect(cem.control('heading', 'Tonight')).toBeVisible();
  await recordNext('Erika Mustermann', '01:00', '01:15');
  await recordNext('Hans Probe', '02:00', '02:15');
  await at('03:00', 30);
  await cem.tap('Start break');
  await at('03:30', 5);
  await cem.tap('End break');
  await at('06:00', 5);
  await cem.tap('End shift');
  await expect(cem.control('dialog', 'Shift ended')).toContainText('7 h 30 min');
  await expect(cem.text(/Break warning/)).toHaveCount(0);
  await cem.goOnline();
  await expect(cem.text('Everything is sent')).toBeVisible();

  const [evening, morning] = [today(), dayPlus(today(), 1)];
  expect(await exported(office, 'days')).toMatchObject([
    {
      date: evening,
      shift_minutes: '480',
      break_minutes: '30',
      worked_minutes: '450',
      visit_minutes: '60',
      flags: '',
    },
  ]);
  expect(
    (await exported(office, 'times')).map(({ date, minutes, flags }) => [date, minutes, flags]),
  ).toEqual(['480', '15', '15', '15', '15', '30'].map((minutes) => [evening, minutes, '']));
  const washes = (await exported(office, 'services')).filter(({ code }) => code === 'LK 2');
  expect(washes.map(({ date }) => date)).toEqual([evening, evening, morning, morning]);
  expect(await exported(office, 'open')).toContainEqual(
    expect.objectContaining({
      date: evening,
      reason: 'correction',
      assignment: 'night-otto',
      detail: expect.stringContaining('23:15'),
    }),
  );
});

test('with no shift, the rest of the tour is still there after midnight', async ({
  office,
  phoneOf,
}) => {
  const { cem, at, recordNext } = await offlineAtNight(office, phoneOf);
  await recordNext('Gisela Muster', '22:30', '22:45');
  await at('00:05');
  await cem.page.reload();
  await expect(cem.text('1 of 3 done')).toBeVisible();
  await recordNext('Otto Normal', '00:10', '00:25');
  await recordNext('Erika Mustermann', '01:00', '01:15');
});
