import type { SubscriptionStatus } from '@mohur/contract';

const records = {
  active: { currentPeriodEnd: '2030-04-01T08:00:00.000Z', cardBrand: 'Visa', last4: '4417' },
  past_due: { currentPeriodEnd: '2026-12-01T08:00:00.000Z', cardBrand: 'Mastercard', last4: '0932' },
  canceled: { currentPeriodEnd: '2026-11-01T08:00:00.000Z', cardBrand: null, last4: null },
};

/** A `SubscriptionSource` that always answers with the fixed record for a status. */
export const fakeSubscriptionSource = (status: SubscriptionStatus) => ({
  get: async () => ({ plan: 'Mohur Plus', status, ...records[status] }),
});
