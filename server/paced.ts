import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MILLIS = 10;

let turnBegan = performance.now();

/** Await this often during long work. It lets waiting requests in whenever a turn is used up. */
export async function letOthersRun(): Promise<void> {
  if (performance.now() - turnBegan < TURN_MILLIS) return;
  await nextTurn();
  turnBegan = performance.now();
}

/** Walks a long list, and lets the gateway answer other requests meanwhile. */
export async function* paced<Element>(elements: Iterable<Element>): AsyncGenerator<Element> {
  for (const element of elements) {
    await letOthersRun();
    yield element;
  }
}
