import { sql } from 'kysely';
import type { Operand, SpanOperand } from '../../database/operands';

export const isAnsweredIn = (branchId: Operand<string>, { from, until }: SpanOperand) =>
  sql<boolean>`(branch_id = ${branchId} and created_at >= ${from} and created_at < ${until})`;
