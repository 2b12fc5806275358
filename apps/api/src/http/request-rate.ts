import type { FastifyInstance } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { refuseIfSpent } from '../support/throttle';

/**
 * Counts each member's requests, and those of anyone else by their address. The count is kept in this
 * process, since a shared one would cost every request a write to the database.
 */
export function limitRequestRate(app: FastifyInstance, requestsPerMinute: number) {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });

  app.addHook('onRequest', async (request) => {
    await limiter.consume(request.member?.staffId ?? request.ip).catch(refuseIfSpent);
  });
}
