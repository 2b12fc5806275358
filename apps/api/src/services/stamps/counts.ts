import { sql } from 'kysely';
import type { Operand, SpanOperand } from '../../database/operands';

/** What every count of stamps means: given at the branch in the span, and not undone. */
export const isStampedIn = (branchId: Operand<string>, { from, until }: SpanOperand) => sql<boolean>`(
  stamps.branch_id = ${branchId} and stamps.created_at >= ${from} and stamps.created_at < ${until}
  and stamps.undone_at is null
)`;

export const countStamps = (branchId: Operand<string>, span: SpanOperand) => sql<number>`(
  select coalesce(sum(count), 0) from stamps where ${isStampedIn(branchId, span)}
)`;
