import { getCalendars } from 'expo-localization';

const phoneZone = (): string => getCalendars()[0].timeZone ?? 'UTC';
const zoneAtStart = phoneZone();

/**
 * Hermes caches the zone's offset, and React Native never resets that cache. Crossing into a zone
 * whose clocks show the same time, as from Berlin to Vienna, does no harm.
 */
export function hasStaleTimeZone(): boolean {
  const now = new Date();
  const clockIn = (timeZone: string): string => now.toLocaleString('en', { timeZone });
  return phoneZone() !== zoneAtStart && clockIn(phoneZone()) !== clockIn(zoneAtStart);
}
