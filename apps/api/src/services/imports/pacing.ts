import { setImmediate as nextTurn } from 'node:timers/promises';

// A stamp takes several round trips to the database, and each may wait this long for the event loop.
const longestTurnMilliseconds = 0.3;
const batchSize = 250;

/** Goes through a long list while letting other requests run. */
export async function* paced<Item>(items: Iterable<Item>) {
  let turnStart = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - turnStart < longestTurnMilliseconds) continue;
    await nextTurn();
    turnStart = performance.now();
  }
}

export function* inBatches<Item>(items: Item[]) {
  for (let start = 0; start < items.length; start += batchSize) yield items.slice(start, start + batchSize);
}
