import { branchSummarySchema, businessParams, pageOf } from '@mohur/contract';
import type { Api } from '../../http/api';

export function platformBranchRoutes(api: Api) {
  api.get('/branches', {
    config: { permission: 'platform' },
    schema: { params: businessParams, response: { 200: pageOf(branchSummarySchema) } },
    handler: async ({ platform }) => ({
      items: platform.allBranches.filter((branch) => branch.active),
      nextCursor: null,
    }),
  });
}
