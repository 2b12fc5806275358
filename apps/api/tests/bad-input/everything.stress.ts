import { expect, it } from 'vitest';
import { createFurnishedCafe, examples, prepare } from '../examples';
import { findFaults, mutationsOf, sampleSets } from './mutations';

it.concurrent.for(examples.map((example) => [example.route, example]))(
  'answers all bad input to %s properly',
  async ([, example], { annotate }) => {
    const cafe = await createFurnishedCafe();
    const mutations = mutationsOf(await prepare(example, cafe));
    const sets = [...mutations.map((mutation) => [mutation]), ...sampleSets(mutations, 50, 3)];
    await annotate(`${sets.length} requests`);

    expect(await findFaults(example, cafe, sets)).toEqual([]);
  },
);
