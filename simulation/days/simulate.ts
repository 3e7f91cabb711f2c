import { DAY, HOUR, MINUTE } from '@social-care-shift/core';
import type { Audit } from '../oracle/audit';
import type { Oracle } from '../oracle/oracle';
import type { FiledEvent } from '../rig/archive';
import type { Carer } from '../rig/carer';
import { LONGEST_DETOUR } from '../rig/link';
import { CARERS, type CarerId } from '../rig/plan';
import { Rig } from '../rig/rig';
import { sleep } from '../rig/time';
import { gatewayMishaps, loseDatabase, planChanges } from './backOffice';
import { collect } from './collect';
import { networkWeather, phoneMishaps, storageWeather, strike } from './mishaps';
import { currentVisit, workShift } from './shift';

/** After 06:00. Anna and Ben share a phone, Cem uses two, and Dora works through midnight. */
const SHIFT_STARTS: Record<CarerId, number> = {
  anna: 0,
  cem: HOUR,
  ben: 8 * HOUR,
  dora: 15 * HOUR,
};

/** Each is shortly before a month's end, and two also before a clock change. */
const FIRST_MORNINGS = ['2027-01-29T05:00Z', '2027-03-27T05:00Z', '2027-10-30T04:00Z'];

interface Team {
  carers: Carer[];
  /** Cem on the phone that is not in his hand. */
  spare: Carer;
  /** Phones that were replaced, each with the carer whose it was. */
  drawer: Carer[];
  shiftLength: number;
}

export interface Report extends Audit {
  carerDays: number;
  taps: Oracle['outcomes'];
  feed: FiledEvent[];
  restores: number;
}

/** Four carers work `days` days while everything goes wrong. Then it stops, and all is counted. */
export async function simulate(
  seed: number,
  days: number,
  shiftLength = 7 * HOUR,
): Promise<Report> {
  const start = Date.parse(FIRST_MORNINGS[seed % FIRST_MORNINGS.length] ?? '');
  const rig = await Rig.start({
    seed,
    start,
    platforms: seed % 2 ? ['ios', 'android'] : ['android', 'ios'],
  });
  try {
    const shared = rig.newHandset();
    const carers = [
      rig.carer('anna', shared),
      rig.carer('ben', shared),
      rig.carer('cem'),
      rig.carer('dora'),
    ];
    const spare = rig.carer('cem');
    const drawer: Carer[] = [];
    for (let day = 0; day < days; day++) {
      await workDay(rig, { carers, spare, drawer, shiftLength }, start + day * DAY);
    }

    await sleep(LONGEST_DETOUR);
    if (rig.dice.chance(0.5)) await rig.purge();
    const stuck = await collect(rig.office, carers, [spare, ...drawer]);
    const audit = await rig.audit();
    return {
      ...audit,
      wrong: [...stuck, ...audit.wrong],
      carerDays: days * CARERS.length,
      taps: rig.oracle.outcomes,
      feed: await rig.archive.read(),
      restores: rig.archive.restores.length,
    };
  } finally {
    await rig.stop();
  }
}

async function workDay(rig: Rig, team: Team, morning: number): Promise<void> {
  const { carers, spare, drawer, shiftLength } = team;
  const { dice, office } = rig;
  for (const id of CARERS) {
    await office.plan(id, dice.between(9, 14), morning + SHIFT_STARTS[id]);
    await office.assignTask(id);
  }

  /** The old phone keeps what it has not sent, and turns up again at the very end. */
  async function replacePhone(carer: Carer): Promise<void> {
    await sleep(dice.between(MINUTE, shiftLength - MINUTE));
    carer.handset.kill();
    drawer.push(rig.carer(carer.id, carer.handset));
    carer.handset = rig.newHandset();
  }

  /** The one that is put down may stay on, with a signal of its own. */
  async function alternatePhones(carer: Carer, end: number): Promise<void> {
    const swap = (): void => {
      [carer.handset, spare.handset] = [spare.handset, carer.handset];
      if (dice.chance(0.5)) spare.handset.kill();
    };
    await Promise.all([
      strike(dice, end, 2 * HOUR, () => [[1, swap]]),
      strike(dice, end, HOUR, () => networkWeather(dice, spare.handset)),
    ]);
    spare.handset.kill();
  }

  async function shiftOf(carer: Carer): Promise<void> {
    await sleep(morning + SHIFT_STARTS[carer.id] - Date.now());
    const end = Date.now() + shiftLength;
    const isShared = carers.some((other) => other !== carer && other.handset === carer.handset);
    const visitInHand = (): string | undefined =>
      carer.isSignedIn ? currentVisit(carer)?.id : undefined;
    await Promise.all([
      workShift(rig, carer, end),
      strike(dice, end, 40 * MINUTE, () => networkWeather(dice, carer.handset)),
      strike(dice, end, 40 * MINUTE, () => storageWeather(dice, carer.handset)),
      strike(dice, end, 40 * MINUTE, () => phoneMishaps(rig, carer)),
      strike(dice, end, 2 * HOUR, () => planChanges(rig, visitInHand())),
      carer.id === spare.id && alternatePhones(carer, end),
      !isShared && dice.chance(0.2) && replacePhone(carer),
    ]);
  }

  await Promise.all([
    ...carers.map(shiftOf),
    strike(dice, morning + DAY - HOUR, 2 * HOUR, () => [
      ...planChanges(rig),
      ...gatewayMishaps(rig),
    ]),
    dice.chance(0.4) && loseDatabase(rig),
  ]);
}
