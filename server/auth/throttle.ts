import { MINUTE, SECOND, toInstant, toMillis } from '@social-care-shift/core';
import type { Context } from '../context';
import type { Queries, SignInFailureRow } from '../db/tables';
import { sha256 } from '../hashing';
import { ApiError } from '../http/apiError';

// Failures count per account and not per address, because a whole station shares one address.
const ALLOWED_FAILURES = 10;
const WAIT = 15 * MINUTE;
/** The code that was typed may be nobody's, so all failures share one queue of writers. */
const ANY_ORGANISATION = '';

/** A name that is nobody's is throttled too, or the 429 would tell which accounts exist. */
export function accountHash(orgId: string, account: { id: string } | { name: string }): string {
  return sha256(JSON.stringify([orgId, account]));
}

export async function assertNotThrottled(context: Context, account: string): Promise<void> {
  const failures = await context.db.query
    .selectFrom('signInFailures')
    .selectAll()
    .where('accountHash', '=', account)
    .where('expiresAt', '>', toInstant(context.now()))
    .executeTakeFirst();
  if (failures && failures.count >= ALLOWED_FAILURES) throw throttled(failures, context.now());
}

export async function countFailure({ db, now }: Context, account: string): Promise<void> {
  const expiresAt = toInstant(now() + WAIT);
  const failures = await db.write(ANY_ORGANISATION, async (tx) => {
    await tx.deleteFrom('signInFailures').where('expiresAt', '<=', toInstant(now())).execute();
    return tx
      .insertInto('signInFailures')
      .values({ accountHash: account, count: 1, expiresAt })
      .onConflict((conflict) =>
        conflict
          .column('accountHash')
          .doUpdateSet((eb) => ({ count: eb('signInFailures.count', '+', 1), expiresAt })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  if (failures.count > ALLOWED_FAILURES) throw throttled(failures, now());
}

export async function forgetFailures(tx: Queries, account: string): Promise<void> {
  await tx.deleteFrom('signInFailures').where('accountHash', '=', account).execute();
}

function throttled({ expiresAt }: SignInFailureRow, now: number): ApiError {
  const wait = toMillis(expiresAt) - now;
  const message = `Too many failed sign-ins. Try again in ${Math.ceil(wait / MINUTE)} min.`;
  const error = new ApiError(429, 'too_many_attempts', message);
  error.headers['retry-after'] = String(Math.ceil(wait / SECOND));
  return error;
}
