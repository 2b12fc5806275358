import type { FastifyInstance } from 'fastify';

/** A keep-alive connection that was busy when closing began would otherwise hold the server open. */
export function releaseConnectionsWhenDraining(app: FastifyInstance) {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (!app.server.listening) reply.header('connection', 'close');
    done();
  });
}
