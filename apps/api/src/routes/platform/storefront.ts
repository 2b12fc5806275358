import { atBranch, businessParams, storefrontSchema } from '@mohur/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { readStorefront } from '../../services/storefront/read';

export function platformStorefrontRoutes(api: Api, context: Context) {
  api.get('/storefront', {
    config: { permission: 'platform' },
    schema: {
      summary: 'Read what customers may see of a branch',
      params: businessParams,
      querystring: atBranch,
      response: { 200: storefrontSchema },
    },
    handler: ({ platform, query }) => readStorefront(context, platform, query.branchId),
  });
}
