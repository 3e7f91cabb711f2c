import structuredClone from '@ungap/structured-clone';
import { AbortController } from 'abort-controller/dist/abort-controller';

// What React Native and Expo add to the engine, from the packages that they take it from.
// The clock stands still unless the night moves it, so no timer ever comes due.

let now = 0;
Date.now = () => now;

export function setClock(time: string): void {
  now = Date.parse(time);
}

/** On a phone, the system provides it. The plural rules need it for whole numbers only. */
class NumberFormat {
  format = String;
}

const nothing = (): void => undefined;
const { print = console.log } = globalThis as { print?: (line: string) => void };

Object.assign(globalThis, {
  AbortController,
  Intl: globalThis.Intl ?? { NumberFormat },
  structuredClone: (value: unknown) => structuredClone(value, { lossy: false }),
  setTimeout: (job: () => void, delay = 0) => void (delay === 0 && setImmediate(job)),
  clearTimeout: nothing,
  setInterval: nothing,
  clearInterval: nothing,
});

export function report(subject: string, value: unknown): void {
  print(`${subject}: ${JSON.stringify(value)}`);
}
