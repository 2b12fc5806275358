import type { Business } from '@mohur/contract';
import type { Context } from '../../context';
import { readBusiness } from './read';

export async function setBusinessActive(
  context: Context,
  businessId: string,
  active: boolean,
): Promise<Business> {
  await context.database.updateTable('businesses').set({ active }).where('id', '=', businessId).execute();
  return readBusiness(context, businessId);
}
