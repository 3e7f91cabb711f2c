import { createOrganisation } from '../../server/auth/organisations';
import { openMemoryDatabase } from '../../server/db/database';
import { audit, type Audit } from '../oracle/audit';
import { Oracle } from '../oracle/oracle';
import type { Platform } from './asyncStorage';
import { Carer } from './carer';
import { Dice } from './dice';
import { GatewayProcess } from './gateway';
import { Handset } from './handset';
import { Office } from './office';
import { CATALOGUE, CLIENTS, ORG_CODE, scribble, STAFF, type CarerId } from './plan';
import { REAL_TIME, startVirtualTime, type Time } from './time';

export interface RigOptions {
  seed?: number;
  /** Where the virtual clock starts. */
  start?: number | 'real_time';
  strokesLength?: number;
  /** New phones take these in turn. Without them, all run Android. */
  platforms?: readonly Platform[];
}

const A_MONDAY_MORNING = Date.parse('2027-01-11T06:00:00+01:00');

/** The real gateway and any number of phones with the real app, in one process. */
export class Rig {
  readonly oracle = new Oracle();
  readonly dice: Dice;
  private readonly handsets: Handset[] = [];

  private constructor(
    private readonly options: RigOptions,
    private readonly time: Time,
    readonly gateway: GatewayProcess,
    readonly office: Office,
  ) {
    this.dice = new Dice(options.seed ?? 1);
  }

  static async start(options: RigOptions = {}): Promise<Rig> {
    const { start = A_MONDAY_MORNING } = options;
    const db = await openMemoryDatabase();
    const { officeKey } = await createOrganisation(db, { code: ORG_CODE, name: 'Simulated care' });
    const time = start === 'real_time' ? REAL_TIME : startVirtualTime(start);
    const gateway = new GatewayProcess(db, time);
    const office = new Office(gateway, officeKey);
    await office.import({ employees: STAFF, clients: CLIENTS, catalogue: CATALOGUE });
    return new Rig(options, time, gateway, office);
  }

  newHandset(): Handset {
    const { platforms } = this.options;
    const platform = platforms?.[this.handsets.length % platforms.length] ?? 'android';
    const handset = new Handset(this.gateway, this.dice, platform);
    this.handsets.push(handset);
    return handset;
  }

  carer(id: CarerId, handset = this.newHandset()): Carer {
    return new Carer(id, handset, this.oracle, () =>
      scribble(this.dice, this.options.strokesLength),
    );
  }

  /** A carer who is signed in on a phone of their own, with today's visits on it. */
  async carerWithVisits(id: CarerId, count: number): Promise<Carer> {
    const carer = this.carer(id);
    await this.office.plan(id, count);
    await carer.signIn();
    return carer;
  }

  /** Holds what the office has against what the taps reported. */
  audit(): Promise<Audit> {
    return audit(this.oracle, this.office);
  }

  async stop(): Promise<void> {
    for (const handset of this.handsets) handset.kill();
    await this.gateway.stop();
    this.time.stop();
    await this.gateway.db.close();
  }
}
