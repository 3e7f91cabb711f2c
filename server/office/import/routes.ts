import { z } from 'zod';
import type { Context } from '../../context';
import { validate } from '../../http/input';
import { validatedByHandler } from '../../http/schemas';
import type { Server } from '../../http/server';
import { importPlan } from './importPlan';
import { importReplySchema } from './reply';
import { planSchema } from './schema';
import { day } from './times';

const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

const daysSchema = z
  .string()
  .includes('..', 'Write the first and the last day, like 2027-03-01..2027-03-31.')
  .transform((text): unknown => /^(?<from>.*?)\.\.(?<to>.*)$/.exec(text)?.groups)
  .pipe(z.object({ from: day, to: day }))
  .refine(({ from, to }) => from <= to, 'The last day lies before the first.');

/** Strict, since a misspelt `dryRun` would otherwise apply the plan. */
const optionsSchema = z.strictObject({
  replace: daysSchema
    .optional()
    .describe('FROM..TO: withdraws the unstarted visits of those days that the plan lacks.'),
  dryRun: z.stringbool().optional().describe('Changes nothing, and lists what would change.'),
});

export function importRoute(app: Server, context: Context): void {
  app.post(
    '/office/import',
    {
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        summary: 'Create or change any part of the plan, all or nothing',
        description:
          'Leaving an item out deletes nothing. A field is applied only if it differs from its ' +
          'last imported value, so resending the whole plan undoes no takeover.',
        querystring: optionsSchema,
        body: planSchema,
        response: { 200: importReplySchema },
      },
      validatorCompiler: validatedByHandler,
    },
    ({ organisation, body, query }) =>
      importPlan(context, organisation, body, validate(optionsSchema, query)),
  );
}
