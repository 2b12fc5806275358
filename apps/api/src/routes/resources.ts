import {
  createResourceInput,
  idParams,
  noContent,
  pageOf,
  resourceSchema,
  resourcesQuery,
  updateResourceInput,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { listResources, readResource } from '../services/resources/read';
import { createResource, deleteResource, updateResource } from '../services/resources/save';

export function resourceRoutes(api: Api, context: Context) {
  api.get('/resources', {
    config: { permission: 'reservations.serve' },
    schema: {
      summary: "List a branch's tables, rooms and services",
      querystring: resourcesQuery,
      response: { 200: pageOf(resourceSchema) },
    },
    handler: ({ member, query }) => listResources(context, member, query),
  });

  api.post('/resources', {
    config: { permission: 'resources.manage' },
    schema: {
      summary: 'Add a table, room or service',
      body: createResourceInput,
      response: { 200: resourceSchema },
    },
    handler: ({ member, body }) => createResource(context, member, body),
  });

  api.get('/resources/:id', {
    config: { permission: 'reservations.serve' },
    schema: { summary: 'Read a table, room or service', params: idParams, response: { 200: resourceSchema } },
    handler: ({ member, params }) => readResource(context.database, member, params.id),
  });

  api.patch('/resources/:id', {
    config: { permission: 'resources.manage' },
    schema: {
      summary: 'Change a table, room or service',
      params: idParams,
      body: updateResourceInput,
      response: { 200: resourceSchema },
    },
    handler: ({ member, params, body }) => updateResource(context, member, params.id, body),
  });

  api.delete('/resources/:id', {
    config: { permission: 'resources.manage' },
    schema: {
      summary: 'Delete a table, room or service; its reservations stay',
      params: idParams,
      response: { 204: noContent },
    },
    handler: async ({ member, params }, reply) => {
      await deleteResource(context, member, params.id);
      return reply.code(204).send();
    },
  });
}
