import type { Business, CreateBusinessInput } from '@mohur/contract';
import { isSupportedCountry } from 'libphonenumber-js';
import type { Context } from '../../context';
import { requirePhone } from '../../support/phones';
import { invalidField } from '../../support/refusal';
import { queueInvitation } from '../staff/invitations';

export async function createBusiness(
  context: Pick<Context, 'database' | 'clock'>,
  { ownerEmail, ...profile }: CreateBusinessInput,
): Promise<Business> {
  if (!isSupportedCountry(profile.country)) throw invalidField('country');
  if (!Intl.supportedValuesOf('currency').includes(profile.currency)) throw invalidField('currency');
  const phone = requirePhone(profile.phone, profile.country);
  const createdAt = context.clock();

  return context.database.transaction().execute(async (transaction) => {
    const business = await transaction
      .insertInto('businesses')
      .values({ ...profile, phone, languages: [profile.defaultLanguage], createdAt })
      .returningAll()
      .executeTakeFirstOrThrow();
    const owner = await transaction
      .insertInto('staff')
      .values({ businessId: business.id, email: ownerEmail, role: 'owner', status: 'invited', createdAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await queueInvitation(transaction, owner.id);
    return { ...business, logoUrl: null, coverUrl: null };
  });
}
