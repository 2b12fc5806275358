import swagger from '@fastify/swagger';
import { errorSchema } from '@mohur/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { RouteAccess } from './guard';

function securityFor(access: RouteAccess | undefined): Record<string, string[]>[] {
  if (access === 'public') return [];
  return [access === 'platform' ? { platformKey: [] } : { accessToken: [] }];
}

export function describeApi(app: FastifyInstance) {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Mohur Business API', version: '1' },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          platformKey: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform: (document) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...document.schema,
          security: securityFor(document.route.config?.permission),
          response: Object.assign({ default: errorSchema }, document.schema?.response),
        },
      }),
  });
}
