import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** Seeded, so that every seeding tells the same story. */
export function createChance(seed: number) {
  const generator = xoroshiro128plus(seed);
  const between = (lowest: number, highest: number) =>
    unsafeUniformIntDistribution(lowest, highest, generator);

  function pick<Item>(items: readonly Item[]): Item {
    const item = items[between(0, items.length - 1)];
    if (item === undefined) throw new Error('There is nothing to pick from.');
    return item;
  }
  return { between, pick, happens: (percent: number) => between(1, 100) <= percent };
}

export type Chance = ReturnType<typeof createChance>;
