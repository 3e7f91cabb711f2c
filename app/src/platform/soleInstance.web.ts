const LOCK_NAME = 'social-care-shift.storage';
// After a reload, the page that is going away holds the lock for a moment longer.
const HANDOVER_MILLIS = 1500;

let claimed = false;

/** Two tabs would overwrite each other's outbox, so the first keeps a lock until it closes. */
export async function claimStorage(): Promise<boolean> {
  claimed ||= await new Promise<boolean>((resolve) => {
    const keepForever = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(HANDOVER_MILLIS) }, keepForever)
      .catch(() => resolve(false));
  });
  return claimed;
}
