import { z } from 'zod';
import { localizedText, localizedTextSchema } from './languages';
import { id, idList, requiredText, timeOfDay } from './values';

export const branchErrors = {
  branch_forbidden: { status: 403, message: "This belongs to a branch you don't work at." },
  branch_inactive: { status: 409, message: 'This branch has been deactivated.' },
  too_many_branches: { status: 409, message: 'A business can have at most {{limit}} branches.' },
  time_zone_unknown: { status: 422, message: 'Choose a time zone from the list.' },
};

export const mostBranches = 100;

export const openingPeriod = z.object({ day: z.int().min(1).max(7), open: timeOfDay, close: timeOfDay });
export type OpeningPeriod = z.infer<typeof openingPeriod>;

export const branchSummarySchema = z.object({
  id,
  name: z.string(),
  timezone: z.string(),
  active: z.boolean(),
});
export type BranchSummary = z.infer<typeof branchSummarySchema>;

export const atBranch = z.object({ branchId: id });
export const chosenBranchIds = idList(mostBranches).min(1);

export const mostPeriodsADay = 4;

const inWeekOrder = (periods: OpeningPeriod[]) =>
  [...periods].sort((first, second) => first.day - second.day || first.open.localeCompare(second.open));

export const branchFields = z.object({
  name: requiredText(80),
  address: requiredText(200),
  timezone: requiredText(64),
  hours: z
    .array(openingPeriod)
    .max(7 * mostPeriodsADay)
    .overwrite(inWeekOrder),
  openingNote: localizedText(300),
  active: z.boolean(),
});
export type BranchFields = z.infer<typeof branchFields>;

export const createBranchInput = branchFields.partial({ hours: true, openingNote: true, active: true });
export type CreateBranchInput = z.infer<typeof createBranchInput>;

export const updateBranchInput = branchFields.partial();

export const branchSchema = branchSummarySchema.extend({
  businessId: id,
  address: z.string(),
  hours: z.array(openingPeriod),
  openingNote: localizedTextSchema,
  openNow: z.boolean(),
});
export type Branch = z.infer<typeof branchSchema>;

/** Each zone's name, such as `Asia/Baku`, and its present offset, such as `+04:00`. */
export const timeZonesSchema = z.object({ zones: z.array(z.object({ id: z.string(), offset: z.string() })) });
export type TimeZones = z.infer<typeof timeZonesSchema>;
