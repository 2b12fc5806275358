import { atBranch, todaySchema, waitingSchema } from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readToday } from '../services/home/today';
import { readWaiting } from '../services/home/waiting';

export function homeRoutes(api: Api, context: Context) {
  api.get('/home', {
    config: { permission: 'branches.view' },
    schema: {
      summary: "Read today's counts at a branch",
      querystring: atBranch,
      response: { 200: todaySchema },
    },
    handler: ({ member, query }) => readToday(context, member, query.branchId),
  });

  api.get('/waiting', {
    config: { permission: 'branches.view' },
    schema: {
      summary: 'Read how many orders and reservations wait for an answer',
      querystring: atBranch,
      response: { 200: waitingSchema },
    },
    // Every open phone asks every few seconds.
    logLevel: 'warn',
    handler: ({ member, query }) => readWaiting(context, member, query.branchId),
  });
}
