import type { Waiting } from '@mohur/contract';
import type { Context } from '../../context';
import { requireBranch, type Member } from '../../support/access';
import { orderQueue } from '../orders/counts';
import { reservationQueue } from '../reservations/counts';

export function readWaiting(context: Context, member: Member, branchId: string): Promise<Waiting> {
  requireBranch(member, branchId);
  const now = context.clock();
  return context.database
    .selectNoFrom([
      orderQueue(branchId, now).as('orders'),
      reservationQueue(branchId, now).as('reservations'),
    ])
    .executeTakeFirstOrThrow();
}
