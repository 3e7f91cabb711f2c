/// <reference types="jest" />
const steps: (() => unknown)[] = [];

/** Runs `step` after the current test, the last one added first. */
export function cleanUp(step: () => unknown): void {
  steps.push(step);
}

afterEach(async () => {
  for (const step of steps.splice(0).reverse()) await step();
});
