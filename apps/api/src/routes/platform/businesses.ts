import {
  businessActivationInput,
  businessParams,
  businessSchema,
  createBusinessInput,
} from '@mohur/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { setBusinessActive } from '../../services/business/activation';
import { createBusiness } from '../../services/business/create';

export function platformBusinessRoutes(api: Api, context: Context) {
  api.post('/platform/businesses', {
    config: { permission: 'platform' },
    schema: { body: createBusinessInput, response: { 200: businessSchema } },
    handler: ({ body }) => createBusiness(context, body),
  });

  api.patch('/platform/businesses/:businessId', {
    config: { permission: 'platform' },
    schema: { params: businessParams, body: businessActivationInput, response: { 200: businessSchema } },
    handler: ({ params, body }) => setBusinessActive(context, params.businessId, body.active),
  });
}
