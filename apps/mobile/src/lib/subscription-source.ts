import type { Subscription } from '@mohur/contract';
import { api } from './api/client';
import { isRefusedWith } from './api/failures';

export type SubscriptionDetails = Omit<Subscription, 'businessId'>;

export interface SubscriptionSource {
  /** Null while the business has no subscription. */
  get(): Promise<SubscriptionDetails | null>;
}

export const apiSubscriptionSource: SubscriptionSource = {
  get: () =>
    api.get<Subscription>('/subscription').catch((error: unknown) => {
      if (isRefusedWith(error, 'not_found')) return null;
      throw error;
    }),
};
