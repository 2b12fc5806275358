import {
  createProgramInput,
  idParams,
  pageOf,
  programSchema,
  programsQuery,
  targetImpactQuery,
  targetImpactSchema,
  updateProgramInput,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { listPrograms, readProgram } from '../services/programs/read';
import { createProgram, updateProgram } from '../services/programs/save';
import { measureTargetImpact } from '../services/programs/target';

export function programRoutes(api: Api, context: Context) {
  api.get('/programs', {
    config: { permission: 'programs.view' },
    schema: {
      summary: 'List loyalty programmes',
      querystring: programsQuery,
      response: { 200: pageOf(programSchema) },
    },
    handler: ({ member, query }) => listPrograms(context, member, query),
  });

  api.post('/programs', {
    config: { permission: 'programs.manage' },
    schema: {
      summary: 'Add a loyalty programme',
      body: createProgramInput,
      response: { 200: programSchema },
    },
    handler: ({ member, body }) => createProgram(context, member, body),
  });

  api.get('/programs/:id', {
    config: { permission: 'programs.view' },
    schema: { summary: 'Read a loyalty programme', params: idParams, response: { 200: programSchema } },
    handler: ({ member, params }) => readProgram(context.database, member, params.id),
  });

  api.patch('/programs/:id', {
    config: { permission: 'programs.manage' },
    schema: {
      summary: 'Change or archive a loyalty programme',
      params: idParams,
      body: updateProgramInput,
      response: { 200: programSchema },
    },
    handler: ({ member, params, body }) => updateProgram(context, member, params.id, body),
  });

  api.get('/programs/:id/target-impact', {
    config: { permission: 'programs.manage' },
    schema: {
      summary: 'Count the rewards that a lower target would issue',
      params: idParams,
      querystring: targetImpactQuery,
      response: { 200: targetImpactSchema },
    },
    handler: ({ member, params, query }) =>
      measureTargetImpact(context, member, params.id, query.stampsRequired),
  });
}
