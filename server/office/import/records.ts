import { byId } from '../../db/batches';
import { followAssignmentChanges, followCatalogueChange, followNewTasks } from '../../plan/changes';
import { remark } from './rows';
import type { Import } from './save';

/** Lets what carers have recorded follow the saved plan, and warns of each recorded visit it changed. */
export async function followRecords(job: Import): Promise<void> {
  const { plan, withdrawals, changes, warnings } = job;
  const named = byId([...plan.assignments, ...withdrawals]);
  for (const id of await followAssignmentChanges(job, [...changes.assignments.values()])) {
    // One that goes along with its tour, or is missing under `replace`, stands on no line.
    const item = named.get(id) ?? { id, locate: () => 'assignments' };
    warnings.push(remark(item, '', 'This visit is already recorded. Its record stays as it is.'));
  }
  if (changes.catalogue.size > 0) await followCatalogueChange(job);
  await followNewTasks(job, [...changes.tasks.keys()]);
}
