import {
  credentialsSchema,
  employeeSchema,
  loginReplySchema,
  tokensSchema,
} from '@social-care-shift/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import { notFound } from '../http/apiError';
import { emptyReplySchema, idParamsSchema } from '../http/schemas';
import type { Server } from '../http/server';
import { hashPassword, newPasswordSchema } from './passwords';
import { endSessions, refreshSession } from './sessions';
import { resetAccess, signIn } from './signIn';

export function signInRoutes(app: Server, context: Context): void {
  app.post(
    '/auth/login',
    {
      schema: {
        summary: 'Sign in with a username or e-mail address',
        body: credentialsSchema,
        response: { 200: loginReplySchema },
      },
    },
    ({ body, ip }) => signIn(context, body, ip),
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Get a new pair of tokens',
        description: 'The old pair keeps working until the new one is first used.',
        body: tokensSchema.pick({ refreshToken: true }),
        response: { 200: tokensSchema },
      },
    },
    ({ body }) => refreshSession(context, body.refreshToken),
  );
}

export function employeeRoute(app: Server, { db }: Context): void {
  app.get(
    '/auth/me',
    {
      schema: {
        summary: 'The caller, as the office now has them',
        response: { 200: employeeSchema },
      },
    },
    ({ carer: { orgId, employeeId: id } }) =>
      db.query
        .selectFrom('employees')
        .select(['id', 'orgId', 'displayName', 'personnelNo'])
        .where((eb) => eb.and({ orgId, id }))
        .executeTakeFirstOrThrow(),
  );
}

export function signOutRoute(app: Server, { db }: Context): void {
  app.post(
    '/auth/logout',
    { schema: { summary: 'End this session', response: { 200: emptyReplySchema } } },
    async ({ carer }) => {
      await db.write(carer.orgId, (tx) => endSessions(db, tx, carer));
      return {};
    },
  );
}

export function passwordRoute(app: Server, { db, passwordCost }: Context): void {
  app.post(
    '/office/employees/:id/password',
    {
      schema: {
        summary: "Set an employee's password and end their sessions",
        description: 'A plan that is resent with the password it had before does not undo this.',
        params: idParamsSchema,
        body: z.object({ password: newPasswordSchema }),
        response: { 200: emptyReplySchema },
      },
    },
    async ({ organisation: { id: orgId }, params: { id }, body }) => {
      const passwordHash = await hashPassword(body.password, passwordCost);
      await db.write(orgId, async (tx) => {
        const { numUpdatedRows } = await tx
          .updateTable('employees')
          .set({ passwordHash })
          .where('orgId', '=', orgId)
          .where('id', '=', id)
          .executeTakeFirst();
        if (!numUpdatedRows) throw notFound('employee');
        await resetAccess(db, tx, { orgId, id });
      });
      return {};
    },
  );
}
