import { sql } from 'kysely';
import type { Span } from '../../support/time';

export const countRedemptions = (branchId: string, { from, until }: Span) => sql<number>`(
  select count(*) from rewards where used_branch_id = ${branchId} and used_at >= ${from} and used_at < ${until}
)`;
