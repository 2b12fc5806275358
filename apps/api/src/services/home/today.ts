import type { Today } from '@mohur/contract';
import type { Context } from '../../context';
import { requireBranch, type Member } from '../../support/access';
import { localDateAt, localDaySpan } from '../../support/time';
import { countOrders } from '../orders/counts';
import { countReservations } from '../reservations/counts';
import { countRedemptions } from '../rewards/counts';
import { countStamps } from '../stamps/counts';

export async function readToday(context: Context, member: Member, branchId: string): Promise<Today> {
  const { timezone } = requireBranch(member, branchId);
  const date = localDateAt(context.clock(), timezone);
  const span = localDaySpan(date, timezone);

  const counts = await context.database
    .selectNoFrom([
      countStamps(branchId, span).as('stamps'),
      countRedemptions(branchId, span).as('redemptions'),
      countOrders(branchId, span).as('orders'),
      countReservations(branchId, span).as('reservations'),
    ])
    .executeTakeFirstOrThrow();
  return { date, ...counts };
}
