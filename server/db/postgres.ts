import { Socket } from 'node:net';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Engine, Listener, Notice } from './engine';
import type { Tables } from './tables';

const CHANNEL = 'social_care_shift';
const RECONNECT_MILLIS = 1000;
const HEARTBEAT_MILLIS = 2000;
/** How much longer the gateway waits than the server, whose own timeout gives the clearer error. */
const GRACE_MILLIS = 2000;

/**
 * A connection can fall silent without closing, as at a failover. After `patience` milliseconds
 * both ends give it up: the server frees its locks, and the pool replaces it. 0 waits for ever.
 */
export function openPostgres(connectionString: string, patience: number): Engine {
  const config: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 5000,
    stream: () => socketThatGivesUp(patience && patience + GRACE_MILLIS),
  };
  const pool = new pg.Pool({
    ...config,
    verify: (client, done) => void setTimeouts(client, patience).then(() => done(), done),
  });
  // A lost connection fails the query that uses it and is replaced. It must not end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const query = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return {
    dialect: 'postgres',
    query,
    transact: (name, work) =>
      query.transaction().execute(async (tx) => {
        const notices: Notice[] = [];
        await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx);
        await work(tx, notices);
        for (const notice of notices) {
          await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(notice)})`.execute(tx);
        }
      }),
    listen: (listener) => listen(config, listener),
    close: () => query.destroy(),
  };
}

function socketThatGivesUp(silence: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(silence, () => socket.destroy(new Error('PostgreSQL does not answer.')));
}

/** Not among the connection's start-up options, which poolers refuse. */
function setTimeouts(client: pg.ClientBase, patience: number): Promise<unknown> {
  return client.query(`
    set statement_timeout = ${patience};
    set idle_in_transaction_session_timeout = ${patience};
    set tcp_keepalives_idle = 5;
    set tcp_keepalives_interval = 5;
    set tcp_keepalives_count = 3;
    set tcp_user_timeout = 20000;
  `);
}

async function listen(config: pg.ClientConfig, listener: Listener): Promise<() => Promise<void>> {
  let client: pg.Client;
  let next: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on('error', ignore).on('end', reconnect);
    client.on('notification', ({ payload }) => {
      if (payload) listener.onNotice(JSON.parse(payload) as Notice);
    });
    await client.connect();
    await keepListening();
  }

  /** Saying it again changes nothing, but tells a quiet connection from a dead one. */
  async function keepListening(): Promise<void> {
    await client.query(`listen ${CHANNEL}`);
    schedule(keepListening, HEARTBEAT_MILLIS);
  }

  function reconnect(): void {
    void client.off('end', reconnect).end();
    schedule(() => connect().then(listener.onGap), RECONNECT_MILLIS);
  }

  function schedule(step: () => Promise<void>, millis: number): void {
    clearTimeout(next);
    if (!stopped) next = setTimeout(() => void step().catch(reconnect), millis).unref();
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(next);
    await client.end();
  };
}

function ignore(): void {}
