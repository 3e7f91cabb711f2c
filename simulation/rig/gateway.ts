import type { InjectOptions } from 'light-my-request';
import { LOWEST_COST } from '../../server/auth/passwords';
import type { Database } from '../../server/db/database';
import { buildGateway } from '../../server/gateway';
import type { Server } from '../../server/http/server';
import { readSettings } from '../../server/settings';
import { sleep, type Time } from './time';

export interface Reply {
  status: number;
  body: string;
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
      const { statusCode, body } = await (await this.running()).inject(request);
      return { status: statusCode, body };
    });
  }

  /** Only what is in the database survives. */
  async restart(downtime: number): Promise<void> {
    this.isDown = true;
    await this.stop();
    await sleep(downtime);
    this.isDown = false;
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
