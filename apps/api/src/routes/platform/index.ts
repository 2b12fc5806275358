import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { actForBusiness } from '../../http/platform-scope';
import { platformBusinessRoutes } from './businesses';
import { platformCardRoutes } from './cards';
import { platformCustomerRoutes } from './customers';

export function platformRoutes(api: Api, context: Context) {
  platformBusinessRoutes(api, context);

  api.register(
    async (scope: Api) => {
      actForBusiness(scope, context);
      platformCardRoutes(scope, context);
      platformCustomerRoutes(scope, context);
    },
    { prefix: '/platform/businesses/:businessId' },
  );
}
