import type { FastifyInstance } from 'fastify';

export function logRequests(app: FastifyInstance) {
  app.addHook('onResponse', async (request, reply) => {
    // The route's pattern stands in for the address, which can hold a one-time code or a phone number.
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      milliseconds: Math.round(reply.elapsedTime),
    });
  });
}
