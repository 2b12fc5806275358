import {
  deliverySchema,
  idParams,
  pageOf,
  pageQuery,
  pushInput,
  pushPreviewSchema,
  pushResultSchema,
  requiredKeyHeaders,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { listDeliveries } from '../services/pushes/read';
import { previewPush, sendPush } from '../services/pushes/send';

export function pushRoutes(api: Api, context: Context) {
  api.get('/campaigns/:id/push-preview', {
    config: { permission: 'campaigns.manage' },
    schema: {
      summary: 'Read what a push would say, and to how many',
      params: idParams,
      response: { 200: pushPreviewSchema },
    },
    handler: ({ member, params }) => previewPush(context, member, params.id),
  });

  api.post('/campaigns/:id/push', {
    config: { permission: 'campaigns.manage' },
    schema: {
      summary: "Send a campaign's one push; the body may be left out",
      params: idParams,
      headers: requiredKeyHeaders,
      body: pushInput,
      response: { 200: pushResultSchema },
    },
    handler: ({ member, params, body, headers }) =>
      sendPush(context, member, params.id, body ?? {}, headers['idempotency-key']),
  });

  api.get('/campaigns/:id/deliveries', {
    config: { permission: 'campaigns.manage' },
    schema: {
      summary: "List a push's deliveries",
      params: idParams,
      querystring: pageQuery,
      response: { 200: pageOf(deliverySchema) },
    },
    handler: ({ member, params, query }) => listDeliveries(context, member, params.id, query),
  });
}
