import { can, type Permission } from '@mohur/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { findMember } from '../services/auth/actors';
import type { Member } from '../support/access';
import { Refusal } from '../support/refusal';
import { isSameSecret } from '../support/secrets';

export type RouteAccess = Permission | 'public' | 'platform';

declare module 'fastify' {
  interface FastifyContextConfig {
    permission?: RouteAccess;
  }
  interface FastifyRequest {
    member: Member;
  }
}

const bearerToken = (request: FastifyRequest) =>
  /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

async function admitMember(context: Context, request: FastifyRequest, permission: Permission) {
  const sessionId = context.accessTokens.read(bearerToken(request), context.clock());
  const member = sessionId && (await findMember(context.database, sessionId));
  if (!member) throw new Refusal('not_signed_in');
  if (!member.business.active) throw new Refusal('no_active_business');
  if (!can(member.role, permission)) throw new Refusal('forbidden');
  request.member = member;
}

function admitPlatform(context: Context, request: FastifyRequest) {
  if (!isSameSecret(bearerToken(request), context.platformApiKey)) throw new Refusal('not_signed_in');
}

export function guardRoutes(app: FastifyInstance, context: Context) {
  app.decorateRequest('member');

  app.addHook('onRoute', (route) => {
    if (!route.config?.permission) throw new Error(`${route.method} ${route.url} declares no permission`);
  });

  app.addHook('onRequest', async (request) => {
    const { permission } = request.routeOptions.config;
    if (!permission) throw new Refusal('forbidden');
    if (permission === 'public') return;
    if (permission === 'platform') return admitPlatform(context, request);
    await admitMember(context, request, permission);
  });
}
