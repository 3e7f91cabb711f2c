import { followAssignmentChanges, followCatalogueChange, followNewTasks } from '../../plan/changes';
import type { Import } from './save';

/** Lets what carers have recorded follow the saved plan, and warns of each recorded visit it changed. */
export async function followRecords(job: Import, now: number): Promise<void> {
  const { tx, organisation, changes, warnings } = job;
  const scope = { tx, orgId: organisation.id, timeZone: organisation.timeZone, now };
  for (const id of await followAssignmentChanges(scope, [...changes.assignments.values()])) {
    const message = 'This visit is already recorded. Its record stays as it is.';
    warnings.push({ path: 'assignments', id, message });
  }
  if (changes.catalogue.size > 0) await followCatalogueChange(scope);
  await followNewTasks(scope, [...changes.tasks.keys()]);
}
