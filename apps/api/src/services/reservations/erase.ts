import type { Database } from '../../database/connection';

export const eraseFromReservations: (transaction: Database, customerId: string) => Promise<void> = async () =>
  undefined;
