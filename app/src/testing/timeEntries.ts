import type { TimeEntry, Work } from '@social-care-shift/core';

/** Local times, such as "2027-01-06T08:00"; a bare "08:00" lies on that day. */
export const local = (time: string): number =>
  Date.parse(time.includes('T') ? time : `2027-01-06T${time}`);

export function entry(kind: TimeEntry['kind'], start: string, end?: string): TimeEntry {
  const instant = (time: string) => new Date(local(time)).toISOString();
  return {
    id: `${kind} ${start}`,
    employeeId: 'employee-1',
    kind,
    activityType: kind === 'activity' ? 'travel' : undefined,
    start: instant(start),
    end: end && instant(end),
    deviceTz: 'Europe/Berlin',
  };
}

export function workOf(...entries: TimeEntry[]): Work {
  return { records: {}, entries: Object.fromEntries(entries.map((one) => [one.id, one])) };
}
