import type { Instant, Program, TargetImpact } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import type { Actor } from '../../support/access';
import { earningBranch, rewardExpiry } from '../rewards/issue';
import { readProgram } from './read';

export async function measureTargetImpact(
  context: Context,
  actor: Actor,
  programId: string,
  stampsRequired: number,
): Promise<TargetImpact> {
  const program = await readProgram(context.database, actor, programId);
  return context.database
    .selectFrom('cards')
    .select([
      sql<number>`count(*)`.as('openCards'),
      sql<number>`coalesce(sum(stamps / ${stampsRequired}), 0)`.as('rewardsDue'),
    ])
    .where('businessId', '=', program.businessId)
    .where('programId', '=', program.id)
    .where('stamps', '>', 0)
    .executeTakeFirstOrThrow();
}

/** After a target is lowered: issues the rewards now due and keeps each card's spare stamps. */
export async function settleCards(transaction: Database, program: Program, now: Instant) {
  const target = sql`${program.stampsRequired}::integer`;
  await sql`
    with due as (
      select id, customer_id, stamps from cards
      where business_id = ${program.businessId} and program_id = ${program.id} and stamps >= ${target}
      for no key update
    ), settled as (
      update cards
      set stamps = due.stamps % ${target},
          status = case when due.stamps % ${target} = 0 then 'completed' else 'active' end
      from due where cards.id = due.id
    )
    insert into rewards
      (business_id, program_id, card_id, customer_id, reward_text, stamps_spent, issued_at, expires_at, earned_branch_id)
    select ${program.businessId}, ${program.id}, due.id, due.customer_id, ${program.rewardText}, ${target},
      ${now}, ${rewardExpiry(program, now)}, ${earningBranch(sql.ref('due.id'))}
    from due, generate_series(1, due.stamps / ${target})
  `.execute(transaction);
}
