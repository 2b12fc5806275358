import type { Today } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { requireBranch, type Member } from '../../support/access';
import { localDateAt, localDaySpan } from '../../support/time';

export async function readToday(context: Context, member: Member, branchId: string): Promise<Today> {
  const { timezone } = requireBranch(member, branchId);
  const date = localDateAt(context.clock(), timezone);
  const { from, until } = localDaySpan(date, timezone);

  const counts = await context.database
    .selectNoFrom([
      sql<number>`(
        select coalesce(sum(count), 0) from stamps
        where branch_id = ${branchId} and created_at >= ${from} and created_at < ${until} and undone_at is null
      )`.as('stamps'),
      sql<number>`(
        select count(*) from rewards where used_branch_id = ${branchId} and used_at >= ${from} and used_at < ${until}
      )`.as('redemptions'),
    ])
    .executeTakeFirstOrThrow();
  return { date, ...counts };
}
