import multipart from '@fastify/multipart';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { treatBlanksAsAbsent } from './http/blanks';
import { serializeAnswers } from './http/answers';
import { refuseOutdatedApps } from './http/app-version';
import { releaseConnectionsWhenDraining } from './http/draining';
import { answerError, answerErrors } from './http/errors';
import { guardRoutes } from './http/guard';
import { setProtectiveHeaders } from './http/headers';
import { describeApi } from './http/openapi';
import { logRequests } from './http/request-log';
import { limitRequestRate } from './http/request-rate';
import { registerRoutes } from './routes';
import { trafficDefaults } from './settings';

const largestBodyBytes = 1024 * 1024;

export function buildApp(context: Context, { trustedProxies, requestsPerMinute } = trafficDefaults) {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    bodyLimit: largestBodyBytes,
    requestTimeout: 120_000,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializeAnswers);
  answerErrors(app);
  treatBlanksAsAbsent(app);
  releaseConnectionsWhenDraining(app);
  logRequests(app);
  setProtectiveHeaders(app);
  app.register(multipart);
  describeApi(app);
  app.register(async (api) => {
    refuseOutdatedApps(api, context);
    guardRoutes(api, context);
    limitRequestRate(api, requestsPerMinute);
    registerRoutes(api.withTypeProvider(), context);
  });
  return app;
}
