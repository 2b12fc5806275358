import { businessParams } from '@mohur/contract';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { readPlatformActor } from '../services/auth/actors';
import type { Actor } from '../support/access';
import { Refusal } from '../support/refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Billing and erasure go on after a business is switched off. Nothing else does. */
    whileInactive?: boolean;
  }
  interface FastifyRequest {
    platform: Actor;
  }
}

/** Gives each route under `/platform/businesses/:businessId` an actor for that business. */
export function actForBusiness(scope: FastifyInstance, context: Context) {
  scope.decorateRequest('platform');

  scope.addHook('preHandler', async (request) => {
    const { businessId } = businessParams.parse(request.params);
    request.platform = await readPlatformActor(context.database, businessId);
    const isAllowed = request.platform.business.active || request.routeOptions.config.whileInactive;
    if (!isAllowed) throw new Refusal('no_active_business');
  });
}
