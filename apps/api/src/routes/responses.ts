import {
  feedbackResponseSchema,
  pageOf,
  responseFilters,
  responsesQuery,
  responseSummarySchema,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { listResponses } from '../services/responses/read';
import { summariseResponses } from '../services/responses/summary';

export function responseRoutes(api: Api, context: Context) {
  api.get('/responses', {
    config: { permission: 'feedback.view' },
    schema: {
      summary: 'List feedback responses',
      querystring: responsesQuery,
      response: { 200: pageOf(feedbackResponseSchema) },
    },
    handler: ({ member, query }) => listResponses(context, member, query),
  });

  api.get('/responses/summary', {
    config: { permission: 'feedback.view' },
    schema: {
      summary: 'Read average ratings and vote counts',
      querystring: responseFilters,
      response: { 200: responseSummarySchema },
    },
    handler: ({ member, query }) => summariseResponses(context, member, query),
  });
}
