import {
  acceptInvitationInput,
  loginInput,
  membershipSchema,
  noContent,
  refreshTokenInput,
  signedInSchema,
  tokensSchema,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { acceptInvitation } from '../services/auth/accept-invitation';
import { logIn } from '../services/auth/login';
import { readMembership } from '../services/auth/membership';
import { endSession, refreshSession } from '../services/auth/sessions';

export function authRoutes(api: Api, context: Context) {
  api.post('/auth/login', {
    config: { permission: 'public' },
    schema: { summary: 'Sign in', body: loginInput, response: { 200: signedInSchema } },
    handler: ({ body, ip }) => logIn(context, body, ip),
  });

  api.post('/auth/accept-invite', {
    config: { permission: 'public' },
    schema: {
      summary: 'Accept an invitation with its mailed code, and sign in',
      body: acceptInvitationInput,
      response: { 200: signedInSchema },
    },
    handler: ({ body, ip }) => acceptInvitation(context, body, ip),
  });

  api.post('/auth/refresh', {
    config: { permission: 'public' },
    schema: {
      summary: 'Swap a refresh token for a new pair of tokens',
      body: refreshTokenInput,
      response: { 200: tokensSchema },
    },
    handler: ({ body }) => refreshSession(context, body.refreshToken),
  });

  api.post('/auth/logout', {
    config: { permission: 'public' },
    schema: { summary: 'End a session', body: refreshTokenInput, response: { 204: noContent } },
    handler: async ({ body }, reply) => {
      await endSession(context, body.refreshToken);
      return reply.code(204).send();
    },
  });

  api.get('/me', {
    config: { permission: 'account.manage' },
    schema: {
      summary: 'Read the signed-in member, their business and their branches',
      response: { 200: membershipSchema },
    },
    handler: ({ member }) => readMembership(context, member),
  });
}
