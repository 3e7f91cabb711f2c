import { setImmediate } from 'node:timers/promises';

const TURN_MILLIS = 10;

let turnBegan = performance.now();

/** Await this often during long work. It lets waiting requests in whenever a turn is used up. */
export async function letOthersRun(): Promise<void> {
  if (performance.now() - turnBegan < TURN_MILLIS) return;
  await setImmediate();
  turnBegan = performance.now();
}
