import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

/** A Fastify instance whose handlers are typed by their zod schemas. */
export type Api = Parameters<FastifyPluginAsyncZod>[0];
