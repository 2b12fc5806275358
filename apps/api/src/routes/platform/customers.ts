import {
  businessParams,
  customerParams,
  noContent,
  platformCustomerInput,
  platformCustomerSchema,
} from '@mohur/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { eraseCustomer } from '../../services/customers/erase';
import { mirrorCustomer } from '../../services/customers/mirror';

export function platformCustomerRoutes(api: Api, context: Context) {
  api.post('/customers', {
    config: { permission: 'platform' },
    schema: {
      summary: 'Add a customer, or update them by `externalId`',
      params: businessParams,
      body: platformCustomerInput,
      response: { 200: platformCustomerSchema },
    },
    handler: ({ platform, body }) => mirrorCustomer(context, platform, body),
  });

  api.delete('/customers/:customerId', {
    config: { permission: 'platform', whileInactive: true },
    schema: {
      summary: 'Erase a customer, and keep the counts',
      params: customerParams,
      response: { 204: noContent },
    },
    handler: async ({ platform, params }, reply) => {
      await eraseCustomer(context, platform, params.customerId);
      return reply.code(204).send();
    },
  });
}
