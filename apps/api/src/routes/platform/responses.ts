import {
  activeFormSchema,
  businessParams,
  feedbackResponseSchema,
  optionalKeyHeaders,
  pageOf,
  pageQuery,
  responseInput,
} from '@mohur/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { pageActiveForms } from '../../services/forms/read';
import { submitResponse } from '../../services/responses/submit';

export function platformResponseRoutes(api: Api, context: Context) {
  api.get('/forms', {
    config: { permission: 'platform' },
    schema: {
      summary: 'List the forms that take responses',
      params: businessParams,
      querystring: pageQuery,
      response: { 200: pageOf(activeFormSchema) },
    },
    handler: ({ platform, query }) => pageActiveForms(context, platform, query),
  });

  api.post('/responses', {
    config: { permission: 'platform' },
    schema: {
      summary: 'Submit a feedback response',
      params: businessParams,
      headers: optionalKeyHeaders,
      body: responseInput,
      response: { 200: feedbackResponseSchema },
    },
    handler: ({ platform, body, headers }) =>
      submitResponse(context, platform, body, headers['idempotency-key']),
  });
}
