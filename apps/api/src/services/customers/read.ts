import type { Customer, Page, SearchQuery } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { matchesTyped } from '../../database/expressions';
import type { OfBusiness } from '../../database/operands';
import type { Actor } from '../../support/access';
import { alphabetically, readPage } from '../../support/paging';
import { notFound, Refusal } from '../../support/refusal';
import { runsAtAny } from '../programs/read';

export const customerColumns = ['id', 'displayName', 'phone', 'language'] as const;

/** The same columns as one value, for a query about something that a customer has. */
export const customerJson = sql<Customer>`json_build_object(
  'id', customers.id, 'displayName', customers.display_name,
  'phone', customers.phone, 'language', customers.language
)`;

/** "Their customers": those with a card whose programme runs at one of the actor's branches. */
export function isOwnCustomer(actor: Actor) {
  if (actor.role === 'owner' || actor.role === 'platform') return sql<boolean>`true`;
  return sql<boolean>`exists (
    select from cards where cards.customer_id = customers.id and ${runsAtAny('cards.programId', actor.branchIds)}
  )`;
}

/** For a query that has no other need of the customer's row. */
export const isNotErased = ({ businessId }: OfBusiness, customerColumn: string) => sql<boolean>`
  ${sql.ref(customerColumn)} not in (select id from customers where business_id = ${businessId} and erased_at is not null)
`;

export function fromCustomers(database: Database, actor: Actor) {
  return database
    .selectFrom('customers')
    .where('customers.businessId', '=', actor.businessId)
    .where('customers.erasedAt', 'is', null);
}

export async function requireCustomer(database: Database, actor: Actor, customerId: string) {
  const { isOwn, ...customer } = await fromCustomers(database, actor)
    .select([...customerColumns, 'externalId', isOwnCustomer(actor).as('isOwn')])
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow(notFound);
  if (!isOwn) throw new Refusal('branch_forbidden');
  return customer;
}

export function listCustomers(context: Context, actor: Actor, query: SearchQuery): Promise<Page<Customer>> {
  const customers = fromCustomers(context.database, actor)
    .select(customerColumns)
    .where(isOwnCustomer(actor))
    .where(matchesTyped('searchText', query.search));
  return readPage(customers, query, alphabetically('customers.displayName'));
}
