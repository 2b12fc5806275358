import type { Instant, OrderEvent } from '@mohur/contract';
import type { Database } from '../../database/connection';
import type { Actor } from '../../support/access';

export async function recordOrderEvent(
  transaction: Database,
  { businessId, staffId }: Actor,
  event: { orderId: string; kind: OrderEvent['kind']; createdAt: Instant },
) {
  await transaction
    .insertInto('orderEvents')
    .values({ ...event, businessId, staffId })
    .execute();
}
