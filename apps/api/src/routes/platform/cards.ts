import {
  businessParams,
  cardSchema,
  customerParams,
  joinedCardSchema,
  pageOf,
  pageQuery,
  platformCardInput,
} from '@mohur/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { joinFromPlatform } from '../../services/cards/join';
import { listWallet } from '../../services/cards/list';

export function platformCardRoutes(api: Api, context: Context) {
  api.post('/cards', {
    config: { permission: 'platform' },
    schema: {
      summary: 'Give a customer a card, or find the one that they have',
      params: businessParams,
      body: platformCardInput,
      response: { 200: joinedCardSchema },
    },
    handler: ({ platform, body }) => joinFromPlatform(context, platform, body),
  });

  api.get('/customers/:customerId/cards', {
    config: { permission: 'platform' },
    schema: {
      summary: "List a customer's cards",
      params: customerParams,
      querystring: pageQuery,
      response: { 200: pageOf(cardSchema) },
    },
    handler: ({ platform, params, query }) => listWallet(context, platform, params.customerId, query),
  });
}
