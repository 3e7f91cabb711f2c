import { hashPassword, matchesPassword } from '../../auth/passwords';
import { resetAccess } from '../../auth/signIn';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { inBatches } from '../../db/batches';
import { toBit, type EmployeeRow } from '../../db/tables';
import { saveChanged, type Import } from './save';
import type { Item } from './schema';
import { loadEmployees } from './stored';

/** A plan that does not mention `active` must not let a leaver back in. */
export function isActive(employee: Item<'employees'>, before: EmployeeRow | undefined): boolean {
  return employee.active ?? before?.active !== 0;
}

/** The hashes of the passwords that differ from the last imported one, by employee id. */
export async function hashNewPasswords(
  { db, passwordCost }: Context,
  orgId: string,
  employees: Item<'employees'>[],
): Promise<Map<string, string>> {
  const stored = await loadEmployees(db.query, orgId);
  const hashes = new Map<string, string>();
  const hashIfNew = async ({ id, password }: Item<'employees'>): Promise<void> => {
    const imported = stored.get(id)?.importedPasswordHash;
    if (!password || (imported && (await matchesPassword(password, imported, passwordCost))))
      return;
    hashes.set(id, await hashPassword(password, passwordCost));
  };
  // A few at a time, so that a carer's sign-in does not queue behind all of them.
  await inBatches(employees, (batch) => Promise.all(batch.map(hashIfNew)), 4);
  return hashes;
}

export async function saveEmployees(
  job: Import,
  db: Database,
  newHashes: Map<string, string>,
): Promise<void> {
  const rows: EmployeeRow[] = [];
  for (const employee of job.plan.employees) {
    const { id, displayName, personnelNo, username, email = null, team = null } = employee;
    const before = job.stored.employees.get(id);
    const newHash = newHashes.get(id);
    const row = {
      orgId: job.orgId,
      id,
      displayName,
      personnelNo,
      username,
      email,
      team,
      active: toBit(isActive(employee, before)),
      passwordHash: newHash ?? before?.passwordHash ?? null,
      importedPasswordHash: newHash ?? before?.importedPasswordHash ?? null,
    };
    if (before?.active && (newHash || !row.active)) await resetAccess(db, job.tx, row);
    rows.push(row);
  }
  return saveChanged(job, 'employees', rows);
}
