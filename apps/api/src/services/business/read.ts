import type { Business } from '@mohur/contract';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../database/tables';
import { notFound } from '../../support/refusal';
import { optionalImageUrl } from '../images/references';

export function presentBusiness(context: Context, business: Selectable<Tables['businesses']>): Business {
  return {
    ...business,
    logoUrl: optionalImageUrl(context, business.logoImageId),
    coverUrl: optionalImageUrl(context, business.coverImageId),
  };
}

export async function readBusiness(context: Context, businessId: string): Promise<Business> {
  const business = await context.database
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow(notFound);
  return presentBusiness(context, business);
}
