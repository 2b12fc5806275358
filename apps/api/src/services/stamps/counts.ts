import { sql } from 'kysely';
import type { Operand, SpanOperand } from '../../database/operands';

export const isGivenIn = (branchId: Operand<string>, { from, until }: SpanOperand) =>
  sql<boolean>`(stamps.branch_id = ${branchId} and stamps.created_at >= ${from} and stamps.created_at < ${until})`;

/** What every count of stamps means: given at the branch in the span, and not undone. */
export const isStampedIn = (branchId: Operand<string>, span: SpanOperand) =>
  sql<boolean>`(${isGivenIn(branchId, span)} and stamps.undone_at is null)`;

export const countStamps = (branchId: Operand<string>, span: SpanOperand) => sql<number>`(
  select coalesce(sum(count), 0) from stamps where ${isStampedIn(branchId, span)}
)`;
