import { z } from 'zod';
import { localizedTextSchema } from './languages';
import { id, localDate } from './values';

export const analyticsPeriods = [7, 30, 90] as const;
export type AnalyticsPeriod = (typeof analyticsPeriods)[number];

/** Without a `branchId`, it covers every branch of the member. */
export const analyticsQuery = z.object({
  days: z.coerce.number().pipe(z.literal(analyticsPeriods)).default(30),
  branchId: id.optional(),
});
export type AnalyticsQuery = z.infer<typeof analyticsQuery>;

/** Days without a visit after which a customer is at risk, and then inactive. */
export const absenceDays = { atRisk: 14, inactive: 30 } as const;

/** How often one person must stamp one card in a day for it to be pointed out. */
export const unusualStampingsADay = 4;

export const figuresSchema = z.object({
  newCustomers: z.int(),
  stamps: z.int(),
  completedCards: z.int(),
  redemptions: z.int(),
  expiredRewards: z.int(),
  orders: z.int(),
  reservations: z.int(),
  /** In minor units. */
  revenue: z.number(),
  /** From 0 to 1. */
  noShowRate: z.number().nullable(),
  averageRating: z.number().nullable(),
});
export type Figures = z.infer<typeof figuresSchema>;

export const insightSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('inactiveCustomers'), count: z.int(), days: z.int() }),
  z.object({ kind: z.literal('ratingFell'), rating: z.number(), previousRating: z.number() }),
  z.object({ kind: z.literal('branchSlowed'), branchId: id, name: z.string(), drop: z.number() }),
  z.object({ kind: z.literal('frequentNoShows'), rate: z.number() }),
  z.object({ kind: z.literal('rewardsExpiring'), count: z.int(), days: z.int() }),
]);
export type Insight = z.infer<typeof insightSchema>;

export const analyticsSchema = z.object({
  totals: figuresSchema,
  previous: figuresSchema,
  /** Every local day that the period touches, oldest first. The first and the last are parts of days. */
  series: z.array(figuresSchema.extend({ date: localDate })),
  branches: z.array(figuresSchema.extend({ branchId: id, name: z.string() })),
  insights: z.array(insightSchema),
});
export type Analytics = z.infer<typeof analyticsSchema>;

export const customerAnalyticsSchema = z.object({
  returning: z.object({
    total: z.int(),
    previous: z.int(),
    series: z.array(z.object({ date: localDate, customers: z.int() })),
  }),
  recency: z.object({ active: z.int(), atRisk: z.int(), inactive: z.int() }),
  programs: z.array(
    z.object({ programId: id, name: z.string(), joined: z.int(), completed: z.int(), redeemed: z.int() }),
  ),
});
export type CustomerAnalytics = z.infer<typeof customerAnalyticsSchema>;

export const salesAnalyticsSchema = z.object({
  /** All 24 hours of the branches' own clocks. */
  hours: z.array(z.object({ hour: z.int(), stamps: z.int(), orders: z.int() })),
  products: z.array(
    z.object({ productId: id, name: localizedTextSchema, quantity: z.int(), revenue: z.number() }),
  ),
});
export type SalesAnalytics = z.infer<typeof salesAnalyticsSchema>;

/** The name of a member who deleted their account is empty. */
export const teamAnalyticsSchema = z.object({
  staff: z.array(z.object({ staffId: id, name: z.string(), stamps: z.int() })),
  unusualCards: z.array(
    z.object({
      cardId: id,
      customerName: z.string(),
      staffId: id,
      staffName: z.string(),
      date: localDate,
      times: z.int(),
    }),
  ),
});
export type TeamAnalytics = z.infer<typeof teamAnalyticsSchema>;
