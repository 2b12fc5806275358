import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import type { Member } from '../../support/access';
import { notFound, Refusal } from '../../support/refusal';
import { fromCustomers, isOwnCustomer } from '../customers/read';
import { isPickedFor } from './members';

/** Leaves in place any customer whom the member can't see. */
export async function replacePicks(
  transaction: Database,
  member: Member,
  groupId: string,
  customerIds: string[],
) {
  const customers = await fromCustomers(transaction, member)
    .select(isOwnCustomer(member).as('isOwn'))
    .where('id', '=', anyOf(customerIds))
    .execute();
  if (customers.length < customerIds.length) throw notFound();
  if (customers.some(({ isOwn }) => !isOwn)) throw new Refusal('branch_forbidden');

  await transaction
    .deleteFrom('groupPicks')
    .where('groupId', '=', groupId)
    .where('customerId', 'in', fromCustomers(transaction, member).select('id').where(isOwnCustomer(member)))
    .execute();
  if (customerIds.length === 0) return;
  await transaction
    .insertInto('groupPicks')
    .values(customerIds.map((customerId) => ({ businessId: member.businessId, groupId, customerId })))
    .execute();
}

/** For a change that drops every pick, which a manager mustn't do to another branch's customers unseen. */
export async function requireEveryPick(transaction: Database, member: Member, groupId: string) {
  const unseen = await fromCustomers(transaction, member)
    .select('id')
    .where(isPickedFor(groupId))
    .where(sql<boolean>`not ${isOwnCustomer(member)}`)
    .limit(1)
    .executeTakeFirst();
  if (unseen) throw new Refusal('branch_forbidden');
}
