import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Operand, SpanOperand } from '../../database/operands';
import { addTime } from '../../support/time';
import { countStamps, isGivenIn, isStampedIn } from './counts';

// Far longer than a stamp can take to commit, so none arrives in an hour that has been added up.
const settlingTime = { hours: -1 };

const isUndoneIn = (branchId: Operand<string>, span: SpanOperand) =>
  sql`(${isGivenIn(branchId, span)} and stamps.undone_at is not null)`;

/**
 * Adds up each branch's finished hours, from where it last stopped. A total includes the stamps that
 * were undone, so it never needs correcting.
 */
export async function addUpStampHours({
  database,
  clock,
}: Pick<Context, 'database' | 'clock'>): Promise<void> {
  const branchId = sql.ref<string>('branches.id');
  const pending: SpanOperand = {
    from: sql`coalesce(latest.starts_at + interval '1 hour', '-infinity')`,
    until: sql`date_trunc('hour', ${addTime(clock(), settlingTime)}::timestamptz)`,
  };
  await sql`
    insert into stamp_hours (business_id, branch_id, starts_at, given)
    select business_id, branches.id, hours.*
    from branches,
      lateral (select max(starts_at) as starts_at from stamp_hours where branch_id = branches.id) latest,
      lateral (
        select date_trunc('hour', created_at), sum(count) from (
          select created_at, count from stamps where ${isStampedIn(branchId, pending)}
          union all select created_at, count from stamps where ${isUndoneIn(branchId, pending)}
        ) stamps
        group by 1
      ) hours
    on conflict do nothing
  `.execute(database);
}

/** `countStamps` for a long span: its added-up hours less what was undone in them, and the stamps on either side. */
export function countStampsByHours(branchId: Operand<string>, { from, until }: SpanOperand) {
  const hours: SpanOperand = { from: sql.ref('hours.starts'), until: sql.ref('hours.ends') };
  return sql<number>`(
    select hours.given - (select coalesce(sum(count), 0) from stamps where ${isUndoneIn(branchId, hours)})
      + ${countStamps(branchId, { from, until: hours.from })}
      + ${countStamps(branchId, { from: hours.until, until })}
    from (
      select coalesce(sum(given), 0) as given, coalesce(min(starts_at), ${from}) as starts,
        coalesce(max(starts_at) + interval '1 hour', ${from}) as ends
      from stamp_hours
      where branch_id = ${branchId} and starts_at >= ${from} and starts_at <= ${until}::timestamptz - interval '1 hour'
    ) hours
  )`;
}
