import {
  branchSchema,
  createBranchInput,
  idParams,
  pageOf,
  pageQuery,
  timeZonesSchema,
  updateBranchInput,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { listBranches, readBranch } from '../services/branches/read';
import { createBranch, updateBranch } from '../services/branches/save';
import { listTimeZones } from '../services/branches/time-zones';

export function branchRoutes(api: Api, context: Context) {
  api.get('/branches', {
    config: { permission: 'branches.view' },
    schema: {
      summary: "List the member's branches",
      querystring: pageQuery,
      response: { 200: pageOf(branchSchema) },
    },
    handler: ({ member, query }) => listBranches(context, member, query),
  });

  api.post('/branches', {
    config: { permission: 'branches.manage' },
    schema: { summary: 'Add a branch', body: createBranchInput, response: { 200: branchSchema } },
    handler: ({ member, body }) => createBranch(context, member, body),
  });

  api.get('/branches/:id', {
    config: { permission: 'branches.view' },
    schema: { summary: 'Read a branch', params: idParams, response: { 200: branchSchema } },
    handler: ({ member, params }) => readBranch(context, member, params.id),
  });

  api.patch('/branches/:id', {
    config: { permission: 'branches.manage' },
    schema: {
      summary: 'Change or deactivate a branch',
      params: idParams,
      body: updateBranchInput,
      response: { 200: branchSchema },
    },
    handler: ({ member, params, body }) => updateBranch(context, member, params.id, body),
  });

  api.get('/time-zones', {
    config: { permission: 'branches.manage' },
    schema: { summary: 'List the time zones that a branch can have', response: { 200: timeZonesSchema } },
    handler: () => listTimeZones(context),
  });
}
