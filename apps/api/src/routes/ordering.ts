import { idParams, onlineOrderingSchema, updateOrderingInput } from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readOrdering, updateOrdering } from '../services/ordering/settings';

export function orderingRoutes(api: Api, context: Context) {
  api.get('/branches/:id/ordering', {
    config: { permission: 'orders.serve' },
    schema: {
      summary: 'Read whether a branch takes online orders',
      params: idParams,
      response: { 200: onlineOrderingSchema },
    },
    handler: ({ member, params }) => readOrdering(context.database, member, params.id, context.clock()),
  });

  api.patch('/branches/:id/ordering', {
    config: { permission: 'ordering.manage' },
    schema: {
      summary: "Switch or pause a branch's online orders",
      params: idParams,
      body: updateOrderingInput,
      response: { 200: onlineOrderingSchema },
    },
    handler: ({ member, params, body }) => updateOrdering(context, member, params.id, body),
  });
}
