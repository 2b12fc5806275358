import { pino } from 'pino';
import { buildApp } from '../apps/api/src/app';
import type { Context } from '../apps/api/src/context';
import { connectDatabase } from '../apps/api/src/database/connection';
import { createSmtpMailer } from '../apps/api/src/mail/mailer';
import { createAccessTokens } from '../apps/api/src/services/auth/access-tokens';
import { logSerializers } from '../apps/api/src/support/logging';
import { systemClock } from '../apps/api/src/support/time';
import { devJwtSecret, devPlatformKey } from './secrets';

interface Addresses {
  databaseUrl: string;
  smtpUrl: string;
  publicUrl: string;
}

export function createDevContext({ databaseUrl, smtpUrl, publicUrl }: Addresses): Context {
  const logger = pino({ level: 'warn', serializers: logSerializers });
  return {
    ...connectDatabase(databaseUrl, logger),
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(smtpUrl, 'Mohur <mohur@example.com>'),
    accessTokens: createAccessTokens(devJwtSecret),
    platformApiKey: devPlatformKey,
    publicUrl,
  };
}

/** The real server, opened to the browser preview, which unlike a phone calls from another origin. */
export function buildDevApp(context: Context) {
  const app = buildApp(context);
  app.options('*', (_request, reply) => reply.code(204).send());
  app.server.prependListener('request', (request, response) => {
    response.setHeader('access-control-allow-origin', '*');
    response.setHeader('access-control-allow-methods', '*');
    response.setHeader(
      'access-control-allow-headers',
      request.headers['access-control-request-headers'] ?? '*',
    );
    response.setHeader('access-control-expose-headers', '*');
    response.setHeader('access-control-max-age', '7200');
  });
  return app;
}
