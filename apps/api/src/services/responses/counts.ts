import { sql } from 'kysely';
import type { Operand, SpanOperand } from '../../database/operands';

const isAnsweredIn = (branchId: Operand<string>, { from, until }: SpanOperand) =>
  sql<boolean>`(branch_id = ${branchId} and created_at >= ${from} and created_at < ${until})`;

export const countRatings = (branchId: Operand<string>, span: SpanOperand) =>
  sql<number>`(select count(mean_rating) from responses where ${isAnsweredIn(branchId, span)})`;

export const sumRatings = (branchId: Operand<string>, span: SpanOperand) =>
  sql<number>`(select coalesce(sum(mean_rating), 0) from responses where ${isAnsweredIn(branchId, span)})`;
