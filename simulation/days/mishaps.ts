import { HOUR, MINUTE, SECOND } from '@social-care-shift/core';
import type { Carer } from '../rig/carer';
import type { Dice, Odds } from '../rig/dice';
import type { Handset } from '../rig/handset';
import { LONGEST_DETOUR, type Call, type Fate } from '../rig/link';
import type { Rig } from '../rig/rig';
import { sleep } from '../rig/time';

export type Mishap = () => unknown;

const FLAKY: Odds<Fate> = [
  [8, 'delivered'],
  [1, 'request_lost'],
  [2, 'reply_lost'],
  [1, 'slow_reply'],
  [2, 'duplicated'],
  [2, 'arrives_late'],
  [1, 'unavailable'],
  [1, 'no_signal'],
];

const CUT_OFF = ['request_cut', 'reply_cut', 'breakdown'] as const;

/** Until `end`, one of the mishaps strikes at most `longestGap` after the last. */
export async function strike(
  dice: Dice,
  end: number,
  longestGap: number,
  odds: () => Odds<Mishap>,
): Promise<void> {
  for (;;) {
    const gap = dice.between(SECOND, longestGap);
    if (Date.now() + gap >= end) return;
    await sleep(gap);
    await dice.weighted(odds())();
  }
}

export function networkWeather(dice: Dice, handset: Handset): Odds<Mishap> {
  const { link } = handset;
  const connect = (fateOf: (call: Call) => Fate) => (): void => {
    link.fateOf = fateOf;
    link.roundTrip = () => dice.between(40, 2 * SECOND);
    link.detour = () => dice.between(0, LONGEST_DETOUR);
    link.cutAt = dice.fraction;
    handset.setSignal(true, dice.chance(0.9));
  };
  const flaky = ({ items }: Call): Fate =>
    dice.chance(items.length > 1 ? 0.4 : 0.05) ? dice.pick(CUT_OFF) : dice.weighted(FLAKY);
  return [
    [3, connect(() => 'delivered')],
    [6, connect(flaky)],
    [1, connect(() => 'unavailable')],
    [2, connect(() => dice.pick(['portal_200', 'portal_403', 'portal_json'] as const))],
    [5, () => handset.setSignal(false, dice.chance(0.2))],
  ];
}

export function storageWeather(dice: Dice, { disk, keychain }: Handset): Odds<Mishap> {
  const set = (failing: number, room: number) => (): void => {
    disk.capacity = disk.text.length + room;
    disk.latency = () => (dice.chance(0.02) ? 6 * SECOND : dice.between(1, 40));
    disk.before = keychain.before = () => {
      if (dice.chance(failing)) throw new Error('Storage failed');
    };
  };
  return [
    [8, set(0, Infinity)],
    [2, set(0.3, Infinity)],
    [1, set(0, 2000)],
    [1, set(0, -Infinity)],
  ];
}

export function phoneMishaps({ dice, office }: Rig, { id, handset }: Carer): Odds<Mishap> {
  const jump = dice.pick([5 * MINUTE, HOUR, 24 * HOUR, 7 * 24 * HOUR]);
  return [
    [6, () => handset.kill()],
    [4, () => handset.killAfterWrites(dice.between(0, 6))],
    [1, () => (handset.clockOffset = dice.pick([-jump, jump]))],
    [4, () => (handset.clockOffset = 0)],
    [1, () => office.endSessions(id)],
  ];
}

export function calmDown(handset: Handset): void {
  handset.link.fateOf = () => 'delivered';
  handset.setSignal(true);
  handset.clockOffset = 0;
  handset.disk.capacity = Infinity;
  handset.disk.fuse = undefined;
  handset.disk.before = handset.keychain.before = () => undefined;
}
