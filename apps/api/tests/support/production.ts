import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { onTestFinished, vi } from 'vitest';
import { createDatabaseIfMissing, databaseUrlFor, dropDatabase } from '../../../../dev/databases';
import { startMailSink } from '../../../../dev/mail-sink';
import { scratchDatabaseName } from '../../../../dev/testing/test-server';

const cwd = new URL('../../../..', import.meta.url);

export const eventually = (check) => vi.waitUntil(check, { timeout: 30_000 });

const runScript = (name, options = [], env = process.env) =>
  promisify(execFile)('npm', ['run', name, '--', ...options], { cwd, env });

/** Runs the built server without npm, as a service manager would, so that signals reach it. */
export function spawnServer(env) {
  const child = spawn('node', ['apps/api/dist/main.js'], { cwd, env });
  const server = {
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
    signal: (name) => child.kill(name),
    address: () => eventually(() => /listening at (http[^"]+)/.exec(server.output)?.[1]),
    async kill() {
      child.kill('SIGKILL');
      await server.exitCode;
    },
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (server.output += text));
  return server;
}

function startServer(env) {
  const server = spawnServer(env);
  onTestFinished(() => server.kill().then(vi.unstubAllEnvs));

  /** Waits until it listens, and points the fixtures at it. */
  async function serve() {
    vi.stubEnv('TEST_API_URL', await server.address());
    vi.stubEnv('TEST_DATABASE_URL', env.DATABASE_URL);
  }
  return Object.assign(server, { serve });
}

/** An empty database, an SMTP sink, and the settings that point the built server at them. */
export async function prepareHost() {
  const databaseName = scratchDatabaseName();
  await createDatabaseIfMissing(databaseName);
  const mails = [];
  const sink = await startMailSink((mail) => mails.push(mail));
  onTestFinished(() => sink.stop().then(() => dropDatabase(databaseName)));

  const env = {
    ...process.env,
    NODE_ENV: 'production',
    DATABASE_URL: databaseUrlFor(databaseName),
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://mohur.example.com',
    JWT_SECRET: randomUUID(),
    PLATFORM_API_KEY: randomUUID(),
    SMTP_URL: sink.url,
    MAIL_FROM: 'mohur@example.com',
  };
  return {
    run: (script, options = []) => runScript(script, options, env),
    start: (overrides = {}) => startServer({ ...env, ...overrides }),
    async codeMailedTo(recipient) {
      const mail = await eventually(() => mails.find(({ to }) => to === recipient));
      return /\/invite\/(\w+)/.exec(mail.text)[1];
    },
  };
}
