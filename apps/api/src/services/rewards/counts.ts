import { sql } from 'kysely';
import type { Operand, SpanOperand } from '../../database/operands';

export const isEarnedIn = (branchId: Operand<string>, { from, until }: SpanOperand) =>
  sql<boolean>`(earned_branch_id = ${branchId} and issued_at >= ${from} and issued_at < ${until})`;

export const isRedeemedIn = (branchId: Operand<string>, { from, until }: SpanOperand) =>
  sql<boolean>`(used_branch_id = ${branchId} and used_at >= ${from} and used_at < ${until})`;

/** A card is completed each time that it earns a reward. */
export const countCompletedCards = (branchId: Operand<string>, span: SpanOperand) =>
  sql<number>`(select count(*) from rewards where ${isEarnedIn(branchId, span)})`;

export const countRedemptions = (branchId: Operand<string>, span: SpanOperand) =>
  sql<number>`(select count(*) from rewards where ${isRedeemedIn(branchId, span)})`;

/** Unused rewards, earned at the branch, whose time ends in the span. */
export const countExpiries = (branchId: Operand<string>, { from, until }: SpanOperand) => sql<number>`(
  select count(*) from rewards
  where earned_branch_id = ${branchId} and expires_at >= ${from} and expires_at < ${until} and used_at is null
)`;
