import type { Database } from '../../database/connection';
import { rowToLock } from '../../database/locks';
import type { Actor } from '../../support/access';
import { requireCustomer } from './read';

/**
 * Makes the customer's erasure wait until it can see the order or reservation that names them.
 * Like erasure, call it before opening a branch's book.
 */
export async function holdCustomer(transaction: Database, actor: Actor, customerId: string) {
  await rowToLock(transaction, actor, 'customers', customerId).forShare().execute();
}

export async function requireHeldCustomer(transaction: Database, actor: Actor, customerId: string) {
  await holdCustomer(transaction, actor, customerId);
  return requireCustomer(transaction, actor, customerId);
}
