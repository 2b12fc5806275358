import { businessParams, subscriptionInput, subscriptionSchema } from '@mohur/contract';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { mirrorSubscription } from '../../services/subscription/mirror';

export function platformSubscriptionRoutes(api: Api, context: Context) {
  api.put('/subscription', {
    config: { permission: 'platform', whileInactive: true },
    schema: {
      summary: 'Mirror the subscription from billing',
      params: businessParams,
      body: subscriptionInput,
      response: { 200: subscriptionSchema },
    },
    handler: ({ platform, body }) => mirrorSubscription(context, platform, body),
  });
}
