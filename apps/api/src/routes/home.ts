import { atBranch, todaySchema } from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readToday } from '../services/home/today';

export function homeRoutes(api: Api, context: Context) {
  api.get('/home', {
    config: { permission: 'branches.view' },
    schema: { querystring: atBranch, response: { 200: todaySchema } },
    handler: ({ member, query }) => readToday(context, member, query.branchId),
  });
}
