import { mailedCodeParams } from '@mohur/contract';
import type { FastifyReply } from 'fastify';
import type { Api } from '../http/api';
import { invitationPage } from '../mail/invitation';
import { passwordResetPage } from '../mail/password-reset';

const sendPage = (reply: FastifyReply, page: string) => reply.type('text/html; charset=utf-8').send(page);

export function mailedLinkRoutes(api: Api) {
  api.get('/invite/:code', {
    config: { permission: 'public', answersWith: 'text/html' },
    schema: { summary: 'Show the page that hands an invitation to the app', params: mailedCodeParams },
    handler: ({ params }, reply) => sendPage(reply, invitationPage(params.code)),
  });

  api.get('/reset-password/:code', {
    config: { permission: 'public', answersWith: 'text/html' },
    schema: { summary: 'Show the page that hands a reset code to the app', params: mailedCodeParams },
    handler: ({ params }, reply) => sendPage(reply, passwordResetPage(params.code)),
  });
}
