import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { systemClock } from '../../apps/api/src/support/time';
import { seedDemoOnce } from '../../dev/demo';
import { bakuTime } from '../../dev/demo/stage';
import { exportBundles } from '../../dev/expo';
import { startLiveTestServer } from '../../dev/testing/test-server';

export default async function startServers() {
  await exportBundles('dev/preview', 'dist', ['--no-minify']);
  // The server and the browsers run from the last lunchtime, so the café is open and busy whenever this runs.
  const now = systemClock();
  const lunchtime = [0, 1].map((daysAgo) => bakuTime(now, daysAgo, 13, 20)).find((time) => time <= now);
  const clockShift = Date.parse(lunchtime) - Date.parse(now);
  process.env.CLOCK_SHIFT = String(clockShift);
  const api = await startLiveTestServer({ clock: () => new Date(Date.now() + clockShift).toISOString() });
  await seedDemoOnce(api.context);

  const files = sirv(fileURLToPath(new URL('../../dev/preview/dist', import.meta.url)), { single: true });
  const preview = createServer(files).listen(0, '127.0.0.1');
  await once(preview, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${preview.address().port}`;

  return async () => {
    preview.close();
    await api.stop();
  };
}
