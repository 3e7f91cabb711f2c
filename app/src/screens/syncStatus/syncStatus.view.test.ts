import { i18n } from '../../i18n';
import type { OutboxItem } from '../../sync/state/outbox';
import { entry } from '../../testing/timeEntries';
import { itemView, outboxSections, troubleText } from './syncStatus.view';

function travel(start: string, error?: OutboxItem['error']): OutboxItem {
  const payload = { entry: entry('activity', start), deviceId: 'd', revision: 1 };
  return {
    id: start,
    entity: 'timeEntry',
    entityId: start,
    createdAt: '',
    payload,
    attempts: 0,
    state: error ? 'rejected' : 'pending',
    error,
  };
}

const refused = (code: string, kept: boolean, saveFailed = false) =>
  troubleText(
    {
      attempts: 0,
      state: 'rejected',
      error: { cause: 'refused', code, message: 'Some detail.', kept },
    },
    saveFailed,
  );

afterEach(() => i18n.changeLanguage('en'));

test('an item is named by what and when, with the day if that is not today', () => {
  const titleOn = (today: string) => itemView(travel('07:49'), today).title;
  expect([titleOn('2027-01-06'), titleOn('2027-01-07')]).toEqual([
    'Travel · 07:49',
    'Travel · 6 Jan, 07:49',
  ]);
});

test('a visit that did not take place is not called an undone start', () => {
  const payload = { status: 'planned', missed: { reason: 'nobody_opened' } };
  const item = {
    ...travel('07:49'),
    createdAt: '2027-01-06T07:00:00Z',
    entity: 'assignment',
    payload,
  };
  expect(itemView(item as OutboxItem, '2027-01-06').detail).toBe('Did not take place');
});

test('rejected items come first, and an empty group is left out', () => {
  const keys = (...items: OutboxItem[]) => outboxSections(items).map(({ key }) => key);
  expect(keys(travel('07:00'), travel('08:00', { cause: 'unreachable' }))).toEqual([
    'unreachable',
    'pending',
  ]);
  expect(keys(travel('07:00'))).toEqual(['pending']);
});

test('a refusal gives its reason in the carer’s language, and says where the record is', async () => {
  await i18n.changeLanguage('de');
  expect(refused('hash_mismatch', true)).toBe(
    'Die Unterschrift passt nicht zu den Leistungen und Zeiten. Das Büro hat eine Kopie und kann den Eintrag korrigieren.',
  );
});

test('a reason that the app does not know is given by its code, without English', async () => {
  await i18n.changeLanguage('de');
  expect(refused('constructor', false)).toBe(
    'Der Server hat diesen Eintrag abgelehnt (Code constructor). Der Eintrag bleibt auf diesem Handy. Bitte sagen Sie dem Büro Bescheid.',
  );
});

test('a record is not called safe while a write has failed', () => {
  expect(refused('too_large', false, true)).toBe(
    'The record is too large for the server. Keep the app open, or the record may be lost. Please tell the office.',
  );
});

test.each(['end_not_after_start', 'edit_out_of_range', 'missing_time', 'times_mismatch'])(
  'the refusal %s is explained as one of the times',
  (code) => {
    expect(refused(code, true)).toBe(
      'The server did not accept the times. The office has a copy and can correct it.',
    );
  },
);
