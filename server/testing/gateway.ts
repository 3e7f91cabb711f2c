import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { toMillis, type LoginReply } from '@social-care-shift/core';
import type { RouteOptions } from 'fastify';
import type { z } from 'zod';
import { createOrganisation } from '../auth/organisations';
import { LOWEST_COST } from '../auth/passwords';
import { openDatabase, type Database } from '../db/database';
import { buildGateway } from '../gateway';
import type { Server } from '../http/server';
import type { FeedEvent, FeedPage } from '../office/feed/schema';
import { readSettings } from '../settings';
import { cleanUp } from './cleanUp';
import { Client } from './client';
import { at, PASSWORD, PLAN } from './plan';
import { createStore, ON_POSTGRES, type Store } from './store';

export interface Instance {
  app: Server;
  db: Database;
  environment: Store['environment'];
  /** Set `now` to move the gateway's clock. It starts at 09:00 on TODAY. */
  clock: { now: number };
  logs: string[];
  routes: RouteOptions[];
  /** Calls with this token or key. */
  as: (token?: string) => Client;
  signIn: (username: string, orgCode?: string) => Promise<Client>;
  /** Creates an organisation with this plan, and returns its office. */
  addOrganisation: (code: string, plan?: object) => Promise<Client>;
}

export interface TestGateway extends Instance {
  /** The office of the organisation `north`. */
  office: Client;
  feed: () => Promise<FeedEvent[]>;
}

/** A gateway on a database of its own, with the organisation `north`. It ends with the test. */
export async function startGateway(plan: object = PLAN): Promise<TestGateway> {
  const instance = await startInstance(await emptyStore());
  const office = await instance.addOrganisation('north', plan);
  const feed = async (): Promise<FeedEvent[]> =>
    (await office.read<FeedPage>('/office/feed?limit=1000')).events;
  return { ...instance, office, feed };
}

/** Another gateway on the same PostgreSQL database. SQLite is served by one, so there it is that. */
export async function secondProcess(first: Instance): Promise<Instance> {
  return ON_POSTGRES ? startInstance(first.environment) : first;
}

export async function emptyStore(): Promise<Store['environment']> {
  const store = await createStore();
  cleanUp(store.remove);
  return store.environment;
}

/** Instances with the same environment share nothing but the database, as processes do. */
export async function startInstance(environment: Store['environment']): Promise<Instance> {
  const settings = readSettings(environment);
  const db = await openDatabase(settings);
  cleanUp(db.close);
  const clock = { now: toMillis(at('09:00')) };
  const logs: string[] = [];
  const logStream = { write: (line: string) => void logs.push(line) };
  const now = (): number => clock.now;
  const routes = watchRoutes();
  const app = await buildGateway({ db, settings, now, passwordCost: LOWEST_COST, logStream });
  cleanUp(() => app.close());
  holdRepliesToSchemas(app);
  await app.ready();

  const as = (token?: string): Client => new Client(app, token);
  return {
    app,
    db,
    environment,
    clock,
    logs,
    routes,
    as,
    signIn: async (username, orgCode = 'north') => {
      const credentials = { orgCode, username, password: PASSWORD };
      return as((await as().send<LoginReply>('/auth/login', credentials)).accessToken);
    },
    addOrganisation: async (code, plan = PLAN) => {
      const office = as((await createOrganisation(db, { code, name: `Care ${code}` })).officeKey);
      await office.send('/office/import', plan);
      return office;
    },
  };
}

/** Collects the routes of the next server that is created. */
function watchRoutes(): RouteOptions[] {
  const routes: RouteOptions[] = [];
  subscribe('fastify.initialization', function watch(message) {
    unsubscribe('fastify.initialization', watch);
    (message as { fastify: Server }).fastify.addHook('onRoute', (route) => void routes.push(route));
  });
  return routes;
}

/** Fails a request whose reply lacks a field of its schema, or leaks one that is not in it. */
function holdRepliesToSchemas(app: Server): void {
  app.addHook('preSerialization', async (request, reply, payload) => {
    const schemas = request.routeOptions.schema?.response as Record<number, z.ZodType> | undefined;
    const schema = schemas?.[reply.statusCode];
    if (schema) expect(payload).toEqual(schema.parse(payload));
    return payload;
  });
}
