import type { Organisation } from '../../auth/organisations';
import type { Context } from '../../context';
import type { Queries } from '../../db/tables';
import { faulty } from '../../http/apiError';
import { findConflicts } from './conflicts';
import { hashNewPasswords, saveEmployees } from './employees';
import { saveCatalogue, saveClients, saveTasks, saveThreads } from './lists';
import { MAX_FAULTS, readPlan, type Reading } from './readPlan';
import { saveSchedule } from './schedule';
import type { ImportReply } from './schema';
import { loadStored, type Stored } from './stored';

/** Applies all of the plan in `body`, or none of it. */
export async function importPlan(
  context: Context,
  organisation: Organisation,
  body: unknown,
): Promise<ImportReply> {
  const { db } = context;
  const reading = readPlan(body);
  const { plan } = reading;
  // Hashing is slow on purpose, so it happens before carers have to wait for the transaction.
  const newHashes = await hashNewPasswords(context, organisation.id, plan.employees);
  return db.write(organisation.id, async (tx) => {
    const job = { tx, organisation, plan, stored: await verify(tx, organisation.id, reading) };
    return {
      employees: await saveEmployees(job, db, newHashes),
      clients: await saveClients(job),
      catalogue: await saveCatalogue(job),
      ...(await saveSchedule(job)),
      tasks: await saveTasks(job),
      threads: await saveThreads(job),
    };
  });
}

async function verify(tx: Queries, orgId: string, reading: Reading): Promise<Stored> {
  const stored = await loadStored(tx, orgId, reading.plan);
  const faults = [...reading.faults];
  for (const conflict of findConflicts(reading, stored)) {
    if (faults.length >= MAX_FAULTS) break;
    faults.push(conflict);
  }
  if (reading.faults.length > 0) throw faulty(400, 'invalid_request', faults);
  if (faults.length > 0) throw faulty(422, 'invalid_plan', faults);
  return stored;
}
