import { afterAll, beforeEach, inject, vi } from 'vitest';
import { clock, server, startServerForFile } from './server';

await startServerForFile(inject('template'));

beforeEach(clock.reset);

afterAll(async () => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
  await server.stop();
});
