import swagger from '@fastify/swagger';
import { errorSchema, permissions } from '@mohur/contract';
import type { FastifyContextConfig, FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { RouteAccess } from './guard';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a multipart route: the fields that may come beside `file`. */
    uploadFields?: z.ZodRawShape;
    /** For a route whose answer isn't JSON: its media type. */
    answersWith?: string;
  }
}

const conventions = `
Ids are UUIDs, instants are ISO 8601 in UTC, money is in minor units, and multilingual text is a map such as
\`{"az": "Çay", "en": "Tea"}\`. A list is \`{items, nextCursor}\`: send \`nextCursor\` back as \`cursor\` until it is null.

An error is \`{code, message}\`, with \`fields\` when input is at fault: 401 not signed in, 403 wrong role or branch,
404 missing or another business's, 409 not allowed in the present state, 413 too large, 422 invalid, 429 too often
(see \`Retry-After\`), 503 try again.

A request repeated within seven days with the same \`Idempotency-Key\` gets the first answer. The same key with
another body gets 422.`.trim();

function describeAccess(access: RouteAccess): { callers: string; security: Record<string, string[]>[] } {
  if (access === 'public') return { callers: 'Needs no token.', security: [] };
  if (access === 'platform') return { callers: 'Needs the platform key.', security: [{ platformKey: [] }] };
  return {
    callers: `Needs the permission \`${access}\` (${permissions[access].join(', ')}).`,
    security: [{ accessToken: [] }],
  };
}

const uploadOf = (fields: z.ZodRawShape) => ({
  consumes: ['multipart/form-data'],
  body: z.object({ file: z.file(), ...fields }),
});

function answersOf(schema: FastifySchema, mediaType?: string) {
  if (mediaType) return { 200: { content: { [mediaType]: { schema: z.string() } } } };
  // Only a null schema is written out as an answer without a body.
  return Object.hasOwn(schema.response ?? {}, 204) ? { 204: z.null() } : schema.response;
}

function describeRoute(url: string, schema: FastifySchema = {}, config: FastifyContextConfig = {}) {
  const { permission, uploadFields, answersWith } = config;
  if (!permission) return { hide: true };
  const { callers, security } = describeAccess(permission);
  return {
    ...schema,
    ...(uploadFields && uploadOf(uploadFields)),
    tags: url.split('/').slice(1, 2),
    description: [schema.description, callers].filter(Boolean).join(' '),
    'x-permission': permission,
    security,
    response: Object.assign({ default: errorSchema }, answersOf(schema, answersWith)),
  };
}

export function describeApi(app: FastifyInstance) {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Mohur Business API', version: '1', description: conventions },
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
        schema: describeRoute(document.url, document.schema, document.route.config),
      }),
  });
}
