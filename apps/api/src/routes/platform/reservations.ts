import {
  businessParams,
  cancelReservationInput,
  customerParams,
  optionalKeyHeaders,
  pageOf,
  pageQuery,
  platformReservationInput,
  platformReservationParams,
  platformReservationSchema,
} from '@mohur/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { cancelFromPlatform } from '../../services/reservations/change';
import { requestFromPlatform } from '../../services/reservations/create';
import { listCustomerReservations } from '../../services/reservations/read';

export function platformReservationRoutes(api: Api, context: Context) {
  api.post('/reservations', {
    config: { permission: 'platform' },
    schema: {
      summary: 'Request a reservation',
      params: businessParams,
      headers: optionalKeyHeaders,
      body: platformReservationInput,
      response: { 200: platformReservationSchema },
    },
    handler: ({ platform, body, headers }) =>
      requestFromPlatform(context, platform, body, headers['idempotency-key']),
  });

  api.get('/customers/:customerId/reservations', {
    config: { permission: 'platform' },
    schema: {
      summary: "List a customer's reservations",
      params: customerParams,
      querystring: pageQuery,
      response: { 200: pageOf(platformReservationSchema) },
    },
    handler: ({ platform, params, query }) =>
      listCustomerReservations(context, platform, params.customerId, query),
  });

  api.post('/reservations/:reservationId/cancel', {
    config: { permission: 'platform' },
    schema: {
      summary: "Cancel a customer's reservation",
      params: platformReservationParams,
      body: cancelReservationInput,
      response: { 200: platformReservationSchema },
    },
    handler: ({ platform, params, body }) =>
      cancelFromPlatform(context, platform, params.reservationId, body.customerId),
  });
}
