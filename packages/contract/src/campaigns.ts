import { z } from 'zod';
import { atBranch, chosenBranchIds } from './branches';
import { imageInput } from './images';
import { localizedText, localizedTextSchema, requiredLocalizedText } from './languages';
import { pageQuery } from './paging';
import { deliveryCountsSchema } from './pushes';
import { id, instant, instantInput, timeOfDay } from './values';

export const campaignErrors = {
  campaign_ends_before_start: { status: 422, message: 'The end must be after the start.' },
  campaign_needs_group: { status: 422, message: 'Choose a group.' },
  campaign_end_passed: { status: 409, message: 'That end time has already passed. Choose a later one.' },
  campaign_ended: { status: 409, message: 'This campaign has ended.' },
  campaign_started: {
    status: 409,
    message: 'A campaign that has started keeps its type, start and audience.',
  },
  campaign_seen: {
    status: 409,
    message: 'Customers may already know of this campaign. End it instead.',
  },
};

export const campaignTypes = ['bonus', 'discount', 'offer'] as const;
export type CampaignType = (typeof campaignTypes)[number];

export const campaignStatuses = ['active', 'scheduled', 'draft', 'ended'] as const;
export type CampaignStatus = (typeof campaignStatuses)[number];

export const stampMultipliers = [2, 3];
export const everyWeekday = [1, 2, 3, 4, 5, 6, 7];

export const campaignFields = z.object({
  type: z.enum(campaignTypes),
  title: requiredLocalizedText(120),
  body: localizedText(1000),
  coverUrl: imageInput,
  startAt: instantInput,
  endAt: instantInput,
  branchIds: chosenBranchIds,
  audienceType: z.enum(['all', 'group']),
  groupId: id.nullable(),
  /** For a bonus. Without it the campaign is only an announcement, as a discount is without `percentOff`. */
  multiplier: z.literal(stampMultipliers).nullable(),
  percentOff: z.int().min(1).max(100).nullable(),
  /** With `hours`, read on each branch's own clock. 1 is Monday. */
  weekdays: z
    .array(z.literal(everyWeekday))
    .min(1)
    .max(7)
    .overwrite((days) => everyWeekday.filter((day) => days.includes(day))),
  /** Null is all day. Hours that close at or before they open run into the next day. */
  hours: z.object({ open: timeOfDay, close: timeOfDay }).nullable(),
  /** `scheduled` and `active` both publish, and the clock decides between them. `ended` ends it now. */
  status: z.enum(campaignStatuses),
});
export type CampaignFields = z.infer<typeof campaignFields>;

export const createCampaignInput = campaignFields.partial({
  body: true,
  coverUrl: true,
  groupId: true,
  multiplier: true,
  percentOff: true,
  weekdays: true,
  hours: true,
  status: true,
});
export type CreateCampaignInput = z.infer<typeof createCampaignInput>;

export const updateCampaignInput = campaignFields.partial();
export type UpdateCampaignInput = z.infer<typeof updateCampaignInput>;

export const campaignSchema = campaignFields.extend({
  id,
  businessId: id,
  title: localizedTextSchema,
  body: localizedTextSchema,
  coverUrl: z.string().nullable(),
  startAt: instant,
  endAt: instant,
  groupName: z.string().nullable(),
  /** Set when it was ended early. */
  endedAt: instant.nullable(),
  pushSentAt: instant.nullable(),
  createdAt: instant,
});
export type Campaign = z.infer<typeof campaignSchema>;

/** Until then it can be deleted, or made a draft again. */
export const mayHaveBeenSeen = ({ status, pushSentAt }: Pick<Campaign, 'status' | 'pushSentAt'>) =>
  status === 'active' || status === 'ended' || pushSentAt !== null;

export const campaignsQuery = pageQuery.extend({ status: z.enum(campaignStatuses).optional() });
export type CampaignsQuery = z.infer<typeof campaignsQuery>;

/** What staff are told of a campaign that applies to the customer in front of them. */
export const appliedCampaignSchema = campaignSchema.pick({
  id: true,
  type: true,
  title: true,
  body: true,
  multiplier: true,
  percentOff: true,
});
export type AppliedCampaign = z.infer<typeof appliedCampaignSchema>;

export const discountQuery = atBranch.extend({
  customerId: id.optional(),
  /** For an order that is being edited. Otherwise, now. */
  placedAt: instantInput.optional(),
});
export type DiscountQuery = z.infer<typeof discountQuery>;
export const currentDiscountSchema = z.object({ campaign: appliedCampaignSchema.nullable() });
export type CurrentDiscount = z.infer<typeof currentDiscountSchema>;

export const reachQuery = z.object({
  /** Separated by commas. */
  branchIds: z
    .string()
    .max(4000)
    .transform((ids) => ids.split(','))
    .pipe(chosenBranchIds),
  groupId: id.optional(),
});
export type ReachQuery = z.infer<typeof reachQuery>;

/** `recipients` are those of the `customers` whom a push can reach. */
export const reachSchema = z.object({ customers: z.int(), recipients: z.int() });
export type Reach = z.infer<typeof reachSchema>;

export const campaignResultsSchema = z.object({
  deliveries: deliveryCountsSchema,
  /** Of those whose delivery was sent, how many came or ordered within seven days of the push. */
  visited: z.int(),
  bonusStamps: z.int(),
  discountedOrders: z.int(),
  discountGiven: z.number(),
});
export type CampaignResults = z.infer<typeof campaignResultsSchema>;
