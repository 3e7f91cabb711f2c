import moment from 'moment-timezone';
import type { Database } from '../db/database';
import type { OrganisationRow } from '../db/tables';
import { newSecret, sha256 } from '../hashing';

export type Organisation = Pick<OrganisationRow, 'id' | 'name' | 'timeZone'>;

export interface OfficeAccess {
  orgCode: string;
  officeKey: string;
}

/** Organisation codes, usernames and e-mail addresses ignore case and outer spaces. */
export function toSignInName(typed: string): string {
  return typed.trim().normalize().toLowerCase();
}

export async function createOrganisation(
  db: Database,
  details: { code: string; name: string; timeZone?: string; officeKey?: string },
): Promise<OfficeAccess> {
  const id = toSignInName(details.code);
  const name = details.name.trim();
  const zone = moment.tz.zone(details.timeZone?.trim() ?? 'Europe/Berlin');
  if (!/^[\p{L}\d][\p{L}\d._-]{0,49}$/u.test(id)) {
    throw new Error(
      'An organisation code is up to 50 letters, digits, dots, hyphens or underscores.',
    );
  }
  if (!name) throw new Error('The organisation needs a name.');
  if (!zone) throw new Error(`"${details.timeZone}" is not a time zone such as Europe/Berlin.`);

  const { officeKey = newSecret() } = details;
  const created = await db.write(id, (tx) =>
    tx
      .insertInto('organisations')
      .values({ id, name, timeZone: zone.name, officeKeyHash: sha256(officeKey), feedPosition: 0 })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .executeTakeFirst(),
  );
  if (!created.numInsertedOrUpdatedRows)
    throw new Error(`The organisation "${id}" already exists.`);
  return { orgCode: id, officeKey };
}

export async function rotateOfficeKey(db: Database, code: string): Promise<OfficeAccess> {
  const id = toSignInName(code);
  const officeKey = newSecret();
  const { numUpdatedRows } = await db.write(id, (tx) =>
    tx
      .updateTable('organisations')
      .set({ officeKeyHash: sha256(officeKey) })
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  if (!numUpdatedRows) throw new Error(`There is no organisation "${id}".`);
  return { orgCode: id, officeKey };
}

export function findByOfficeKey(db: Database, key: string): Promise<Organisation | undefined> {
  return db.query
    .selectFrom('organisations')
    .select(['id', 'name', 'timeZone'])
    .where('officeKeyHash', '=', sha256(key))
    .executeTakeFirst();
}
