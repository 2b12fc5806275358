import { randomBytes } from 'node:crypto';
import type { Context } from '../../apps/api/src/context';
import { migrateDatabase } from '../../apps/api/src/database/migrator';
import { startWorker } from '../../apps/api/src/jobs/worker';
import { createDatabaseIfMissing, databaseUrlFor, dropDatabase } from '../databases';
import { createLoggingGateway } from '../logging-gateway';
import { startMailSink } from '../mail-sink';
import { buildDevApp, createDevContext } from '../server';

export const scratchDatabaseName = () => `mohur_test_${randomBytes(6).toString('hex')}`;

export async function createScratchDatabase(template?: string): Promise<string> {
  const name = scratchDatabaseName();
  await createDatabaseIfMissing(name, template);
  if (!template) await migrateDatabase(databaseUrlFor(name));
  return name;
}

/**
 * The real API on a database of its own. The fixtures find it through `TEST_API_URL` and
 * `TEST_DATABASE_URL`, and read its mail from a table, so they work from any process.
 */
export async function startTestServer(options: { template?: string; parts?: Partial<Context> } = {}) {
  const databaseName = await createScratchDatabase(options.template);
  const databaseUrl = databaseUrlFor(databaseName);
  const sink = await startMailSink(({ to, subject, text }) =>
    context.pool.query('insert into sent_mail (recipient, subject, text) values ($1, $2, $3)', [
      to,
      subject,
      text,
    ]),
  );
  const context: Context = {
    ...createDevContext({ databaseUrl, smtpUrl: sink.url, publicUrl: '' }),
    pushGateway: createLoggingGateway(() => undefined),
    ...options.parts,
  };
  await context.pool.query('create table sent_mail (id serial, recipient text, subject text, text text)');

  const app = buildDevApp(context);
  context.publicUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  process.env.TEST_API_URL = context.publicUrl;
  process.env.TEST_DATABASE_URL = databaseUrl;

  async function stop() {
    await Promise.all([app.close(), sink.stop()]);
    context.logger.level = 'silent';
    await context.pool.end();
    await dropDatabase(databaseName);
  }
  return { app, context, stop };
}

/** A test server whose jobs run by themselves, as they do in production. */
export async function startLiveTestServer(parts?: Partial<Context>) {
  const server = await startTestServer({ parts });
  const worker = await startWorker(server.context);
  return { ...server, stop: () => worker.stop().then(server.stop) };
}
