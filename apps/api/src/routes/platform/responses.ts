import {
  activeFormSchema,
  businessParams,
  feedbackResponseSchema,
  optionalKeyHeaders,
  pageOf,
  responseInput,
} from '@mohur/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { listActiveForms } from '../../services/forms/read';
import { submitResponse } from '../../services/responses/submit';

export function platformResponseRoutes(api: Api, context: Context) {
  api.get('/forms', {
    config: { permission: 'platform' },
    schema: { params: businessParams, response: { 200: pageOf(activeFormSchema) } },
    handler: async ({ platform }) => ({
      items: await listActiveForms(context.database, platform),
      nextCursor: null,
    }),
  });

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
