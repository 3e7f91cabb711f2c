import type { Session } from '../../app/src/session/session';
import { selectSyncStatus } from '../../app/src/store/status.selectors';
import { dayOf } from '../../app/src/utils/calendar';
import { createOrganisation } from '../../server/auth/organisations';
import { openMemoryDatabase } from '../../server/db/database';
import { audit, type Audit } from '../oracle/audit';
import { Oracle } from '../oracle/oracle';
import { paperFaults } from '../oracle/papers';
import { Archive } from './archive';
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
  readonly archive: Archive;
  private readonly handsets: Handset[] = [];
  private readonly faultsBeforePurges: string[] = [];

  private constructor(
    private readonly options: RigOptions,
    private readonly time: Time,
    readonly gateway: GatewayProcess,
    readonly office: Office,
  ) {
    this.dice = new Dice(options.seed ?? 1);
    this.archive = new Archive(gateway, office);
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
    const handset: Handset = new Handset(this.gateway, this.dice, platform, (session) =>
      this.readStatus(handset, session),
    );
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

  /** Purges all past months. Their papers are checked first, while they exist. */
  async purge(): Promise<void> {
    this.faultsBeforePurges.push(...(await paperFaults(this.oracle, this.office, this.archive)));
    await this.archive.purge(dayOf(Date.now()).replace(/\d\d$/, '01'));
  }

  /** Holds what the office has against what the screens said. */
  async audit(): Promise<Audit> {
    const found = await audit(this.oracle, this.archive);
    const inPapers = await paperFaults(this.oracle, this.office, this.archive);
    return { ...found, wrong: [...found.wrong, ...this.faultsBeforePurges, ...inPapers] };
  }

  async stop(): Promise<void> {
    for (const handset of this.handsets) handset.kill();
    await this.gateway.stop();
    this.time.stop();
    await this.gateway.db.close();
  }

  private readStatus(handset: Handset, { store, employee }: Session): void {
    const { saveFailed, isAllSent } = selectSyncStatus(store.getState());
    if (!saveFailed) this.oracle.witnessAllSaved(store);
    const { assurances } = this.oracle.phoneOf(employee.id, handset);
    if (isAllSent && assurances.at(-1)?.at !== Date.now()) {
      assurances.push({ memory: store, at: Date.now(), heardAt: handset.link.heardAt });
    }
  }
}
