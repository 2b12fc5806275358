import { businessSchema, setupProgressSchema, updateBusinessInput } from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readBusiness } from '../services/business/read';
import { dismissSetup, readSetupProgress } from '../services/business/setup';
import { updateBusiness } from '../services/business/update';

export function businessRoutes(api: Api, context: Context) {
  api.get('/business', {
    config: { permission: 'business.view' },
    schema: { summary: "Read the business's profile", response: { 200: businessSchema } },
    handler: ({ member }) => readBusiness(context, member.businessId),
  });

  api.patch('/business', {
    config: { permission: 'business.manage' },
    schema: {
      summary: "Change the business's profile",
      body: updateBusinessInput,
      response: { 200: businessSchema },
    },
    handler: ({ member, body }) => updateBusiness(context, member, body),
  });

  api.get('/setup', {
    config: { permission: 'business.manage' },
    schema: { summary: 'Read which first steps are done', response: { 200: setupProgressSchema } },
    handler: ({ member }) => readSetupProgress(context, member),
  });

  api.post('/setup/dismiss', {
    config: { permission: 'business.manage' },
    schema: { summary: 'Hide the first steps', response: { 200: setupProgressSchema } },
    handler: ({ member }) => dismissSetup(context, member),
  });
}
