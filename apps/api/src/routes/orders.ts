import {
  atBranch,
  createOrderInput,
  idParams,
  listedOrderSchema,
  moveOrderInput,
  optionalKeyHeaders,
  orderCountsSchema,
  orderSchema,
  ordersQuery,
  pageOf,
  updateOrderInput,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { countByStatus } from '../services/orders/counts';
import { editOrder } from '../services/orders/edit';
import { moveOrder } from '../services/orders/move';
import { placeOrder } from '../services/orders/place';
import { listOrders, readOrder } from '../services/orders/read';

export function orderRoutes(api: Api, context: Context) {
  api.get('/orders', {
    config: { permission: 'orders.serve' },
    schema: {
      summary: 'List orders',
      querystring: ordersQuery,
      response: { 200: pageOf(listedOrderSchema) },
    },
    handler: ({ member, query }) => listOrders(context, member, query),
  });

  api.get('/orders/counts', {
    config: { permission: 'orders.serve' },
    schema: {
      summary: "Count a branch's orders by status",
      querystring: atBranch,
      response: { 200: orderCountsSchema },
    },
    handler: ({ member, query }) => countByStatus(context, member, query.branchId),
  });

  api.post('/orders', {
    config: { permission: 'orders.serve' },
    schema: {
      summary: 'Take an on-site order',
      headers: optionalKeyHeaders,
      body: createOrderInput,
      response: { 200: orderSchema },
    },
    handler: ({ member, body, headers }) => placeOrder(context, member, body, headers['idempotency-key']),
  });

  api.get('/orders/:id', {
    config: { permission: 'orders.serve' },
    schema: { summary: 'Read an order with its history', params: idParams, response: { 200: orderSchema } },
    handler: ({ member, params }) => readOrder(context.database, member, params.id),
  });

  api.patch('/orders/:id', {
    config: { permission: 'orders.serve' },
    schema: {
      summary: "Change an order that isn't ready yet",
      params: idParams,
      body: updateOrderInput,
      response: { 200: orderSchema },
    },
    handler: ({ member, params, body }) => editOrder(context, member, params.id, body),
  });

  api.post('/orders/:id/status', {
    config: { permission: 'orders.serve' },
    schema: {
      summary: 'Move an order one step on, or cancel it',
      params: idParams,
      body: moveOrderInput,
      response: { 200: orderSchema },
    },
    handler: ({ member, params, body }) => moveOrder(context, member, params.id, body),
  });
}
