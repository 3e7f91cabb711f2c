import { HOUR } from '@social-care-shift/core';
import type { Dice } from './dice';
import { CATALOGUE, CLIENTS, type CarerId } from './plan';
import type { Rig } from './rig';

const WORDS = (
  'key neighbour ring twice insulin fridge daughter calls allergy penicillin walker left side ' +
  'dressing wound heel tablets morning evening check drinks enough cat door stairs hearing aid ' +
  'battery stockings bathroom shelf pharmacy Tuesday doctor blood sugar before breakfast'
).split(' ');

/** 30 visits today and 30 tomorrow, each with two notes of some 500 characters, and 150 services. */
export async function planLargeDays({ office, dice }: Rig, owner: CarerId): Promise<void> {
  const catalogue = Array.from({ length: 150 - CATALOGUE.length }, (_, index) => ({
    code: `S${index}`,
    label: prose(dice, 5),
    unit: 'count',
    maxQuantity: 3,
  }));
  const clients = CLIENTS.map((client) => ({ ...client, careNotes: prose(dice, 70) }));
  await office.import({ catalogue, clients });
  await office.plan(owner, 30);
  await office.plan(owner, 30, Date.now() + 24 * HOUR);
  for (const id of office.visits.keys()) await office.change(id, { notes: prose(dice, 70) });
}

function prose(dice: Dice, words: number): string {
  return Array.from({ length: words }, () => dice.pick(WORDS)).join(' ');
}
