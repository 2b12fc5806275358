import type { Database } from '../../database/connection';

export const eraseFromOrders: (transaction: Database, customerId: string) => Promise<void> = async () =>
  undefined;
