import { i18n } from '.';
import {
  formatTimeOrDay,
  formatDay,
  formatHoursMinutes,
  formatQuantity,
  formatTimer,
} from './format';

afterEach(() => i18n.changeLanguage('en'));

test.each([
  [0, 59.9, '0 min', '00:59'],
  [31, 5, '31 min', '31:05'],
  [355, 0, '5 h 55 min', '5:55:00'],
  [1560, 0, '26 h 0 min', '26:00:00'],
])('%d min and %d s read %s, and %s on a timer', (minutes, seconds, duration, timer) => {
  expect(formatHoursMinutes(minutes)).toBe(duration);
  expect(formatTimer(minutes * 60 + seconds)).toBe(timer);
});

test('days and quantities follow the language', async () => {
  expect([formatDay('2027-01-06'), formatQuantity(12.5)]).toEqual(['Wed, 6 January', '12.5']);
  await i18n.changeLanguage('de');
  expect([formatDay('2027-01-06'), formatQuantity(12.5)]).toEqual(['Mi, 6. Januar', '12,5']);
});

test('a time names its local day only when that is another one', () => {
  expect(formatTimeOrDay('2027-01-05T23:05:00.000Z', '2027-01-06')).toBe('00:05');
  expect(formatTimeOrDay('2027-01-05T22:55:00.000Z', '2027-01-06')).toBe('5 Jan, 23:55');
});
