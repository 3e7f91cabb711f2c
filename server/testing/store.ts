import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** Set to a PostgreSQL server on which tests may create databases, to run them there. */
const SERVER_URL = process.env.TEST_DATABASE_URL;
export const ON_POSTGRES = !!SERVER_URL;

/** An empty place for a database, as the environment variables that name it. */
export interface Store {
  environment: { DATA_DIR: string; DATABASE_URL?: string };
  remove: () => Promise<void>;
}

export async function createStore(): Promise<Store> {
  const folder = await mkdtemp(join(tmpdir(), 'gateway-test-'));
  const DATA_DIR = join(folder, 'data');
  const removeFolder = (): Promise<void> => rm(folder, { recursive: true });
  if (!SERVER_URL) return { environment: { DATA_DIR }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return {
    environment: { DATA_DIR, DATABASE_URL: url.href },
    remove: async () => {
      await administer(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(SERVER_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
