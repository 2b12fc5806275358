import { subscriptionSchema } from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readSubscription } from '../services/subscription/mirror';

export function subscriptionRoutes(api: Api, context: Context) {
  api.get('/subscription', {
    config: { permission: 'subscription.view' },
    schema: {
      summary: 'Read the subscription',
      description: 'Answers 404 until billing has mirrored a subscription.',
      response: { 200: subscriptionSchema },
    },
    handler: ({ member }) => readSubscription(context, member),
  });
}
