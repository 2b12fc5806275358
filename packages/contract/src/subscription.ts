import { z } from 'zod';
import { id, instant, instantInput, requiredText } from './values';

export const subscriptionStatuses = ['active', 'past_due', 'canceled'] as const;
export type SubscriptionStatus = (typeof subscriptionStatuses)[number];

export const subscriptionInput = z.object({
  plan: requiredText(80),
  status: z.enum(subscriptionStatuses),
  currentPeriodEnd: instantInput,
  cardBrand: requiredText(40).nullish(),
  last4: z
    .string()
    .regex(/^\d{4}$/)
    .nullish(),
});
export type SubscriptionInput = z.infer<typeof subscriptionInput>;

export const subscriptionSchema = z.object({
  businessId: id,
  plan: z.string(),
  status: z.enum(subscriptionStatuses),
  currentPeriodEnd: instant,
  cardBrand: z.string().nullable(),
  last4: z.string().nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;
