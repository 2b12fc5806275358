import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import pg from 'pg';
import { vi } from 'vitest';
import { startMailSink } from '../../../../dev/mail-sink';
import { devJwtSecret, devPlatformKey } from '../../../../dev/secrets';
import { spawnServer } from './production';
import { startRelay } from './relay';

const onLoopback = (url) => ({ host: '127.0.0.1', port: Number(new URL(url).port) });

async function relayDatabase() {
  const { host, port } = new pg.Client(process.env.TEST_DATABASE_URL);
  const relay = await startRelay(() =>
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.host = relay.host;
  for (const parameter of ['host', 'port']) url.searchParams.delete(parameter);
  return { ...relay, url: url.href };
}

async function relaySmtp() {
  const received = [];
  /** Runs once the mail has arrived, and before its sender is told so. */
  const beforeAccepting = vi.fn();
  const sink = await startMailSink(async (mail) => {
    await beforeAccepting();
    received.push(mail);
  });
  const relay = await startRelay(() => onLoopback(sink.url));
  return {
    ...relay,
    url: `smtp://${relay.host}`,
    beforeAccepting,
    mailsTo: (recipient) => received.filter(({ to }) => to === recipient),
    stop: () => Promise.all([relay.stop(), sink.stop()]),
  };
}

async function relayPushes() {
  const received = [];
  const gateway = createServer(async (request, response) => {
    received.push(...(await json(request)).deliveries);
    response.end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  const relay = await startRelay(() => ({ host: '127.0.0.1', port: gateway.address().port }));
  return {
    ...relay,
    url: `http://${relay.host}`,
    deliveriesOf: (campaign) => received.filter(({ campaignId }) => campaignId === campaign.id),
    stop: () => Promise.all([relay.stop(), gateway.close()]),
  };
}

/**
 * Processes of the built server that share the test file's database. They reach it, SMTP and the push
 * gateway through relays, and the fixtures reach them through one that gives them connections in turn.
 */
export async function startCluster(size) {
  const [database, smtp, pushes] = await Promise.all([relayDatabase(), relaySmtp(), relayPushes()]);
  const settings = {
    PATH: process.env.PATH,
    PGUSER: process.env.PGUSER,
    PGPASSWORD: process.env.PGPASSWORD,
    DATABASE_URL: database.url,
    PORT: '0',
    PUBLIC_URL: 'https://mohur.example.com',
    JWT_SECRET: devJwtSecret,
    PLATFORM_API_KEY: devPlatformKey,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'mohur@example.com',
    PUSH_GATEWAY_URL: pushes.url,
    PUSH_GATEWAY_SECRET: devPlatformKey,
  };
  const processes = Array.from({ length: size }, () => spawnServer(settings));
  const urls = await Promise.all(processes.map((started) => started.address()));

  let connections = 0;
  const balancer = await startRelay(() => {
    const running = urls.filter(Boolean);
    return onLoopback(running[connections++ % running.length]);
  });
  vi.stubEnv('TEST_API_URL', `http://${balancer.host}`);

  async function kill(position) {
    urls[position] = undefined;
    await processes[position].kill();
  }

  async function revive(position) {
    processes[position] = spawnServer(settings);
    urls[position] = await processes[position].address();
  }

  async function stop() {
    await Promise.all(processes.map((started) => started.kill()));
    await Promise.all([balancer, database, smtp, pushes].map((part) => part.stop()));
    vi.unstubAllEnvs();
  }

  const output = () => processes.map((started) => started.output).join('');
  return { database, smtp, pushes, processes, output, kill, revive, stop };
}
