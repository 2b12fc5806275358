import { searchTextOf, type PlatformCustomerInput } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { takeTurn } from '../../database/locks';
import type { Actor } from '../../support/access';
import { requirePhone } from '../../support/phones';
import { phoneTaken, refusePhoneClash } from './correct';
import { customerColumns, fromCustomers } from './read';

const mirroredColumns = [...customerColumns, 'externalId', 'pushOptOut'] as const;

/** The platform's own record of this person, or else the one enrolled at the counter with their number. */
async function findRecord(transaction: Database, actor: Actor, externalId: string, phone?: string | null) {
  const customers = fromCustomers(transaction, actor).select(['id', 'phone']).forNoKeyUpdate();
  const known = await customers.where('externalId', '=', externalId).executeTakeFirst();
  if (known || !phone) return known;
  return customers.where('phone', '=', phone).where('externalId', 'is', null).executeTakeFirst();
}

/** An optional field that is left out keeps its value, and null clears it. */
export function mirrorCustomer(context: Context, actor: Actor, input: PlatformCustomerInput) {
  const givenPhone = input.phone && requirePhone(input.phone, actor.business.country);

  return context.database
    .transaction()
    .execute(async (transaction) => {
      await takeTurn(transaction, 'customer', actor.businessId, input.externalId);
      const record = await findRecord(transaction, actor, input.externalId, givenPhone);
      const phone = givenPhone === undefined ? record?.phone : givenPhone;
      const fields = { ...input, phone, searchText: searchTextOf(input.displayName, phone) };

      const write = record
        ? transaction
            .updateTable('customers')
            .set(fields)
            .where('id', '=', record.id)
            .returning(mirroredColumns)
        : transaction
            .insertInto('customers')
            .values({ ...fields, businessId: actor.businessId, createdAt: context.clock() })
            // The counter may have enrolled the number since it was looked up.
            .onConflict((conflict) =>
              conflict
                .constraint('customers_phone')
                .doUpdateSet(fields)
                .where('customers.externalId', 'is', null),
            )
            .returning(mirroredColumns);
      return write.executeTakeFirstOrThrow(phoneTaken);
    })
    .catch(refusePhoneClash);
}
