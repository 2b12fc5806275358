import { z } from 'zod';
import { chosenBranchIds } from './branches';
import { pageQuery } from './paging';
import { id, instant, requiredText, text } from './values';

export const programErrors = {
  program_not_at_branch: { status: 409, message: "This programme isn't active at this branch" },
  program_not_active: { status: 409, message: "This programme isn't taking stamps or new cards." },
};

export const programStatuses = ['draft', 'active', 'archived'] as const;
export type ProgramStatus = (typeof programStatuses)[number];

export const stampsRequiredRange = { min: 2, max: 50 };
const stampsRequired = z.int().min(stampsRequiredRange.min).max(stampsRequiredRange.max);

export const programFields = z.object({
  name: requiredText(80),
  terms: text(2000),
  stampsRequired,
  rewardText: requiredText(120),
  rewardValidityDays: z.int().min(0).max(3650),
  branchIds: chosenBranchIds,
  status: z.enum(programStatuses),
});
export type ProgramFields = z.infer<typeof programFields>;

export const createProgramInput = programFields.partial({
  terms: true,
  rewardValidityDays: true,
  status: true,
});
export type CreateProgramInput = z.infer<typeof createProgramInput>;

export const updateProgramInput = programFields.partial();
export type UpdateProgramInput = z.infer<typeof updateProgramInput>;

export const programSchema = programFields.extend({ id, businessId: id, createdAt: instant });
export type Program = z.infer<typeof programSchema>;

export const programsQuery = pageQuery.extend({
  branchId: id.optional(),
  status: z.enum(programStatuses).optional(),
});
export type ProgramsQuery = z.infer<typeof programsQuery>;

export const targetImpactQuery = z.object({ stampsRequired: z.coerce.number().pipe(stampsRequired) });
export const targetImpactSchema = z.object({ openCards: z.int(), rewardsDue: z.int() });
export type TargetImpact = z.infer<typeof targetImpactSchema>;
