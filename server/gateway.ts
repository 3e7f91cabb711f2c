import { noteContacts } from './auth/contacts';
import { requireCarer, requireOffice } from './auth/guards';
import { STANDARD_COST } from './auth/passwords';
import { employeeRoute, signInRoutes, signOutRoute } from './auth/routes';
import { chatRoutes } from './chat/routes';
import { allowSockets, chatSocketRoute } from './chat/socket';
import type { Context } from './context';
import type { LogStream } from './http/logging';
import { serveOpenApi } from './http/openapi';
import { createServer, type Server } from './http/server';
import { compressReplies, tagReplies } from './http/smallReplies';
import { statusRoutes } from './http/statusRoutes';
import { OFFICE_ROUTES } from './office/routes';
import { outboxRoutes } from './outbox/routes';
import { planRoutes } from './plan/routes';
import { takeoverRoutes } from './takeovers/routes';
import { taskRoutes } from './tasks/routes';

export interface GatewayOptions
  extends Pick<Context, 'db' | 'settings'>, Partial<Pick<Context, 'now' | 'passwordCost'>> {
  /** Standard output unless given. */
  logStream?: LogStream;
}

/** The gateway, not yet listening. Closing it leaves the database open for whoever opened it. */
export async function buildGateway(options: GatewayOptions): Promise<Server> {
  const { db, settings, now = () => Date.now(), passwordCost = STANDARD_COST } = options;
  const context: Context = { db, settings, now, passwordCost };
  const app = createServer(settings, options.logStream);
  await allowSockets(app);
  await serveOpenApi(app);

  const mount = (...features: ((scope: Server, context: Context) => void)[]): void => {
    void app.register(async (scope: Server) => {
      await compressReplies(scope);
      scope.addHook('onRequest', (_request, reply, done) => {
        reply.header('cache-control', 'no-store');
        done();
      });
      for (const feature of features) feature(scope, context);
    });
  };
  mount(statusRoutes, signInRoutes, chatSocketRoute);
  mount(
    requireCarer,
    noteContacts,
    tagReplies,
    employeeRoute,
    signOutRoute,
    planRoutes,
    taskRoutes,
    outboxRoutes,
    takeoverRoutes,
    chatRoutes,
  );
  mount(requireOffice, ...OFFICE_ROUTES);
  return app;
}
