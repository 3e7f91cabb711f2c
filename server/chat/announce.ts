import { inBatches } from '../db/batches';
import type { Database } from '../db/database';
import type { ChangeNotice } from '../db/engine';
import type { Queries } from '../db/tables';

/** PostgreSQL's notices hold 8,000 bytes, and an id takes up to 600 of them as JSON. */
const EMPLOYEES_PER_NOTICE = 10;

/** Tells these carers' open apps, on any gateway process, to fetch their plan or threads again. */
export async function announceChange(
  db: Database,
  tx: Queries,
  change: Omit<ChangeNotice, 'employeeIds'> & { employeeIds: Iterable<string> },
): Promise<void> {
  await inBatches(
    new Set(change.employeeIds),
    async (employeeIds) => [await db.announce(tx, { ...change, employeeIds })],
    EMPLOYEES_PER_NOTICE,
  );
}
