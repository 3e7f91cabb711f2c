import type { Day } from '@social-care-shift/core';
import type { KyselyPlugin } from 'kysely';
import type { InjectOptions } from 'light-my-request';
import { gunzipSync } from 'node:zlib';
import { LOWEST_COST } from '../../server/auth/passwords';
import type { Database } from '../../server/db/database';
import { buildGateway } from '../../server/gateway';
import type { Server } from '../../server/http/server';
import { purgeBefore } from '../../server/maintenance/purge/purge';
import { readSettings } from '../../server/settings';
import { backUp, restore } from './backup';
import { ORG_CODE } from './plan';
import { sleep, type Time } from './time';

export interface Reply {
  status: number;
  body: string;
  headers?: Record<string, unknown>;
  /** The body's size as it was sent, which may have been compressed. */
  bytes?: number;
}

/** About as many as the gateway runs for a batch of all kinds. */
const STATEMENTS_PER_BATCH = 25;

/** The real gateway, reached without a socket. */
export class GatewayProcess {
  /** While set, the proxy in front of it answers for it. */
  isDown = false;
  /** The moments at which the database failed under a request. */
  readonly breakdowns: number[] = [];
  private breakdown: number | undefined;
  private server: Server | undefined;

  constructor(
    readonly db: Database,
    private readonly time: Time,
  ) {}

  /** With `breakdown`, each of its writes fails after that share of a batch's statements. */
  answer(request: InjectOptions, breakdown?: number): Promise<Reply> {
    return this.time.hold(async () => {
      this.breakdown = breakdown;
      const { statusCode, headers, rawPayload } = await (await this.running()).inject(request);
      this.breakdown = undefined;
      const body = String(headers['content-encoding'] ? gunzipSync(rawPayload) : rawPayload);
      return { status: statusCode, body, headers, bytes: rawPayload.length };
    });
  }

  /** Only what is in the database survives. */
  async restart(downtime: number): Promise<void> {
    this.isDown = true;
    await this.stop();
    await sleep(downtime);
    this.isDown = false;
  }

  backUp(): Promise<void> {
    return this.time.hold(() => backUp(this.db));
  }

  /** Starts again on the last backup. */
  async restore(): Promise<void> {
    await Promise.all([this.stop(), this.time.hold(() => restore(this.db))]);
  }

  purge(before: Day): Promise<void> {
    return this.time.hold(() => purgeBefore(this.db, { orgId: ORG_CODE, before, now: Date.now() }));
  }

  stop(): Promise<void> {
    return this.time.hold(async () => {
      await this.server?.close();
      this.server = undefined;
    });
  }

  private readonly write: Database['write'] = (orgId, work) => {
    if (this.breakdown === undefined) return this.db.write(orgId, work);
    let statements = this.breakdown * STATEMENTS_PER_BATCH;
    const failing: KyselyPlugin = {
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => {
        if (--statements > 0) return result;
        this.breakdowns.push(Date.now());
        throw new Error('The database broke down');
      },
    };
    return this.db.write(orgId, (tx) => work(tx.withPlugin(failing)));
  };

  private async running(): Promise<Server> {
    return (this.server ??= await buildGateway({
      db: { ...this.db, write: this.write },
      settings: readSettings({ LOG_LEVEL: 'silent' }),
      passwordCost: LOWEST_COST,
    }));
  }
}
