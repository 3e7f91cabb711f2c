import { setImmediate as nextTurn } from 'node:timers/promises';

/** Walks a long list, and lets the gateway answer other requests after every `stride` elements. */
export async function* paced<Element>(
  elements: Iterable<Element>,
  stride = 500,
): AsyncGenerator<Element> {
  let count = 0;
  for (const element of elements) {
    if (count > 0 && count % stride === 0) await nextTurn();
    count++;
    yield element;
  }
}
