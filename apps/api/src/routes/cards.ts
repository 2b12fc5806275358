import {
  cardEventSchema,
  cardSchema,
  cardsQuery,
  idParams,
  joinedCardSchema,
  joinInput,
  listedCardSchema,
  lookupInput,
  pageOf,
  pageQuery,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { listCardHistory } from '../services/cards/history';
import { joinAtCounter } from '../services/cards/join';
import { listCards } from '../services/cards/list';
import { lookUpCard } from '../services/cards/look-up';
import { readCard } from '../services/cards/read';

export function cardRoutes(api: Api, context: Context) {
  api.get('/cards', {
    config: { permission: 'cards.serve' },
    schema: {
      summary: 'List or search loyalty cards',
      querystring: cardsQuery,
      response: { 200: pageOf(listedCardSchema) },
    },
    handler: ({ member, query }) => listCards(context, member, query),
  });

  api.post('/cards', {
    config: { permission: 'cards.serve' },
    schema: {
      summary: 'Enrol a customer at the counter, or find the card that they have',
      body: joinInput,
      response: { 200: joinedCardSchema },
    },
    handler: ({ member, body }) => joinAtCounter(context, member, body),
  });

  api.post('/cards/lookup', {
    config: { permission: 'cards.serve' },
    schema: {
      summary: 'Find a card by its scanned or typed code',
      body: lookupInput,
      response: { 200: cardSchema },
    },
    handler: ({ member, body }) => lookUpCard(context, member, body),
  });

  api.get('/cards/:id', {
    config: { permission: 'cards.serve' },
    schema: {
      summary: 'Read a card with its code and rewards',
      params: idParams,
      response: { 200: cardSchema },
    },
    handler: ({ member, params }) => readCard(context, member, params.id),
  });

  api.get('/cards/:id/history', {
    config: { permission: 'cards.serve' },
    schema: {
      summary: "List a card's stamps, rewards and redemptions",
      params: idParams,
      querystring: pageQuery,
      response: { 200: pageOf(cardEventSchema) },
    },
    handler: ({ member, params, query }) => listCardHistory(context, member, params.id, query),
  });
}
