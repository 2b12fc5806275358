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
import { readBusiness } from '../../services/business/read';

export function platformBusinessRoutes(api: Api, context: Context) {
  api.post('/platform/businesses', {
    config: { permission: 'platform' },
    schema: {
      summary: 'Create a business, and mail its owner an invitation',
      body: createBusinessInput,
      response: { 200: businessSchema },
    },
    handler: ({ body }) => createBusiness(context, body),
  });

  api.get('/platform/businesses/:businessId', {
    config: { permission: 'platform' },
    schema: { summary: 'Read a business', params: businessParams, response: { 200: businessSchema } },
    handler: ({ params }) => readBusiness(context, params.businessId),
  });

  api.patch('/platform/businesses/:businessId', {
    config: { permission: 'platform' },
    schema: {
      summary: 'Switch a business on or off',
      params: businessParams,
      body: businessActivationInput,
      response: { 200: businessSchema },
    },
    handler: ({ params, body }) => setBusinessActive(context, params.businessId, body.active),
  });
}
