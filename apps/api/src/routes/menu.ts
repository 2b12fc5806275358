import { menuQuery, menuSchema } from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readMenu } from '../services/menu/read';

export function menuRoutes(api: Api, context: Context) {
  api.get('/menu', {
    config: { permission: 'menu.view' },
    schema: { summary: 'Read the whole menu', querystring: menuQuery, response: { 200: menuSchema } },
    handler: ({ member, query }) => readMenu(context, member, query.branchId),
  });
}
