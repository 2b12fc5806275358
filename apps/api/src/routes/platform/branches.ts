import { branchSummarySchema, businessParams, pageOf, pageQuery } from '@mohur/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { listActiveBranches } from '../../services/branches/read';

export function platformBranchRoutes(api: Api, context: Context) {
  api.get('/branches', {
    config: { permission: 'platform' },
    schema: {
      summary: "List a business's active branches",
      params: businessParams,
      querystring: pageQuery,
      response: { 200: pageOf(branchSummarySchema) },
    },
    handler: ({ platform, query }) => listActiveBranches(context, platform, query),
  });
}
