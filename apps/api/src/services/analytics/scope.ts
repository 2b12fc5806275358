import type { AnalyticsQuery, BranchSummary, Instant, LocalDate } from '@mohur/contract';
import { ownBranches, requireBranch, type Actor } from '../../support/access';
import { calendarOf, type Calendar } from './calendar';

/** What a report covers. */
export interface Scope {
  businessId: string;
  now: Instant;
  /** Oldest first. */
  branches: (BranchSummary & Calendar)[];
  branchIds: string[];
  /** The one branch that was asked for, if any. */
  branchId?: string;
  /** Every local day that the period touches at any of the branches. */
  dates: LocalDate[];
  /**
   * What belongs to no branch counts only for the business as a whole, by its oldest branch's clock.
   * This is that branch, or null when the report covers just a part of the business.
   */
  fallbackBranchId: string | null;
}

export function scopeOf(actor: Actor, { days, branchId }: AnalyticsQuery, now: Instant): Scope {
  const chosen = branchId ? [requireBranch(actor, branchId)] : ownBranches(actor);
  const calendars = new Map<string, Calendar>();
  const branches = chosen.map((branch) => {
    const calendar = calendars.get(branch.timezone) ?? calendarOf(now, days, branch.timezone);
    calendars.set(branch.timezone, calendar);
    return { ...branch, ...calendar };
  });
  const branchIds = chosen.map((branch) => branch.id);
  const isWholeBusiness = chosen.length === actor.allBranches.length;

  return {
    businessId: actor.businessId,
    now,
    branches,
    branchIds,
    branchId,
    dates: [...new Set(branches.flatMap((branch) => branch.days.map((day) => day.date)))].sort(),
    fallbackBranchId: isWholeBusiness ? (branchIds[0] ?? null) : null,
  };
}

export type Period = 'current' | 'previous';

/** A period starts an hour apart at two branches when only one's clocks have changed since. */
export const earliestStart = (scope: Scope, period: Period): Instant =>
  scope.branches.map((branch) => branch[period].from).sort()[0] ?? scope.now;
