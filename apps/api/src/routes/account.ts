import {
  changePasswordInput,
  deleteAccountInput,
  forgotPasswordInput,
  membershipSchema,
  noContent,
  renameAccountInput,
  resetPasswordInput,
  signedInSchema,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { deleteAccount } from '../services/account/delete';
import { changePassword } from '../services/account/password';
import { requestPasswordReset, resetPassword } from '../services/account/password-reset';
import { renameAccount } from '../services/account/rename';

export function accountRoutes(api: Api, context: Context) {
  api.patch('/me', {
    config: { permission: 'account.manage' },
    schema: {
      summary: "Change one's own name",
      body: renameAccountInput,
      response: { 200: membershipSchema },
    },
    handler: ({ member, body }) => renameAccount(context, member, body.displayName),
  });

  api.post('/me/password', {
    config: { permission: 'account.manage' },
    schema: {
      summary: "Change one's own password, and sign out everywhere else",
      body: changePasswordInput,
      response: { 204: noContent },
    },
    handler: async ({ member, body }, reply) => {
      await changePassword(context, member, body);
      return reply.code(204).send();
    },
  });

  api.post('/me/delete', {
    config: { permission: 'account.manage' },
    schema: { summary: "Delete one's own account", body: deleteAccountInput, response: { 204: noContent } },
    handler: async ({ member, body }, reply) => {
      await deleteAccount(context, member, body.currentPassword);
      return reply.code(204).send();
    },
  });

  api.post('/auth/forgot-password', {
    config: { permission: 'public' },
    schema: {
      summary: 'Mail a code for choosing a new password',
      body: forgotPasswordInput,
      response: { 204: noContent },
    },
    handler: async ({ body, ip }, reply) => {
      await requestPasswordReset(context, body.email, ip);
      return reply.code(204).send();
    },
  });

  api.post('/auth/reset-password', {
    config: { permission: 'public' },
    schema: {
      summary: 'Choose a new password with a mailed code, and sign in',
      body: resetPasswordInput,
      response: { 200: signedInSchema },
    },
    handler: ({ body, ip }) => resetPassword(context, body, ip),
  });
}
