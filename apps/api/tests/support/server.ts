import { runOnce } from 'graphile-worker';
import { vi } from 'vitest';
import { devJwtSecret } from '../../../../dev/secrets';
import { startTestServer } from '../../../../dev/testing/test-server';
import { workerOptions } from '../../src/jobs/worker';
import { createAccessTokens } from '../../src/services/auth/access-tokens';
import { addTime } from '../../src/support/time';

const wednesdayNoonInBaku = '2027-03-10T08:00:00.000Z';

/** Stands still until a test moves it. */
export const clock = {
  now: wednesdayNoonInBaku,
  set: (instant) => void (clock.now = new Date(instant).toISOString()),
  advance: (duration) => clock.set(addTime(clock.now, duration)),
  reset: () => clock.set(wednesdayNoonInBaku),
};

// Access tokens don't age with that clock, so a test can jump weeks without signing in again.
const tokens = createAccessTokens(devJwtSecret);
const accessTokens = {
  issue: (sessionId) => tokens.issue(sessionId, new Date().toISOString()),
  read: (token) => tokens.read(token, new Date().toISOString()),
};

/** The server of the test file that is running. */
export let server;

export async function startServerForFile(template) {
  clock.reset();
  server = await startTestServer({ template, parts: { clock: () => clock.now, accessTokens } });
}

async function heldJobIds() {
  const held = await server.context.pool.query(
    'select id from graphile_worker.jobs where locked_by is not null',
  );
  return held.rows.map((job) => job.id);
}

/** `runOnce` returns before it has recorded how its jobs ended, so this waits for that too. */
export async function runQueuedJobs() {
  const heldByOthers = await heldJobIds();
  await runOnce(workerOptions(server.context));
  const isRecorded = async () => (await heldJobIds()).every((id) => heldByOthers.includes(id));
  await vi.waitUntil(isRecorded, { timeout: 15_000, interval: 10 });
}
