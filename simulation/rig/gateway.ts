import type { InjectOptions } from 'light-my-request';
import { gunzipSync } from 'node:zlib';
import { LOWEST_COST } from '../../server/auth/passwords';
import type { Database } from '../../server/db/database';
import { buildGateway } from '../../server/gateway';
import type { Server } from '../../server/http/server';
import { readSettings } from '../../server/settings';
import { backUp, restore } from './backup';
import { sleep, type Time } from './time';

export interface Reply {
  status: number;
  body: string;
  headers?: Record<string, unknown>;
  /** The body's size as it was sent, which may have been compressed. */
  bytes?: number;
}

/** The real gateway, reached without a socket. */
export class GatewayProcess {
  /** While set, the proxy in front of it answers for it. */
  isDown = false;
  private server: Server | undefined;

  constructor(
    readonly db: Database,
    private readonly time: Time,
  ) {}

  answer(request: InjectOptions): Promise<Reply> {
    return this.time.hold(async () => {
      const { statusCode, headers, rawPayload } = await (await this.running()).inject(request);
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

  stop(): Promise<void> {
    return this.time.hold(async () => {
      await this.server?.close();
      this.server = undefined;
    });
  }

  private async running(): Promise<Server> {
    return (this.server ??= await buildGateway({
      db: this.db,
      settings: readSettings({ LOG_LEVEL: 'silent' }),
      passwordCost: LOWEST_COST,
    }));
  }
}
