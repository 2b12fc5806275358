import type { Today } from '@mohur/contract';
import type { Context } from '../../context';
import { prepare, type Given } from '../../database/prepared';
import { requireBranch, type Member } from '../../support/access';
import { localDateAt, localDaySpan, type Span } from '../../support/time';
import { countOrders } from '../orders/counts';
import { countReservations } from '../reservations/counts';
import { countRedemptions } from '../rewards/counts';
import { countStamps } from '../stamps/counts';

const countDay = prepare((database, { branchId, ...span }: Given<Span & { branchId: string }>) =>
  database.selectNoFrom([
    countStamps(branchId, span).as('stamps'),
    countRedemptions(branchId, span).as('redemptions'),
    countOrders(branchId, span).as('orders'),
    countReservations(branchId, span).as('reservations'),
  ]),
);

export async function readToday(context: Context, member: Member, branchId: string): Promise<Today> {
  const { timezone } = requireBranch(member, branchId);
  const date = localDateAt(context.clock(), timezone);
  const counts = await countDay.one(context.database, { branchId, ...localDaySpan(date, timezone) });
  return { date, ...counts };
}
