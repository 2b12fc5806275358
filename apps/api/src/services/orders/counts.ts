import type { Instant, Queue } from '@mohur/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Span } from '../../support/time';

export const countOrders: (branchId: string, span: Span) => RawBuilder<number> = () => sql`0`;

export const orderQueue: (branchId: string, now: Instant) => RawBuilder<Queue> = () =>
  sql`json_build_object('count', 0, 'latestArrivalAt', null, 'revision', '')`;
