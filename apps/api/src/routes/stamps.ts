import { cardSchema, idParams, requiredKeyHeaders, stampInput, stampResultSchema } from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { addStamps } from '../services/stamps/add';
import { undoStamp } from '../services/stamps/undo';

export function stampRoutes(api: Api, context: Context) {
  api.post('/stamps', {
    config: { permission: 'cards.serve' },
    schema: {
      summary: 'Add stamps to a card, and issue the rewards that they earn',
      headers: requiredKeyHeaders,
      body: stampInput,
      response: { 200: stampResultSchema },
    },
    handler: ({ member, body, headers }) => addStamps(context, member, body, headers['idempotency-key']),
  });

  api.post('/stamps/:id/undo', {
    config: { permission: 'cards.serve' },
    schema: { summary: "Undo a card's latest stamp", params: idParams, response: { 200: cardSchema } },
    handler: ({ member, params }) => undoStamp(context, member, params.id),
  });
}
