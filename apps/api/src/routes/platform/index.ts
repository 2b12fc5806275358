import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { actForBusiness } from '../../http/platform-scope';
import { platformBranchRoutes } from './branches';
import { platformBusinessRoutes } from './businesses';
import { platformCardRoutes } from './cards';
import { platformCustomerRoutes } from './customers';
import { platformOrderRoutes } from './orders';
import { platformReservationRoutes } from './reservations';
import { platformResponseRoutes } from './responses';
import { platformStorefrontRoutes } from './storefront';
import { platformSubscriptionRoutes } from './subscription';

export function platformRoutes(api: Api, context: Context) {
  platformBusinessRoutes(api, context);

  api.register(
    async (scope: Api) => {
      actForBusiness(scope, context);
      platformBranchRoutes(scope, context);
      platformCardRoutes(scope, context);
      platformCustomerRoutes(scope, context);
      platformOrderRoutes(scope, context);
      platformReservationRoutes(scope, context);
      platformResponseRoutes(scope, context);
      platformStorefrontRoutes(scope, context);
      platformSubscriptionRoutes(scope, context);
    },
    { prefix: '/platform/businesses/:businessId' },
  );
}
