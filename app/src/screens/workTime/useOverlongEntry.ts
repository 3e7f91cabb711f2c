import { isOverlong, toMillis, type TimeEntry, type Work } from '@social-care-shift/core';
import { useState } from 'react';

/** An overlong shift, break or activity that has just ended, by whichever tap, until it is settled. */
export function useOverlongEntry(work: Work): [TimeEntry | undefined, () => void] {
  const [since] = useState(Date.now);
  const [settled, setSettled] = useState<string[]>([]);
  const overlong = Object.values(work.entries).find(
    (entry) =>
      entry.end &&
      toMillis(entry.end) >= since &&
      isOverlong(entry, since) &&
      !settled.includes(entry.id),
  );
  return [overlong, () => overlong && setSettled([...settled, overlong.id])];
}
