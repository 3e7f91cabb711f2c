import { MINUTE, toInstant, toMillis } from '@social-care-shift/core';
import { assignment, common, signature, signIn, sync, workTime } from '../app/src/i18n/texts';
import { CarerApp } from './support/carerApp';
import { todayAt } from './support/midday';
import { PASSWORD } from './support/plan';
import { expect, test } from './support/test';

const VISITS = 30;
const NAMES = [
  'Dr. Marie-Luise Freifrau von Hohenberg-Lichtenstein',
  'Konstantinos Papadimitriou-Schwarzenberger',
  'Ute Öz',
];
const NOTE =
  'Schlüssel im Tresor links neben der Kellertreppe. Sehr schwerhörig, bitte zweimal klingeln. ' +
  'Blutverdünner: bei Sturz sofort die Pflegedienstleitung und die Tochter verständigen.';
const CATALOGUE = [
  ['LK 4', 'Große Morgentoilette mit Ganzkörperwaschung', 'flat', 1],
  ['032298', 'Kompressionsstrümpfe/-strumpfhose anziehen', 'count', 2],
  ['LK 31', 'Pflegerische Betreuungsmaßnahmen', 'minutes', 120],
].map(([code, label, unit, maxQuantity]) => ({ code, label, unit, maxQuantity }));

/** Fictional: Cem's day, with the long words and notes of real German plans. */
function longDay() {
  const numbers = Array.from({ length: VISITS }, (_, number) => number);
  const at = (minutes: number) => toInstant(toMillis(todayAt('12:00')) + minutes * MINUTE);
  return {
    catalogue: CATALOGUE,
    clients: numbers.map((number) => ({
      id: `client-${number}`,
      displayName: NAMES[number % NAMES.length],
      addressText: `Bürgermeister-Kraus-Straße ${number + 100}a, Hinterhaus, 3. OG links`,
      careNotes: NOTE,
    })),
    assignments: numbers.map((number) => ({
      id: `visit-${number}`,
      clientId: `client-${number}`,
      ownerEmployeeId: 'cem',
      plannedStart: at(15 * number),
      plannedEnd: at(15 * number + 12),
      notes:
        number % 2 ? undefined : 'Medikamentenplan hat sich geändert, liegt auf dem Küchentisch.',
      plannedServices: CATALOGUE.map(({ code, unit }) => ({
        code,
        quantity: unit === 'minutes' ? 15 : 1,
      })),
    })),
  };
}

async function openLongDay(page, office) {
  const app = new CarerApp(page);
  await office.import(longDay());
  await page.goto('/');
  await app.control('textbox', signIn.de.orgCode).fill(office.orgCode);
  await app.control('textbox', signIn.de.username).fill('cem');
  await app.control('textbox', signIn.de.password).fill(PASSWORD);
  await app.tap(signIn.de.title);
  return app;
}

test.use({ locale: 'de', viewport: { width: 360, height: 640 } });

test('a German day of 30 visits, with signal that comes and goes', async ({ page, office }) => {
  test.slow();
  const app = await openLongDay(page, office);
  await app.tap(workTime.de.startShift);

  for (let number = 0; number < VISITS; number++) {
    if (number % 7 === 2) await app.goOffline();
    if (number % 7 === 6) await app.goOnline();
    await app.tap(assignment.de.start, assignment.de.services.all);
    // The notes have pushed the services down, and the carer has to see what is ticked.
    await expect(app.control('checkbox', /^Große Morgentoilette/)).toBeInViewport({ ratio: 1 });
    await app.tap(assignment.de.end, assignment.de.sign);
    await app.draw(10);
    await app.tap(signature.de.confirm, common.de.back);
  }
  await app.tap(workTime.de.endShift);
  await expect(app.text(sync.de.status.isAllSent)).toBeVisible();

  const billable = (await office.feed('assignment')).filter((event) => event.billable);
  expect(billable.map(({ entityId }) => entityId)).toEqual(
    longDay().assignments.map(({ id }) => id),
  );
});

test('a signer is told when the list of services goes on below', async ({ page, office }) => {
  const app = await openLongDay(page, office);
  await page.setViewportSize({ width: 640, height: 360 });
  await app.tap(
    assignment.de.start,
    assignment.de.services.all,
    assignment.de.end,
    assignment.de.sign,
  );
  const hint = app.text('Für alle 3 bitte scrollen');
  await expect(hint).toBeVisible();
  await app.control('list', signature.de.summary).press('End');
  await expect(hint).toBeHidden();
});
