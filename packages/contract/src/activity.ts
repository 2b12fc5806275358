export const activityActions = [
  'program_created',
  'program_changed',
  'price_changed',
  'stamp_undone',
  'redemption_undone',
] as const;
export type ActivityAction = (typeof activityActions)[number];

/** One value that an action changed. A price is in minor units. */
export interface ActivityChange {
  field: string;
  from: string | number | null;
  to: string | number | null;
}
