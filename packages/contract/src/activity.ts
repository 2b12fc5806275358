import { z } from 'zod';
import { id, instant } from './values';

export const activityActions = [
  'program_created',
  'program_changed',
  'price_changed',
  'stamp_undone',
  'redemption_undone',
  'branch_created',
  'branch_changed',
  'business_changed',
  'member_invited',
  'member_changed',
  'member_revoked',
  'account_deleted',
  'menu_imported',
  'customers_imported',
] as const;
export type ActivityAction = (typeof activityActions)[number];

export const activityFields = [
  'name',
  'status',
  'branches',
  'stampsRequired',
  'rewardText',
  'rewardValidityDays',
  'terms',
  'price',
  'address',
  'timezone',
  'hours',
  'openingNote',
  'active',
  'role',
  'phone',
  'email',
  'website',
  'logoUrl',
  'coverUrl',
  'categories',
  'languages',
  'defaultLanguage',
] as const;
export type ActivityField = (typeof activityFields)[number];

const activityValue = z.union([z.string(), z.number(), z.boolean()]).nullable();

/** One value that an action changed. A price is in minor units. A value too long to quote is null on both sides. */
const activityChange = z.object({ field: z.enum(activityFields), from: activityValue, to: activityValue });
export type ActivityChange = z.infer<typeof activityChange>;

export const activityEntrySchema = z.object({
  id,
  action: z.enum(activityActions),
  staffId: id,
  /** Empty once the person has deleted their account. So is a `subject` that names them. */
  staffName: z.string(),
  subject: z.string(),
  changes: z.array(activityChange),
  createdAt: instant,
});
export type ActivityEntry = z.infer<typeof activityEntrySchema>;
