import { MINUTE, SECOND, toInstant, toMillis } from '@social-care-shift/core';
import ipaddr from 'ipaddr.js';
import type { Context } from '../context';
import type { Queries, SignInFailureRow } from '../db/tables';
import { sha256 } from '../hashing';
import { ApiError } from '../http/apiError';

const FAILURES_PER_ACCOUNT = 10;
/** A whole station shares one address. */
const FAILURES_PER_ADDRESS = 50;
const WAIT = 15 * MINUTE;
/** The code that was typed may be nobody's, so all failures share one queue of writers. */
const ANY_ORGANISATION = '';

/** The hashes under which a sign-in's failures are counted. */
export interface Attempt {
  account: string;
  address: string;
}

/** A name that is nobody's is throttled too, or the 429 would tell which accounts exist. */
export function accountHash(orgId: string, account: { id: string } | { name: string }): string {
  return sha256(JSON.stringify([orgId, account]));
}

/** In IPv6, a caller can choose the second half of its address. */
export function addressHash(address: string): string {
  const parsed = ipaddr.isValid(address) ? ipaddr.process(address) : address;
  return sha256(String(parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4) : parsed));
}

export async function assertNotThrottled({ db, now }: Context, attempt: Attempt): Promise<void> {
  const counters = await db.query
    .selectFrom('signInFailures')
    .selectAll()
    .where('accountHash', 'in', [attempt.account, attempt.address])
    .where('expiresAt', '>', toInstant(now()))
    .execute();
  const full = counters.filter((counter) => counter.count >= allowanceOf(counter, attempt));
  if (full.length > 0) throw throttled(full, now());
}

export async function countFailure({ db, now }: Context, attempt: Attempt): Promise<void> {
  const expiresAt = toInstant(now() + WAIT);
  const counters = await db.write(ANY_ORGANISATION, async (tx) => {
    const count = (hash: string, renewal?: { expiresAt: string }): Promise<SignInFailureRow> =>
      tx
        .insertInto('signInFailures')
        .values({ accountHash: hash, count: 1, expiresAt })
        .onConflict((conflict) =>
          conflict
            .column('accountHash')
            .doUpdateSet((eb) => ({ count: eb('signInFailures.count', '+', 1), ...renewal })),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
    await tx.deleteFrom('signInFailures').where('expiresAt', '<=', toInstant(now())).execute();
    // An address's period is not renewed, or a large station's slips would add up all day.
    return [await count(attempt.account, { expiresAt }), await count(attempt.address)];
  });
  const over = counters.filter((counter) => counter.count > allowanceOf(counter, attempt));
  if (over.length > 0) throw throttled(over, now());
}

export async function forgetFailures(tx: Queries, account: string): Promise<void> {
  await tx.deleteFrom('signInFailures').where('accountHash', '=', account).execute();
}

function allowanceOf(counter: SignInFailureRow, { account }: Attempt): number {
  return counter.accountHash === account ? FAILURES_PER_ACCOUNT : FAILURES_PER_ADDRESS;
}

function throttled(counters: SignInFailureRow[], now: number): ApiError {
  const wait = Math.max(...counters.map(({ expiresAt }) => toMillis(expiresAt))) - now;
  const message = `Too many failed sign-ins. Try again in ${Math.ceil(wait / MINUTE)} min.`;
  const error = new ApiError(429, 'too_many_attempts', message);
  error.headers['retry-after'] = String(Math.ceil(wait / SECOND));
  return error;
}
