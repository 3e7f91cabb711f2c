import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { InvalidArgumentError, program } from 'commander';
import { CARERS } from '../rig/plan';
import { COUNTS, DAYS_PER_SEED, type Summary } from './summary';

const CARER_DAYS_PER_SEED = DAYS_PER_SEED * CARERS.length;

interface Options {
  seed: number;
  carerDays: number;
  workers: number;
}

async function soak({ seed, carerDays, workers }: Options): Promise<void> {
  const length = Math.ceil(carerDays / CARER_DAYS_PER_SEED);
  const seeds = Array.from({ length }, (_, index) => seed + index);
  const shares = Array.from({ length: Math.min(workers, length) }, () => workThrough(seeds));
  const summaries = (await Promise.all(shares)).flat();
  console.log();
  for (const name of Object.keys(COUNTS) as (keyof typeof COUNTS)[]) {
    const total = summaries.reduce((sum, { counts }) => sum + (counts[name] ?? 0), 0);
    console.log(`${total.toLocaleString('en').padStart(9)} ${COUNTS[name]}`);
  }
}

/** A virtual clock takes a whole process. Each one takes seeds off the list until none is left. */
async function workThrough(seeds: number[]): Promise<Summary[]> {
  // A seed replays only in the time zone in which it ran.
  const env = { ...process.env, TZ: 'Europe/Berlin' };
  const worker = fork(join(__dirname, 'worker.ts'), { env });
  const summaries: Summary[] = [];
  for (let seed = seeds.shift(); seed !== undefined; seed = seeds.shift()) {
    worker.send(seed);
    const summary = await new Promise<Summary>((resolve) => {
      worker.removeAllListeners('exit').once('message', resolve);
      worker.once('exit', () => resolve({ counts: { wrong: 1 }, faults: ['The process died'] }));
    });
    announce(seed, summary);
    summaries.push(summary);
    if (!worker.connected) break;
  }
  worker.kill();
  return summaries;
}

function announce(seed: number, { faults }: Summary): void {
  if (faults.length === 0) return console.log(`Seed ${seed} passed`);
  const replay = `npm run soak -- --seed ${seed} --carer-days ${CARER_DAYS_PER_SEED}`;
  console.error([`Seed ${seed} FAILED. Replay it with: ${replay}`, ...faults].join('\n  '));
  process.exitCode = 1;
}

function wholeNumber(text: string): number {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new InvalidArgumentError('It must be a whole number above 0.');
}

void program
  .name('npm run soak --')
  .description('Simulates working days full of faults, and checks that nothing is lost or doubled.')
  .option('--seed <n>', 'the first seed', wholeNumber, 1)
  .option('--carer-days <n>', `${CARER_DAYS_PER_SEED} for each seed`, wholeNumber, 2000)
  .option('--workers <n>', 'processes to use', wholeNumber, availableParallelism())
  .action(soak)
  .parseAsync();
