import { detailSchema } from '@social-care-shift/core/wire';
import { z } from 'zod';
import type { Change } from '../../plan/changes';
import { MAX_REMARKS } from './rows';
import type { Import } from './save';
import { LISTS, perList, type List } from './listNames';
import { findLacking, type Days } from './withdraw';

const tallySchema = z.object({ created: z.int(), changed: z.int(), unchanged: z.int() });

const effectSchema = z.object({
  list: z.enum(LISTS),
  effect: z.enum(['created', 'changed', 'withdrawn']),
  ids: z.array(z.string()),
});
type Effect = z.infer<typeof effectSchema>;

export const importReplySchema = z.object({
  ...perList(() => tallySchema),
  withdrawn: z.int().describe('How many visits this import took off their tours.'),
  missing: z
    .int()
    .describe('How many unstarted visits of its first to last day it lacks. They stay planned.'),
  warnings: z.array(detailSchema),
  changes: z.array(effectSchema).optional().describe('Of a dry run: what would change.'),
});
export type ImportReply = z.infer<typeof importReplySchema>;

/** `days` are those that the plan's assignments span. */
export async function replyTo(job: Import, days?: Days, dryRun?: boolean): Promise<ImportReply> {
  const assignments = [...job.changes.assignments.values()];
  return {
    ...perList((list) => tallyOf(job, list)),
    withdrawn: assignments.filter((change) => effectOf(change) === 'withdrawn').length,
    missing: days ? (await findLacking(job, days)).length : 0,
    warnings: job.warnings.slice(0, MAX_REMARKS),
    changes: dryRun ? LISTS.flatMap((list) => effectsOn(job, list)) : undefined,
  };
}

/** Counts the items that the plan names, and not what changed along with them. */
function tallyOf({ ids, changes, stored }: Import, list: List): z.infer<typeof tallySchema> {
  const tally = { created: 0, changed: 0, unchanged: 0 };
  for (const id of ids[list]) {
    const change = changes[list].get(id);
    if (change) tally[change.before ? 'changed' : 'created']++;
    else if (stored[list].has(id)) tally.unchanged++;
  }
  return tally;
}

function effectsOn({ changes }: Import, list: List): Effect[] {
  return effectSchema.shape.effect.options.flatMap((effect) => {
    const ids = [...changes[list]].flatMap(([id, change]) =>
      effectOf(change) === effect ? id : [],
    );
    return ids.length > 0 ? { list, effect, ids } : [];
  });
}

function effectOf({ before, after }: Change<object>): Effect['effect'] {
  const isCancelled = (row: object): boolean => 'cancelled' in row && !!row.cancelled;
  if (!before) return 'created';
  return isCancelled(after) && !isCancelled(before) ? 'withdrawn' : 'changed';
}
