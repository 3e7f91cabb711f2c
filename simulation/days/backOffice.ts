import { DAY, HOUR, MINUTE, SECOND, toInstant, toMillis, UNITS } from '@social-care-shift/core';
import type { Odds } from '../rig/dice';
import { CARERS, CATALOGUE, CLIENTS } from '../rig/plan';
import type { Rig } from '../rig/rig';
import { sleep } from '../rig/time';
import type { Mishap } from './mishaps';

/** Changes to this visit, or else to any recent one, or to its client or services. */
export function planChanges({ dice, office }: Rig, visitId = ''): Odds<Mishap> {
  const visit = office.visits.get(visitId) ?? dice.pick([...office.visits.values()].slice(-50));
  const { id } = visit;
  const colleague = dice.pick(CARERS);

  function move(): Promise<void> {
    const by = dice.pick([-DAY, 45 * MINUTE, DAY, 21 * DAY]);
    const moved = (time: string): string => toInstant(toMillis(time) + by);
    const { plannedStart, plannedEnd } = visit;
    return office.change(id, { plannedStart: moved(plannedStart), plannedEnd: moved(plannedEnd) });
  }

  function rename(): Promise<void> {
    const client = CLIENTS.find((one) => one.id === visit.clientId);
    return office.import({ clients: [{ ...client, displayName: `Name ${dice.between(1, 999)}` }] });
  }

  function swapServices(): Promise<void> {
    const spared = dice.pick(CATALOGUE);
    const wanted = CATALOGUE.filter((item) => item !== spared);
    return office.change(id, {
      plannedServices: wanted.map(({ code }) => ({ code, quantity: 1 })),
    });
  }

  function reviseCatalogue(): Promise<void> {
    const catalogue = CATALOGUE.map((item) => ({
      ...item,
      label: dice.chance(0.5) ? item.label : `Service ${dice.between(1, 999)}`,
      unit: dice.chance(0.5) ? item.unit : dice.pick(UNITS),
      active: dice.chance(0.9),
    }));
    return office.import({ catalogue });
  }

  return [
    [6, () => office.change(id, { cancelled: !visit.cancelled })],
    [6, () => office.change(id, { ownerEmployeeId: colleague, reassign: true })],
    [3, () => office.change(id, { clientId: dice.pick(CLIENTS).id })],
    [3, () => office.plan(colleague, 1)],
    [3, move],
    [3, rename],
    [3, swapServices],
    [3, reviseCatalogue],
  ];
}

export function gatewayMishaps(rig: Rig): Odds<Mishap> {
  const isMonthNew = new Date().getDate() < 10;
  return [
    [2, () => rig.gateway.restart(rig.dice.between(SECOND, 5 * MINUTE))],
    [isMonthNew ? 1 : 0, () => rig.purge()],
  ];
}

/** Within 23 hours: a backup, its restore, and the office's whole plan once more. */
export async function loseDatabase({ dice, archive, office }: Rig): Promise<void> {
  await sleep(dice.between(SECOND, 14 * HOUR));
  await archive.backUp();
  await sleep(dice.between(MINUTE, dice.pick([HOUR, 7 * HOUR])));
  await archive.restore();
  await sleep(dice.between(MINUTE, 2 * HOUR));
  await office.sendPlanAgain();
}
