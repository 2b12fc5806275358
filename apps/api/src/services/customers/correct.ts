import { searchTextOf, type CorrectCustomerInput, type Customer } from '@mohur/contract';
import type { Context } from '../../context';
import { onViolation } from '../../database/failures';
import { rowToLock } from '../../database/locks';
import type { Member } from '../../support/access';
import { requirePhone } from '../../support/phones';
import { fieldRefusal } from '../../support/refusal';
import { customerColumns, requireCustomer } from './read';

export const phoneTaken = () => fieldRefusal('phone', 'phone_taken');
export const refusePhoneClash = onViolation('customers_phone', phoneTaken);

export function correctCustomer(
  context: Context,
  member: Member,
  customerId: string,
  input: CorrectCustomerInput,
): Promise<Customer> {
  return context.database.transaction().execute(async (transaction) => {
    await rowToLock(transaction, member, 'customers', customerId).forNoKeyUpdate().execute();
    const customer = await requireCustomer(transaction, member, customerId);
    const displayName = input.displayName ?? customer.displayName;
    const phone = input.phone ? requirePhone(input.phone, member.business.country) : customer.phone;
    if (customer.externalId && phone !== customer.phone) throw fieldRefusal('phone', 'phone_verified');

    return transaction
      .updateTable('customers')
      .set({ displayName, phone, searchText: searchTextOf(displayName, phone) })
      .where('id', '=', customerId)
      .returning(customerColumns)
      .executeTakeFirstOrThrow()
      .catch(refusePhoneClash);
  });
}
