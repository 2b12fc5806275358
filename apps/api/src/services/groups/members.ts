import { sql, type Expression, type RawBuilder } from 'kysely';
import type { OfBusiness, Operand } from '../../database/operands';
import { isNotErased } from '../customers/read';
import { runsAtAny } from '../programs/read';
import type { WalletCondition } from './rule';

/** A test of the `customers` row of the query that it is put in. */
export type CustomerCondition = RawBuilder<boolean>;

/** A query's clauses from `from` on: a row for each customer whose cards pass, and who isn't erased. */
export const fromWallets = ({ businessId }: OfBusiness, condition: WalletCondition) => sql`
  from cards where business_id = ${businessId} and ${isNotErased({ businessId }, 'cards.customerId')}
  group by customer_id having ${condition}
`;

export const hasWallet = (business: OfBusiness, condition: WalletCondition): CustomerCondition =>
  sql`customers.id in (select customer_id ${fromWallets(business, condition)})`;

export const holdsCard = (condition: Expression<unknown> = sql`true`): CustomerCondition =>
  sql`exists (select from cards where cards.customer_id = customers.id and ${condition})`;

export const isCustomerOf = (branchIds: Operand<string[]>) =>
  holdsCard(runsAtAny('cards.programId', branchIds));

export const isPickedFor = (groupId: Operand<string>): CustomerCondition =>
  sql`exists (select from group_picks where group_id = ${groupId} and customer_id = customers.id)`;
