import promisedTimers, { setImmediate as everythingElse } from 'node:timers/promises';
import { install } from '@sinonjs/fake-timers';

export interface Time {
  /** Runs real work, one job at a time. A virtual clock stands still meanwhile. */
  hold<Result>(job: () => Promise<Result>): Promise<Result>;
  stop(): void;
}

export function sleep(millis: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, millis));
}

export function never(): Promise<never> {
  return new Promise(() => undefined);
}

export const REAL_TIME: Time = { hold: (job) => job(), stop: () => undefined };

/**
 * Replaces the global clock with one that jumps to the next timer whenever nothing else is left to
 * do. What happens in which order therefore never depends on the speed of the machine.
 */
export function startVirtualTime(now: number): Time {
  const realPause = promisedTimers.setTimeout;
  const clock = install({
    now,
    toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
  // The gateway pauses with this inside a job, where the virtual clock would never get on.
  promisedTimers.setTimeout = realPause;
  const jobs: (() => Promise<void>)[] = [];
  let isRunning = true;

  async function run(): Promise<void> {
    for (await everythingElse(); isRunning; await everythingElse()) {
      const job = jobs.shift();
      if (job) await job();
      else clock.next();
    }
  }
  void run();

  return {
    hold: (job) => new Promise((resolve, reject) => jobs.push(() => job().then(resolve, reject))),
    stop() {
      isRunning = false;
      clock.uninstall();
    },
  };
}
