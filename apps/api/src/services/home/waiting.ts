import type { Instant, Waiting } from '@mohur/contract';
import type { Context } from '../../context';
import { prepare, type Given } from '../../database/prepared';
import { requireBranch, type Member } from '../../support/access';
import { orderQueue } from '../orders/counts';
import { reservationQueue } from '../reservations/counts';

const readQueues = prepare((database, { branchId, now }: Given<{ branchId: string; now: Instant }>) =>
  database.selectNoFrom([
    orderQueue(branchId, now).as('orders'),
    reservationQueue(branchId, now).as('reservations'),
  ]),
);

export function readWaiting(context: Context, member: Member, branchId: string): Promise<Waiting> {
  requireBranch(member, branchId);
  return readQueues.one(context.database, { branchId, now: context.clock() });
}
