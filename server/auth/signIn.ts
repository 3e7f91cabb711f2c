import type { Credentials, LoginReply } from '@social-care-shift/core';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { EmployeeRow, Queries } from '../db/tables';
import { ApiError } from '../http/apiError';
import { toSignInName } from './organisations';
import { matchesPassword } from './passwords';
import { endSessions, startSession } from './sessions';
import {
  accountHash,
  addressHash,
  assertNotThrottled,
  countFailure,
  forgetFailures,
} from './throttle';

export async function signIn(
  context: Context,
  credentials: Credentials,
  address: string,
): Promise<LoginReply> {
  const { db, passwordCost } = context;
  const orgId = toSignInName(credentials.orgCode);
  const name = toSignInName(credentials.username);
  const employee = await findAccount(db.query, orgId, name);
  const account = accountHash(orgId, employee ? { id: employee.id } : { name });
  const attempt = { account, address: addressHash(address) };

  await assertNotThrottled(context, attempt);
  const matches = await matchesPassword(credentials.password, employee?.passwordHash, passwordCost);
  if (!employee || !matches) {
    await countFailure(context, attempt);
    throw signInFailed();
  }
  // Guesses sent all at once pass the first check together.
  await assertNotThrottled(context, attempt);

  return db.write(orgId, async (tx) => {
    // The office may have shut the account while the password was being checked.
    const current = await findAccount(tx, orgId, name);
    if (current?.passwordHash !== employee.passwordHash) throw signInFailed();
    await forgetFailures(tx, account);
    const { id, displayName, personnelNo } = employee;
    const tokens = await startSession(context, tx, { orgId, employeeId: id });
    return { ...tokens, employee: { id, orgId, displayName, personnelNo } };
  });
}

/** For a new password or a leaver: no phone stays signed in, and old failures no longer count. */
export async function resetAccess(
  db: Database,
  tx: Queries,
  { orgId, id }: Pick<EmployeeRow, 'orgId' | 'id'>,
): Promise<void> {
  await endSessions(db, tx, { orgId, employeeId: id });
  await forgetFailures(tx, accountHash(orgId, { id }));
}

function findAccount(db: Queries, orgId: string, name: string): Promise<EmployeeRow | undefined> {
  return db
    .selectFrom('employees')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('active', '=', 1)
    .where((eb) => eb.or({ username: name, email: name }))
    .executeTakeFirst();
}

function signInFailed(): ApiError {
  return new ApiError(401, 'invalid_credentials', 'Sign-in failed');
}
