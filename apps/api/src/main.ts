import { pino } from 'pino';
import { createHostedModel } from './analyser/hosted-model';
import { buildApp } from './app';
import type { Context } from './context';
import { connectDatabase } from './database/connection';
import { isDatabaseAway } from './database/failures';
import { hasPendingMigrations } from './database/migrator';
import { watchDatabase } from './database/watchdog';
import { startWorker } from './jobs/worker';
import { createSmtpMailer } from './mail/mailer';
import { createRelayGateway } from './push/gateway';
import { createAccessTokens } from './services/auth/access-tokens';
import { readSettings, serverSettings } from './settings';
import { logSerializers } from './support/logging';
import { systemClock } from './support/time';

const settings = readSettings(serverSettings);
const logger = pino({ serializers: logSerializers });

function connectFeedbackModel() {
  const { FEEDBACK_MODEL_URL: url, FEEDBACK_MODEL_NAME: name, FEEDBACK_MODEL_KEY: key } = settings;
  if (!url || !name) return undefined;
  return createHostedModel({ url, name, key, mostComments: settings.FEEDBACK_MODEL_COMMENTS });
}

function connectPushGateway() {
  const { PUSH_GATEWAY_URL: url, PUSH_GATEWAY_SECRET: secret } = settings;
  return url && secret ? createRelayGateway(url, secret) : undefined;
}

const context: Context = {
  ...connectDatabase(settings.DATABASE_URL, logger),
  clock: systemClock,
  logger,
  mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  accessTokens: createAccessTokens(settings.JWT_SECRET),
  feedbackModel: connectFeedbackModel(),
  pushGateway: connectPushGateway(),
  minimumAppVersion: settings.MINIMUM_APP_VERSION,
  platformApiKey: settings.PLATFORM_API_KEY,
  publicUrl: settings.PUBLIC_URL,
};

function refuseToStart(reason: string): never {
  logger.fatal(reason);
  process.exit(1);
}

const isBehind = await hasPendingMigrations(context.pool).catch((error: Error) =>
  refuseToStart(`Can't use the database at DATABASE_URL: ${error.message}`),
);
if (isBehind) refuseToStart('The database is behind this version. Run `npm run migrate` first.');

watchDatabase(context.pool, logger);

// The job queue doesn't wait for the write that records a job's end, so nothing else can catch its failure.
process.on('unhandledRejection', (error) => {
  if (!(error instanceof Error && isDatabaseAway(error))) throw error;
  logger.warn({ err: error }, 'a background query failed');
});

const app = buildApp(context, {
  trustedProxies: settings.TRUSTED_PROXIES,
  requestsPerMinute: settings.REQUESTS_PER_MINUTE,
});
const worker = await startWorker(context);
await app.listen({ host: settings.HOST, port: settings.PORT });

async function drain() {
  logger.info('draining');
  await Promise.all([app.close(), worker.stop()]);
  await context.pool.end();
}

process.once('SIGTERM', drain);
process.once('SIGINT', drain);
