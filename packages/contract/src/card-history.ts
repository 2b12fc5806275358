import { z } from 'zod';
import { localizedTextSchema } from './languages';
import { id, instant } from './values';

export const cardEventSchema = z.object({
  id: z.string(),
  kind: z.enum(['joined', 'opening', 'stamp', 'reward', 'redemption']),
  /** The stamp or reward to name when undoing. */
  subjectId: id,
  at: instant,
  localAt: z.string().nullable(),
  count: z.int().nullable(),
  /** How many of those stamps a campaign gave. */
  bonusCount: z.int().nullable(),
  campaignTitle: localizedTextSchema.nullable(),
  rewardText: z.string().nullable(),
  branchName: z.string().nullable(),
  staffName: z.string().nullable(),
  atAnotherBranch: z.boolean(),
  undone: z.boolean(),
  canUndo: z.boolean(),
});
export type CardEvent = z.infer<typeof cardEventSchema>;
