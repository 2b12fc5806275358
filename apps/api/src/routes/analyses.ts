import {
  analyseInput,
  analysesQuery,
  analysisReader,
  feedbackAnalysisSchema,
  feedbackResponseSchema,
  idParams,
  pageOf,
  themeResponsesQuery,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { listAnalyses, listThemeResponses, readAnalysis } from '../services/analyses/read';
import { analyseForm } from '../services/analyses/run';

export function analysisRoutes(api: Api, context: Context) {
  api.post('/forms/:id/analyse', {
    config: { permission: 'feedback.view' },
    schema: {
      summary: "Analyse a form's responses in a period",
      params: idParams,
      body: analyseInput,
      response: { 200: feedbackAnalysisSchema },
    },
    handler: ({ member, params, body }) => analyseForm(context, member, params.id, body),
  });

  api.get('/analyses', {
    config: { permission: 'feedback.view' },
    schema: {
      summary: 'List past analyses',
      querystring: analysesQuery,
      response: { 200: pageOf(feedbackAnalysisSchema) },
    },
    handler: ({ member, query }) => listAnalyses(context, member, query),
  });

  api.get('/analyses/:id', {
    config: { permission: 'feedback.view' },
    schema: {
      summary: 'Read an analysis',
      params: idParams,
      querystring: analysisReader,
      response: { 200: feedbackAnalysisSchema },
    },
    handler: ({ member, params, query }) => readAnalysis(context.database, member, params.id, query),
  });

  api.get('/analyses/:id/responses', {
    config: { permission: 'feedback.view' },
    schema: {
      summary: 'List the responses behind one theme of an analysis',
      params: idParams,
      querystring: themeResponsesQuery,
      response: { 200: pageOf(feedbackResponseSchema) },
    },
    handler: ({ member, params, query }) => listThemeResponses(context, member, params.id, query),
  });
}
