import moment from 'moment-timezone';

/** The zone in which it is `hour` o'clock right now, so that no run straddles midnight. */
export function zoneAt(hour: number): string {
  const hoursEast = ((hour - new Date().getUTCHours() + 35) % 24) - 11;
  // These names count westwards.
  return `Etc/GMT${hoursEast > 0 ? '-' : '+'}${Math.abs(hoursEast)}`;
}

export const ZONE = zoneAt(12);

/** Today's instant for a time of day in that zone. */
export function todayAt(time: string): string {
  return moment.tz(time, 'HH:mm', ZONE).toISOString();
}

export function today(): string {
  return moment.tz(ZONE).format('YYYY-MM-DD');
}
