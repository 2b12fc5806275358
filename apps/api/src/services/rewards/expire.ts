import type { Instant } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Operand } from '../../database/operands';

/** Past its time, but not marked yet. Readers treat such a reward as expired. */
export const isOverdue = (now: Operand<Instant>) =>
  sql<boolean>`(rewards.status = 'available' and rewards.expires_at <= ${now})`;

export async function expireRewards(context: Context): Promise<void> {
  await context.database
    .updateTable('rewards')
    .set({ status: 'expired' })
    .where(isOverdue(context.clock()))
    .execute();
}
