import { businessParams, feedbackResponseSchema, optionalKeyHeaders, responseInput } from '@mohur/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { submitResponse } from '../../services/responses/submit';

export function platformResponseRoutes(api: Api, context: Context) {
  api.post('/responses', {
    config: { permission: 'platform' },
    schema: {
      params: businessParams,
      headers: optionalKeyHeaders,
      body: responseInput,
      response: { 200: feedbackResponseSchema },
    },
    handler: ({ platform, body, headers }) =>
      submitResponse(context, platform, body, headers['idempotency-key']),
  });
}
