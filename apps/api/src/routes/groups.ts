import {
  createGroupInput,
  groupMembersSchema,
  groupRuleQuery,
  groupSchema,
  idParams,
  listedGroupSchema,
  noContent,
  pageOf,
  pageQuery,
  ruleGroupInput,
  updateGroupInput,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { listGroups, previewRule, readGroup } from '../services/groups/read';
import { createGroup, deleteGroup, findOrCreateGroup, updateGroup } from '../services/groups/save';

export function groupRoutes(api: Api, context: Context) {
  api.get('/groups', {
    config: { permission: 'groups.manage' },
    schema: {
      summary: 'List customer groups',
      querystring: pageQuery,
      response: { 200: pageOf(listedGroupSchema) },
    },
    handler: ({ member, query }) => listGroups(context, member, query),
  });

  api.post('/groups', {
    config: { permission: 'groups.manage' },
    schema: {
      summary: 'Add a group, by rule or by picked customers',
      body: createGroupInput,
      response: { 200: listedGroupSchema },
    },
    handler: ({ member, body }) => createGroup(context, member, body),
  });

  api.post('/groups/find-or-create', {
    config: { permission: 'groups.manage' },
    schema: {
      summary: 'Find the group with this rule, or add it',
      body: ruleGroupInput,
      response: { 200: listedGroupSchema },
    },
    handler: ({ member, body }) => findOrCreateGroup(context, member, body),
  });

  api.get('/groups/preview', {
    config: { permission: 'groups.manage' },
    schema: {
      summary: 'Count the customers who match a rule',
      querystring: groupRuleQuery,
      response: { 200: groupMembersSchema },
    },
    handler: ({ member, query }) => previewRule(context, member, query),
  });

  api.get('/groups/:id', {
    config: { permission: 'groups.manage' },
    schema: { summary: 'Read a group with its members', params: idParams, response: { 200: groupSchema } },
    handler: ({ member, params }) => readGroup(context, member, params.id),
  });

  api.patch('/groups/:id', {
    config: { permission: 'groups.manage' },
    schema: {
      summary: 'Change a group',
      params: idParams,
      body: updateGroupInput,
      response: { 200: listedGroupSchema },
    },
    handler: ({ member, params, body }) => updateGroup(context, member, params.id, body),
  });

  api.delete('/groups/:id', {
    config: { permission: 'groups.manage' },
    schema: {
      summary: 'Delete a group that no campaign uses',
      params: idParams,
      response: { 204: noContent },
    },
    handler: async ({ member, params }, reply) => {
      await deleteGroup(context, member, params.id);
      return reply.code(204).send();
    },
  });
}
