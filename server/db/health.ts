import { randomBytes } from 'node:crypto';
import { LIMITS } from '@social-care-shift/core';
import type { Queries } from './tables';
import type { Writes } from './writes';

/** No organisation can have this code. */
const TRIAL_QUEUE = '/health';

export function healthCheck(query: Queries, writes: Writes): () => Promise<void> {
  let failuresBeforeTrial = 0;
  const tryWriting = (bytes: number): Promise<void> =>
    writes.add(TRIAL_QUEUE, async (tx) => {
      const filler = randomBytes(bytes).toString('hex');
      await tx.insertInto('trialWrites').values({ filler }).execute();
      await tx.deleteFrom('trialWrites').execute();
    });

  return async () => {
    await query.selectFrom('migrations').select('version').execute();
    const { failures } = writes;
    if (failures > failuresBeforeTrial) {
      // A disk that has room for a byte may have none for a record and its copy in the feed.
      await tryWriting(LIMITS.outboxBodyBytes);
      failuresBeforeTrial = failures;
    } else if (!writes.isBusy) {
      // Writes that are under way are trial enough, and one of them may be a long import.
      await tryWriting(1);
    }
  };
}
