import { randomUUID } from 'node:crypto';
import { SECOND, toInstant, type Tokens } from '@social-care-shift/core';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { Queries, TokenPairRow } from '../db/tables';
import { newSecret, sha256 } from '../hashing';
import { ApiError } from '../http/apiError';

type Session = Pick<TokenPairRow, 'sessionId' | 'orgId' | 'employeeId'>;

/** The signed-in employee behind a request. */
export interface Carer extends Session {
  timeZone: string;
}

function sessionExpired(): ApiError {
  return new ApiError(401, 'unauthorized', 'The token is missing, unknown or expired.');
}

export async function startSession(
  context: Context,
  tx: Queries,
  owner: Omit<Session, 'sessionId'>,
): Promise<Tokens> {
  await tx
    .deleteFrom('tokenPairs')
    .where('orgId', '=', owner.orgId)
    .where('refreshExpiresAt', '<=', toInstant(context.now()))
    .execute();
  return issuePair(context, tx, { ...owner, sessionId: randomUUID() });
}

export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  const pair = await context.db.query
    .selectFrom('tokenPairs')
    .select(['accessHash', 'sessionId', 'orgId', 'employeeId'])
    .where('refreshHash', '=', sha256(refreshToken))
    .where('refreshExpiresAt', '>', toInstant(context.now()))
    .executeTakeFirst();
  if (!pair) throw sessionExpired();
  const { accessHash, ...session } = pair;
  return context.db.write(session.orgId, async (tx) => {
    await claimPair(tx, accessHash, session);
    return issuePair(context, tx, session);
  });
}

/** An expired access token still counts if the live refresh token of its pair comes with it. */
export async function authenticate(
  { db, now }: Context,
  accessToken: string,
  refreshToken?: string,
): Promise<Carer> {
  const accessHash = sha256(accessToken);
  const refreshHash = refreshToken ? sha256(refreshToken) : '';
  const at = toInstant(now());
  const pair = await db.query
    .selectFrom('tokenPairs')
    .innerJoin('organisations', 'organisations.id', 'orgId')
    .select(['sessionId', 'orgId', 'employeeId', 'timeZone', 'used'])
    .where('accessHash', '=', accessHash)
    .where((eb) =>
      eb('accessExpiresAt', '>', at).or(
        eb('refreshHash', '=', refreshHash).and('refreshExpiresAt', '>', at),
      ),
    )
    .executeTakeFirst();
  if (!pair) throw sessionExpired();
  const { used, ...carer } = pair;
  if (!used) await db.write(carer.orgId, (tx) => claimPair(tx, accessHash, carer));
  return carer;
}

export async function endSessions(
  db: Database,
  tx: Queries,
  which: Omit<Session, 'sessionId'> | Session,
): Promise<void> {
  const { orgId, employeeId } = which;
  const all = tx
    .deleteFrom('tokenPairs')
    .where('orgId', '=', orgId)
    .where('employeeId', '=', employeeId);
  const chosen = 'sessionId' in which ? all.where('sessionId', '=', which.sessionId) : all;
  const { numDeletedRows } = await chosen.executeTakeFirst();
  if (numDeletedRows) await db.announce(tx, { type: 'sessionsEnded', orgId });
}

export async function liveSessionIds({ db, now }: Context, among: string[]): Promise<Set<string>> {
  const pairs = await db.query
    .selectFrom('tokenPairs')
    .select('sessionId')
    .where('sessionId', 'in', among)
    .where('refreshExpiresAt', '>', toInstant(now()))
    .execute();
  return new Set(pairs.map(({ sessionId }) => sessionId));
}

/** The first use of a pair proves that the phone has it. Only then do the others stop working. */
async function claimPair(tx: Queries, accessHash: string, { sessionId }: Session): Promise<void> {
  const pair = await tx
    .selectFrom('tokenPairs')
    .select('used')
    .where('accessHash', '=', accessHash)
    .executeTakeFirst();
  if (!pair) throw sessionExpired();
  if (pair.used) return;
  await tx
    .updateTable('tokenPairs')
    .set({ used: 1 })
    .where('accessHash', '=', accessHash)
    .execute();
  await tx
    .deleteFrom('tokenPairs')
    .where('sessionId', '=', sessionId)
    .where('accessHash', '!=', accessHash)
    .execute();
}

async function issuePair(
  { settings, now }: Context,
  tx: Queries,
  session: Session,
): Promise<Tokens> {
  const tokens = { accessToken: newSecret(), refreshToken: newSecret() };
  await tx
    .insertInto('tokenPairs')
    .values({
      ...session,
      accessHash: sha256(tokens.accessToken),
      refreshHash: sha256(tokens.refreshToken),
      accessExpiresAt: toInstant(now() + settings.accessTokenTtlSeconds * SECOND),
      refreshExpiresAt: toInstant(now() + settings.refreshTokenTtlSeconds * SECOND),
      used: 0,
    })
    .execute();
  return tokens;
}
