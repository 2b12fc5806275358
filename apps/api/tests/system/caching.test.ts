import { expect, it } from 'vitest';
import { createCafe } from '../support';

it("keeps its answers out of a phone's HTTP cache", async () => {
  const { staff } = await createCafe();

  expect((await staff.get('/cards')).headers['cache-control']).toBe('no-store');
});
