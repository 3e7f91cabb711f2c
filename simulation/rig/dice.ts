import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Odds<Choice> = readonly (readonly [weight: number, choice: Choice])[];

/** The one source of chance, so that a seed replays a run exactly. */
export class Dice {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  fraction = (): number => uniformFloat64(this.generator);

  between = (min: number, max: number): number => uniformInt(this.generator, min, max);

  chance = (probability: number): boolean => this.fraction() < probability;

  uuid = (): string =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => this.between(0, 15).toString(16));

  pick<Choice>(choices: readonly Choice[]): Choice {
    return this.weighted(choices.map((choice) => [1, choice]));
  }

  weighted<Choice>(odds: Odds<Choice>): Choice {
    let rest = this.fraction() * odds.reduce((sum, [weight]) => sum + weight, 0);
    const hit = odds.find(([weight]) => (rest -= weight) < 0);
    if (!hit) throw new RangeError('There is nothing to choose from');
    return hit[1];
  }
}
