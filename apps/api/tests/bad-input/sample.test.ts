import { expect, it } from 'vitest';
import { createFurnishedCafe, examples, prepare } from '../examples';
import { findFaults, mutationsOf, sampleSets } from './mutations';

const cafe = await createFurnishedCafe();

it.each(examples.map((example) => [example.route, example]))(
  'answers a sample of bad input to %s properly',
  async (_route, example) => {
    const sets = sampleSets(mutationsOf(await prepare(example, cafe)), 10, 1);

    expect(await findFaults(example, cafe, sets)).toEqual([]);
  },
);
