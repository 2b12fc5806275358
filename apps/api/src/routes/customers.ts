import { correctCustomerInput, customerSchema, idParams, pageOf, searchQuery } from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { correctCustomer } from '../services/customers/correct';
import { listCustomers, requireCustomer } from '../services/customers/read';

export function customerRoutes(api: Api, context: Context) {
  api.get('/customers', {
    config: { permission: 'cards.serve' },
    schema: {
      summary: 'List or search customers',
      querystring: searchQuery,
      response: { 200: pageOf(customerSchema) },
    },
    handler: ({ member, query }) => listCustomers(context, member, query),
  });

  api.get('/customers/:id', {
    config: { permission: 'cards.serve' },
    schema: { summary: 'Read a customer', params: idParams, response: { 200: customerSchema } },
    handler: ({ member, params }) => requireCustomer(context.database, member, params.id),
  });

  api.patch('/customers/:id', {
    config: { permission: 'cards.serve' },
    schema: {
      summary: "Correct a customer's name or number",
      params: idParams,
      body: correctCustomerInput,
      response: { 200: customerSchema },
    },
    handler: ({ member, params, body }) => correctCustomer(context, member, params.id, body),
  });
}
