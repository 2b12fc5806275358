import { z } from 'zod';
import { id, idList, timeOfDay } from './values';

export const branchErrors = {
  branch_forbidden: { status: 403, message: "This belongs to a branch you don't work at." },
  branch_inactive: { status: 409, message: 'This branch has been deactivated.' },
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
