import type { Subscription, SubscriptionInput } from '@mohur/contract';
import type { Context } from '../../context';
import type { Actor } from '../../support/access';
import { notFound } from '../../support/refusal';

export function readSubscription(context: Context, actor: Actor): Promise<Subscription> {
  return context.database
    .selectFrom('subscriptions')
    .selectAll()
    .where('businessId', '=', actor.businessId)
    .executeTakeFirstOrThrow(notFound);
}

export function mirrorSubscription(
  context: Context,
  { businessId }: Actor,
  { cardBrand = null, last4 = null, ...terms }: SubscriptionInput,
): Promise<Subscription> {
  const subscription = { ...terms, cardBrand, last4 };
  return context.database
    .insertInto('subscriptions')
    .values({ ...subscription, businessId })
    .onConflict((conflict) => conflict.column('businessId').doUpdateSet(subscription))
    .returningAll()
    .executeTakeFirstOrThrow();
}
