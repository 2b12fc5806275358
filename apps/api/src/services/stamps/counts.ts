import { sql } from 'kysely';
import type { Span } from '../../support/time';

export const countStamps = (branchId: string, { from, until }: Span) => sql<number>`(
  select coalesce(sum(count), 0) from stamps
  where branch_id = ${branchId} and created_at >= ${from} and created_at < ${until} and undone_at is null
)`;
