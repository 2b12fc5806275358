import { z } from 'zod';
import { pageQuery } from './paging';
import { flag, id, instant } from './values';

export const rewardErrors = {
  reward_used: { status: 409, message: 'This reward has already been used.' },
  reward_expired: { status: 409, message: 'This reward has expired.' },
  reward_not_used: { status: 409, message: "This reward hasn't been redeemed." },
};

export const rewardStatuses = ['available', 'used', 'expired'] as const;
export type RewardStatus = (typeof rewardStatuses)[number];

export const rewardSchema = z.object({
  id,
  cardId: id,
  customerId: id,
  programId: id,
  rewardText: z.string(),
  status: z.enum(rewardStatuses),
  issuedAt: instant,
  expiresAt: instant.nullable(),
  usedAt: instant.nullable(),
  usedBranchId: id.nullable(),
  usedByStaffId: id.nullable(),
});
export type Reward = z.infer<typeof rewardSchema>;

export const listedRewardSchema = rewardSchema.extend({
  customerName: z.string(),
  customerPhone: z.string().nullable(),
});
export type ListedReward = z.infer<typeof listedRewardSchema>;

/** How near its expiry a reward must be for its holder to be worth reminding. */
export const expiryNoticeDays = 7;

export const rewardsQuery = pageQuery.extend({
  status: z.enum(rewardStatuses).optional(),
  /** Where the reward was earned. */
  branchId: id.optional(),
  /** Only those that analytics counts as about to expire, the soonest first. */
  expiringSoon: flag.optional(),
});
export type RewardsQuery = z.infer<typeof rewardsQuery>;
