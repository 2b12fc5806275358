import { z } from 'zod';
import { appliedCampaignSchema } from './campaigns';
import { cardSchema } from './cards';
import { rewardSchema } from './rewards';
import { id, instant } from './values';

export const stampErrors = {
  stamp_too_soon: { status: 409, message: 'This card was stamped a moment ago.' },
  already_undone: { status: 409, message: 'This has already been undone.' },
  undo_not_latest: { status: 409, message: "Only a card's latest stamp can be undone." },
  undo_reward_used: { status: 409, message: 'The reward from this stamp has been used. Undo that first.' },
  undo_target_lowered: {
    status: 409,
    message: "The stamps needed to fill a card have since been lowered, so this stamp can't be undone.",
  },
  undo_needs_manager: {
    status: 403,
    message: 'You can undo your own actions for ten minutes. Ask a manager.',
  },
};

export const stampCountRange = { min: 1, max: 5 };

export const stampInput = z.object({
  cardId: id,
  branchId: id,
  count: z.int().min(stampCountRange.min).max(stampCountRange.max),
});
export type StampInput = z.infer<typeof stampInput>;

export const stampResultSchema = z.object({
  stamp: z.object({
    id,
    cardId: id,
    branchId: id,
    staffId: id,
    /** Everything put on the card, `bonusCount` included. */
    count: z.int(),
    bonusCount: z.int(),
    createdAt: instant,
  }),
  /** The bonus that multiplied it. */
  campaign: appliedCampaignSchema.nullable(),
  card: cardSchema,
  issuedRewards: z.array(rewardSchema),
});
export type StampResult = z.infer<typeof stampResultSchema>;
