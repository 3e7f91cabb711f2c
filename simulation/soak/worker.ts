import { inspect } from 'node:util';
import { simulate } from '../days/simulate';
import { DAYS_PER_SEED, type Summary } from './summary';

async function summarise(seed: number): Promise<Summary> {
  const { carerDays, taps, feed, lost, doubled, wrong, overruled } = await simulate(
    seed,
    DAYS_PER_SEED,
  );
  return {
    counts: {
      carerDays,
      ...taps,
      billable: feed.filter(({ billable }) => billable).length,
      overruled: overruled.length,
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

process.on('message', (seed: number) => {
  void summarise(seed)
    .catch(crashed)
    .then((summary) => process.send?.(summary));
});
