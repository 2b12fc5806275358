import {
  businessParams,
  customerOrderParams,
  customerParams,
  listedOrderSchema,
  optionalKeyHeaders,
  pageOf,
  pageQuery,
  platformOrderInput,
} from '@mohur/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { placeOrder } from '../../services/orders/place';
import { listCustomerOrders, readCustomerOrder } from '../../services/orders/read';

export function platformOrderRoutes(api: Api, context: Context) {
  api.post('/orders', {
    config: { permission: 'platform' },
    schema: {
      summary: 'Place an online order',
      params: businessParams,
      headers: optionalKeyHeaders,
      body: platformOrderInput,
      response: { 200: listedOrderSchema },
    },
    handler: ({ platform, body, headers }) => placeOrder(context, platform, body, headers['idempotency-key']),
  });

  api.get('/customers/:customerId/orders', {
    config: { permission: 'platform' },
    schema: {
      summary: "List a customer's orders",
      params: customerParams,
      querystring: pageQuery,
      response: { 200: pageOf(listedOrderSchema) },
    },
    handler: ({ platform, params, query }) => listCustomerOrders(context, platform, params.customerId, query),
  });

  api.get('/customers/:customerId/orders/:orderId', {
    config: { permission: 'platform' },
    schema: {
      summary: "Read one of a customer's orders",
      params: customerOrderParams,
      response: { 200: listedOrderSchema },
    },
    handler: ({ platform, params }) => readCustomerOrder(context, platform, params),
  });
}
