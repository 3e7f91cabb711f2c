import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { OfficeAccess } from '../../server/auth/organisations';
import { GatewayClient } from '../../server/cli/gatewayClient';
import type { Command } from '../../server/cli/testing/command';
import type { FeedEvent, FeedPage } from '../../server/office/feed/schema';
import type { RunningGateway } from './gateway';
import { today, ZONE } from './midday';

/** The back office of a new organisation, played through the command and the office routes. */
export class Office {
  readonly command: Command;
  private readonly client: GatewayClient;

  private constructor(
    private readonly gateway: RunningGateway,
    readonly orgCode: string,
    officeKey: string,
  ) {
    this.command = gateway.command.with({ OFFICE_KEY: officeKey });
    this.client = new GatewayClient(gateway.address, officeKey);
  }

  static async create(gateway: RunningGateway, timeZone = ZONE): Promise<Office> {
    const code = `care-${randomUUID().slice(0, 8)}`;
    const args = ['org', 'create', code, '--name', 'Example Care', '--time-zone', timeZone];
    const { officeKey } = JSON.parse(await gateway.command.output(args)) as OfficeAccess;
    return new Office(gateway, code, officeKey);
  }

  async import(plan: object): Promise<void> {
    const file = join(this.gateway.dataDir, `${this.orgCode}.json`);
    writeFileSync(file, JSON.stringify(plan));
    await this.command.output(['office', 'import', file]);
  }

  /** Today's export, as the text of its CSV. */
  export(name: string): Promise<string> {
    return this.command.output(['office', 'export', name, '--from', today(), '--to', today()]);
  }

  async feed(type: FeedEvent['type']): Promise<FeedEvent[]> {
    const { events } = await this.client.json<FeedPage>('/office/feed?limit=1000');
    return events.filter((event) => event.type === type);
  }
}
