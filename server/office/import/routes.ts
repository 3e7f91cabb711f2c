import type { Context } from '../../context';
import { validatedByHandler } from '../../http/schemas';
import type { Server } from '../../http/server';
import { importPlan } from './importPlan';
import { importReplySchema, planSchema } from './schema';

const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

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
        body: planSchema,
        response: { 200: importReplySchema },
      },
      validatorCompiler: validatedByHandler,
    },
    ({ organisation, body }) => importPlan(context, organisation, body),
  );
}
