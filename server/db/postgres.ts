import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Engine, Listener, Notice } from './engine';
import type { Tables } from './tables';

const CHANNEL = 'social_care_shift';
const RECONNECT_MILLIS = 1000;

export function openPostgres(connectionString: string): Engine {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new pg.Pool(config);
  // A lost connection fails the query that uses it and is replaced. It must not end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return {
    dialect: 'postgres',
    query: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }),
    lock: async (tx, name) => {
      await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx);
    },
    announce: async (tx, notice) => {
      await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(notice)})`.execute(tx);
    },
    listen: (listener) => listen(config, listener),
  };
}

async function listen(config: pg.ClientConfig, listener: Listener): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on('error', ignore).on('end', reconnect);
    client.on('notification', ({ payload }) => {
      if (payload) listener.onNotice(JSON.parse(payload) as Notice);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  function reconnect(): void {
    if (stopped) return;
    clearTimeout(retry);
    retry = setTimeout(() => void connect().then(listener.onGap, reconnect), RECONNECT_MILLIS);
    retry.unref();
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

function ignore(): void {}
