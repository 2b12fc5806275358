import type { Business } from '@mohur/contract';
import type { Context } from '../../context';
import { notFound } from '../../support/refusal';
import { optionalImageUrl } from '../images/references';

export async function readBusiness(context: Context, businessId: string): Promise<Business> {
  const business = await context.database
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow(notFound);
  return {
    ...business,
    logoUrl: optionalImageUrl(context, business.logoImageId),
    coverUrl: optionalImageUrl(context, business.coverImageId),
  };
}
