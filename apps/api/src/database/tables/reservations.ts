import type { Instant, Reservation, ReservationStatus, ResourceType } from '@mohur/contract';
import type { Generated } from 'kysely';

export interface ReservationTables {
  resources: {
    id: Generated<string>;
    businessId: string;
    branchId: string;
    type: ResourceType;
    label: string;
    labelKey: string;
    sortKey: string;
    capacity: number;
  };
  reservations: {
    id: Generated<string>;
    businessId: string;
    branchId: string;
    customerId: string | null;
    source: Reservation['source'];
    guestName: string;
    guestPhone: string | null;
    searchText: string;
    resourceType: ResourceType;
    resourceLabel: string | null;
    labelKey: string | null;
    partySize: number;
    startAt: Instant;
    endAt: Instant;
    status: ReservationStatus;
    note: string | null;
    createdAt: Instant;
  };
  reservationBooks: { branchId: string; revision: number };
}
