import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { InvalidArgumentError, program } from 'commander';
import { build } from 'esbuild';
import { CARERS } from '../rig/plan';
import { COUNTS, DAYS_PER_SEED, type Summary } from './summary';

const CARER_DAYS_PER_SEED = DAYS_PER_SEED * CARERS.length;
const ROOT = join(__dirname, '../..');
const WORKER = join(ROOT, 'node_modules/.cache/soak/worker.js');

const summaries: Summary[] = [];

interface Options {
  seed: number;
  carerDays: number;
  workers: number;
}

async function soak({ seed, carerDays, workers }: Options): Promise<void> {
  const length = Math.ceil(carerDays / CARER_DAYS_PER_SEED);
  const seeds = Array.from({ length }, (_, index) => seed + index);
  await bundleWorker();
  process.on('exit', printTotals);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
  await Promise.all(Array.from({ length: Math.min(workers, length) }, () => workThrough(seeds)));
}

/** As app and gateway are shipped. Loaded file by file, they run much slower. */
function bundleWorker(): Promise<unknown> {
  return build({
    entryPoints: [join(__dirname, 'worker.ts')],
    outfile: WORKER,
    bundle: true,
    platform: 'node',
    packages: 'external',
    alias: { '@social-care-shift/core': join(ROOT, 'core/src') },
  });
}

/** A virtual clock takes a whole process. Each one takes seeds off the list until none is left. */
async function workThrough(seeds: number[]): Promise<void> {
  const worker = fork(WORKER, {
    // A seed replays only in the time zone in which it ran.
    env: { ...process.env, TZ: 'Europe/Berlin', NODE_ENV: 'production' },
    // Nearly all of its garbage is young, and the other cores are taken.
    execArgv: ['--min-semi-space-size=64', '--max-semi-space-size=64', '--single-threaded-gc'],
  });
  for (let seed = seeds.shift(); seed !== undefined; seed = seeds.shift()) {
    worker.send(seed);
    const summary = await new Promise<Summary>((resolve) => {
      worker.removeAllListeners('exit').once('message', resolve);
      worker.once('exit', (_code, signal) => {
        if (signal === 'SIGINT' || signal === 'SIGTERM') process.exit(1);
        resolve({ counts: { wrong: 1 }, faults: ['The process died'] });
      });
    });
    summaries.push(summary);
    announce(seed, summary);
    if (!worker.connected) break;
  }
  worker.removeAllListeners('exit').kill();
}

function announce(seed: number, { faults }: Summary): void {
  const soFar = (['carerDays', 'lost', 'doubled', 'wrong'] as const)
    .map((name) => `${totalOf(name)} ${COUNTS[name]}`)
    .join(', ');
  console.log(`Seed ${seed} ${faults.length > 0 ? 'FAILED' : 'passed'}. So far: ${soFar}`);
  if (faults.length === 0) return;
  const replay = `npm run soak -- --seed ${seed} --carer-days ${CARER_DAYS_PER_SEED}`;
  console.error([`  Replay it with: ${replay}`, ...faults].join('\n  '));
  process.exitCode = 1;
}

function printTotals(): void {
  console.log();
  for (const name of Object.keys(COUNTS) as (keyof typeof COUNTS)[]) {
    console.log(`${totalOf(name).padStart(9)} ${COUNTS[name]}`);
  }
}

function totalOf(name: keyof typeof COUNTS): string {
  return summaries.reduce((sum, { counts }) => sum + (counts[name] ?? 0), 0).toLocaleString('en');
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
