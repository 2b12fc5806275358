import { searchTextOf, type CorrectCustomerInput, type Customer } from '@mohur/contract';
import type { Context } from '../../context';
import { onViolation } from '../../database/failures';
import type { Member } from '../../support/access';
import { requirePhone } from '../../support/phones';
import { fieldRefusal, notFound } from '../../support/refusal';
import { customerColumns, requireCustomer } from './read';

export const refusePhoneClash = onViolation('customers_phone', () => fieldRefusal('phone', 'phone_taken'));

export async function correctCustomer(
  context: Context,
  member: Member,
  customerId: string,
  input: CorrectCustomerInput,
): Promise<Customer> {
  const customer = await requireCustomer(context.database, member, customerId);
  const displayName = input.displayName ?? customer.displayName;
  const phone = input.phone ? requirePhone(input.phone, member.business.country) : customer.phone;
  if (customer.externalId && phone !== customer.phone) throw fieldRefusal('phone', 'phone_verified');

  return context.database
    .updateTable('customers')
    .set({ displayName, phone, searchText: searchTextOf(displayName, phone) })
    .where('id', '=', customerId)
    .where('erasedAt', 'is', null)
    .returning(customerColumns)
    .executeTakeFirstOrThrow(notFound)
    .catch(refusePhoneClash);
}
