import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

export function setProtectiveHeaders(app: FastifyInstance) {
  // Fastify's own plugin for Helmet would build this again for every request.
  const setSecurityHeaders = helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } });

  app.addHook('onRequest', (request, reply, done) => {
    // A phone's HTTP cache would keep customers' details on disk after signing out. Pictures set their own.
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
}
