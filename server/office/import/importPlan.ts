import type { Organisation } from '../../auth/organisations';
import { announceChange } from '../../chat/announce';
import type { Context } from '../../context';
import { dayOf, daysOnPhones } from '../../days';
import type { Database } from '../../db/database';
import type { WriteScope } from '../../db/scope';
import { ApiError, inOneLine } from '../../http/apiError';
import { completePlan } from './completePlan';
import { findConflicts } from './conflicts';
import { hashNewPasswords, saveEmployees } from './employees';
import { saveCatalogue, saveClients, saveTasks, saveThreads } from './lists';
import { carersWithNews } from './notices';
import { withoutPurged } from './purged';
import { readPlan, type Reading } from './readPlan';
import { followRecords } from './records';
import { remarkLines } from './remarkLines';
import { replyTo, type ImportReply } from './reply';
import { MAX_REMARKS } from './rows';
import type { Import } from './save';
import { saveSchedule } from './schedule';
import { perList } from './listNames';
import { loadStored } from './stored';
import { withdrawnByAbsence, withdrawnByName, type Days } from './withdraw';

export interface ImportOptions {
  /** The plan is complete for these days. */
  replace?: Days;
  dryRun?: boolean;
}

/** Thrown, so that the transaction is rolled back. */
class DryRun extends Error {
  constructor(readonly reply: ImportReply) {
    super('Dry run');
  }
}

/** Applies all of the plan in `body`, or none of it. */
export async function importPlan(
  context: Context,
  { id: orgId, timeZone }: Organisation,
  body: unknown,
  { replace, dryRun }: ImportOptions,
): Promise<ImportReply> {
  const { db } = context;
  const reading = await readPlan(body, timeZone);
  if (replace && reading.ids.assignments.size === 0) {
    const message =
      'The plan has no assignments, so this would withdraw every visit of those days.';
    reading.faults.push({ path: 'replace', message });
  }
  // Hashing is slow on purpose, so it happens before carers have to wait for the transaction.
  const newHashes = await hashNewPasswords(context, orgId, reading.plan.employees);
  try {
    return await db.write(orgId, async (tx) => {
      const job = await verify({ tx, orgId, timeZone, now: context.now() }, reading);
      const days = await save(db, job, newHashes, replace);
      const reply = await replyTo(job, days, dryRun);
      if (dryRun) throw new DryRun(reply);
      return reply;
    });
  } catch (error) {
    if (error instanceof DryRun) return error.reply;
    throw error;
  }
}

/** Resolves to the days that the plan's assignments span. */
async function save(
  db: Database,
  job: Import,
  newHashes: Map<string, string>,
  replace: Days | undefined,
): Promise<Days | undefined> {
  const { tx, orgId, timeZone, now } = job;
  await saveEmployees(job, db, newHashes);
  await saveClients(job, dayOf(now, timeZone));
  await saveCatalogue(job);
  const absent = replace ? await withdrawnByAbsence(job, replace) : [];
  const days = await saveSchedule(job, [...withdrawnByName(job), ...absent]);
  await saveTasks(job);
  const members = await saveThreads(job);
  await followRecords(job);

  const carers = await carersWithNews(job, daysOnPhones(now, timeZone));
  await announceChange(db, tx, { type: 'plan', orgId, employeeIds: carers });
  await announceChange(db, tx, { type: 'threads', orgId, employeeIds: members });
  return days;
}

async function verify(scope: WriteScope, asSent: Reading): Promise<Import> {
  const stored = await loadStored(scope, asSent);
  const reading = await completePlan(await withoutPurged(scope, asSent, stored), stored);
  const faults = [...reading.faults];
  for (const conflict of findConflicts(reading, stored)) {
    if (faults.length >= MAX_REMARKS) break;
    faults.push(conflict);
  }
  if (faults.length === 0)
    return { ...reading, ...scope, stored, changes: perList(() => new Map()) };

  const message = inOneLine(remarkLines(faults));
  throw reading.faults.length > 0
    ? new ApiError(400, 'invalid_request', message, faults)
    : new ApiError(422, 'invalid_plan', message, faults);
}
