import type {
  Instant,
  LocalDate,
  LocalizedText,
  OptionChoice,
  OrderEvent,
  OrderSource,
  OrderStatus,
} from '@mohur/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface OrderTables {
  orders: {
    id: Generated<string>;
    businessId: string;
    branchId: string;
    customerId: string | null;
    localDate: LocalDate;
    number: number;
    source: OrderSource;
    tableLabel: string | null;
    note: string | null;
    total: number;
    /** Already taken off `total`. */
    discount: Generated<number>;
    percentOff: Generated<number>;
    campaignId: string | null;
    currency: string;
    status: Generated<OrderStatus>;
    cancelReason: string | null;
    expectedReadyAt: Instant | null;
    /** Counts edits, not moves. */
    version: Generated<number>;
    createdAt: Instant;
    updatedAt: Instant;
  };
  /** `branchId`, `orderedAt` and `sold` (the order is done) repeat the order, so sales add up from one index. */
  orderLines: {
    businessId: string;
    orderId: string;
    position: number;
    productId: string;
    name: LocalizedText;
    options: Generated<OptionChoice[]>;
    qty: number;
    unitPrice: number;
    note: string | null;
    branchId: string;
    orderedAt: Instant;
    sold: Generated<boolean>;
  };
  orderEvents: {
    businessId: string;
    orderId: string;
    position: GeneratedAlways<number>;
    kind: OrderEvent['kind'];
    staffId: string | null;
    createdAt: Instant;
  };
  orderingSettings: {
    businessId: string;
    branchId: string;
    enabled: boolean;
    preparationMinutes: number;
    pausedUntil: Instant | null;
  };
  unansweredOrderAlerts: { businessId: string; branchId: string; raisedAt: Instant };
}
