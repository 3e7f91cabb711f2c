import { inspect } from 'node:util';
import { simulate } from '../days/simulate';
import { DAYS_PER_SEED, type Summary } from './summary';

async function summarise(seed: number): Promise<Summary> {
  const report = await simulate(seed, DAYS_PER_SEED);
  const { carerDays, taps, feed, restores, lost, doubled, wrong } = report;
  const billed = feed.filter(({ billable }) => billable);
  return {
    counts: {
      carerDays,
      ...taps,
      billable: billed.length,
      conflicts: feed.filter(({ type }) => type === 'conflict').length,
      purged: billed.filter(({ purgedAt }) => purgedAt).length,
      restores,
      takenByRestore: report.takenByRestore.length,
      lost: lost.length,
      doubled: doubled.length,
      wrong: wrong.length,
    },
    faults: [...lost, ...doubled, ...wrong],
  };
}

function crashed(error: unknown): Summary {
  return { counts: { wrong: 1 }, faults: [inspect(error)] };
}

process.on('disconnect', () => process.exit());
process.on('message', (seed: number) => {
  void summarise(seed)
    .catch(crashed)
    .then((summary) => process.send?.(summary));
});
