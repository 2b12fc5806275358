import {
  createFormInput,
  feedbackFormSchema,
  idParams,
  noContent,
  pageOf,
  pageQuery,
  updateFormInput,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { listForms, readForm } from '../services/forms/read';
import { createForm, deleteForm, updateForm } from '../services/forms/save';

export function formRoutes(api: Api, context: Context) {
  api.get('/forms', {
    config: { permission: 'feedback.view' },
    schema: {
      summary: 'List feedback forms',
      querystring: pageQuery,
      response: { 200: pageOf(feedbackFormSchema) },
    },
    handler: ({ member, query }) => listForms(context, member, query),
  });

  api.post('/forms', {
    config: { permission: 'forms.manage' },
    schema: { summary: 'Add a feedback form', body: createFormInput, response: { 200: feedbackFormSchema } },
    handler: ({ member, body }) => createForm(context, member, body),
  });

  api.get('/forms/:id', {
    config: { permission: 'feedback.view' },
    schema: { summary: 'Read a feedback form', params: idParams, response: { 200: feedbackFormSchema } },
    handler: ({ member, params }) => readForm(context.database, member, params.id),
  });

  api.patch('/forms/:id', {
    config: { permission: 'forms.manage' },
    schema: {
      summary: 'Change a feedback form',
      params: idParams,
      body: updateFormInput,
      response: { 200: feedbackFormSchema },
    },
    handler: ({ member, params, body }) => updateForm(context, member, params.id, body),
  });

  api.delete('/forms/:id', {
    config: { permission: 'forms.manage' },
    schema: {
      summary: 'Delete a form that has no responses',
      params: idParams,
      response: { 204: noContent },
    },
    handler: async ({ member, params }, reply) => {
      await deleteForm(context, member, params.id);
      return reply.code(204).send();
    },
  });
}
