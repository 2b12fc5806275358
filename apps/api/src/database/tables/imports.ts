import type { Instant } from '@mohur/contract';

export interface ImportTables {
  /** Stamps brought from another system. They are kept out of `stamps`, whose every row is a visit. */
  openingStamps: { cardId: string; businessId: string; staffId: string; count: number; createdAt: Instant };
}
