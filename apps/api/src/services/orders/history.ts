import type { Instant, OrderEvent } from '@mohur/contract';
import type { Database } from '../../database/connection';
import { prepare, type Given } from '../../database/prepared';
import type { Actor } from '../../support/access';

interface NewEvent {
  orderId: string;
  kind: OrderEvent['kind'];
  createdAt: Instant;
}

const insertEvent = prepare((database, event: Given<NewEvent & Pick<Actor, 'businessId' | 'staffId'>>) =>
  database.insertInto('orderEvents').values(event),
);

export async function recordOrderEvent(
  transaction: Database,
  { businessId, staffId }: Actor,
  event: NewEvent,
) {
  await insertEvent.all(transaction, { businessId, staffId, ...event });
}
