import type { BranchSummary, Business, Role } from '@mohur/contract';
import { notFound, Refusal } from './refusal';

/** Whoever a request acts for: a member, or the platform with every branch of one business. */
export interface Actor {
  businessId: string;
  staffId: string | null;
  role: Role | 'platform';
  business: Pick<Business, 'active' | 'country' | 'currency' | 'defaultLanguage'>;
  /** Every branch of the business, the actor's or not. */
  allBranches: BranchSummary[];
  /** The branches that the actor may act at. */
  branchIds: string[];
}

export interface Member extends Actor {
  staffId: string;
  sessionId: string;
  role: Role;
}

export function ownBranches(actor: Actor): BranchSummary[] {
  return actor.allBranches.filter((branch) => actor.branchIds.includes(branch.id));
}

export function requireBranch(actor: Actor, branchId: string): BranchSummary {
  const branch = actor.allBranches.find(({ id }) => id === branchId);
  if (!branch) throw notFound();
  if (!actor.branchIds.includes(branchId)) throw new Refusal('branch_forbidden');
  return branch;
}

/** The branch that was asked for, or else all of the actor's. */
export function branchesInView(actor: Actor, branchId?: string): string[] {
  return branchId ? [requireBranch(actor, branchId).id] : actor.branchIds;
}

/** For new activity, which a deactivated branch doesn't take. */
export function requireActiveBranch(actor: Actor, branchId: string): BranchSummary {
  const branch = requireBranch(actor, branchId);
  if (!branch.active) throw new Refusal('branch_inactive');
  return branch;
}

/** For changing something that runs at several branches. */
export function requireEveryBranch(actor: Actor, branchIds: string[]) {
  for (const branchId of branchIds) requireBranch(actor, branchId);
}

/** For seeing something that runs at several branches. */
export function requireAnyBranch(actor: Actor, branchIds: string[]) {
  if (!branchIds.some((branchId) => actor.branchIds.includes(branchId)))
    throw new Refusal('branch_forbidden');
}
