import { beforeEach, expect, it } from 'vitest';
import { serverSettings } from '../../src/settings';
import { server, visitor } from '../support';

const callFrom = (version) => visitor.send('GET', '/health', undefined, { 'x-app-version': version });

beforeEach(() => {
  server.context.minimumAppVersion = '1.9.0';
});

it('refuses an app older than the minimum with a coded error', async () => {
  expect(await callFrom('1.8.12')).toMatchObject({
    status: 426,
    body: { code: 'update_needed', details: { minimumVersion: '1.9.0' } },
  });
});

it.each(['1.9.0', '1.10.0', '2.0.0'])('lets in version %s', async (version) => {
  expect((await callFrom(version)).status).toBe(200);
});

it('lets in a caller that names no version', async () => {
  expect((await visitor.get('/health')).status).toBe(200);
});

it('lets in any version while no minimum is set', async () => {
  server.context.minimumAppVersion = undefined;

  expect((await callFrom('0.0.1')).status).toBe(200);
});

it("refuses a minimum that isn't a version", () => {
  const { issues } = serverSettings.safeParse({ MINIMUM_APP_VERSION: 'latest' }).error;

  expect(issues).toContainEqual(expect.objectContaining({ message: 'must be a version such as 1.4.0' }));
});
