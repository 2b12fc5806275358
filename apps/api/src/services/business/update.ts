import type { Business, UpdateBusinessInput } from '@mohur/contract';
import type { Context } from '../../context';
import type { Member } from '../../support/access';
import { requirePhone } from '../../support/phones';
import { fieldRefusal } from '../../support/refusal';
import { changesBetween, recordChanges, unquotedChangesBetween } from '../activity/record';
import { imageIdOf } from '../images/references';
import { presentBusiness } from './read';

/** The default language comes first, which is where multilingual fields show it. */
function languagesAfter(before: Business, input: UpdateBusinessInput) {
  const { defaultLanguage = before.defaultLanguage, languages } = input;
  if (languages && !languages.includes(defaultLanguage))
    throw fieldRefusal('languages', 'default_language_missing');
  return [...new Set([defaultLanguage, ...(languages ?? before.languages)])];
}

const changesToLog = (before: Business, after: Business) => [
  ...changesBetween(before, after, ['name', 'phone', 'email', 'website', 'defaultLanguage']),
  ...unquotedChangesBetween(before, after, ['logoUrl', 'coverUrl', 'categories', 'languages']),
];

export function updateBusiness(
  context: Context,
  member: Member,
  { logoUrl, coverUrl, phone, website, ...fields }: UpdateBusinessInput,
): Promise<Business> {
  return context.database.transaction().execute(async (transaction) => {
    const stored = await transaction
      .selectFrom('businesses')
      .selectAll()
      .where('id', '=', member.businessId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const before = presentBusiness(context, stored);

    const saved = await transaction
      .updateTable('businesses')
      .set({
        ...fields,
        languages: languagesAfter(before, fields),
        phone: phone && requirePhone(phone, before.country),
        website: website === '' ? null : website,
        logoImageId: await imageIdOf(transaction, member, 'logoUrl', logoUrl),
        coverImageId: await imageIdOf(transaction, member, 'coverUrl', coverUrl),
        profileSaved: true,
      })
      .where('id', '=', member.businessId)
      .returningAll()
      .executeTakeFirstOrThrow();
    const after = presentBusiness(context, saved);

    await recordChanges(transaction, member, {
      action: 'business_changed',
      subject: after.name,
      changes: changesToLog(before, after),
      at: context.clock(),
    });
    return after;
  });
}
