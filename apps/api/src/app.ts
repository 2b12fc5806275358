import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { releaseConnectionsWhenDraining } from './http/draining';
import { answerErrors } from './http/errors';
import { guardRoutes } from './http/guard';
import { describeApi } from './http/openapi';
import { logRequests } from './http/request-log';
import { registerRoutes } from './routes';

const largestBodyBytes = 1024 * 1024;

export function buildApp(context: Context, trustedProxies = 'loopback') {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    bodyLimit: largestBodyBytes,
    requestTimeout: 120_000,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  answerErrors(app);
  releaseConnectionsWhenDraining(app);
  logRequests(app);
  app.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  app.register(multipart);
  describeApi(app);
  app.register(async (api) => {
    guardRoutes(api, context);
    registerRoutes(api.withTypeProvider(), context);
  });
  return app;
}
