import type { Business } from '@mohur/contract';
import type { Context } from '../../context';
import { notFound } from '../../support/refusal';

export function readBusiness(context: Pick<Context, 'database'>, businessId: string): Promise<Business> {
  return context.database
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow(notFound);
}
