import { coversBranches, id, type Delivery, type Page, type PageQuery } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import type { Actor } from '../../support/access';
import { readPage } from '../../support/paging';
import { requireCampaign, type CampaignRow } from '../campaigns/read';
import { isOwnCustomer } from '../customers/read';

/** For a query that joins `pushes`. */
export const deliveryMessage = [
  'pushDeliveries.id',
  'pushDeliveries.campaignId',
  'pushDeliveries.customerId',
  'pushDeliveries.language',
  sql<string>`pushes.title ->> push_deliveries.language`.as('title'),
  sql<string>`pushes.body ->> push_deliveries.language`.as('body'),
] as const;

/** Of a campaign that is shared with other branches, a manager sees the deliveries to their own customers. */
export function fromDeliveries(database: Database, actor: Actor, campaign: CampaignRow) {
  const deliveries = database
    .selectFrom('pushDeliveries')
    .innerJoin('customers', 'customers.id', 'pushDeliveries.customerId')
    .where('customers.businessId', '=', actor.businessId)
    .where('pushDeliveries.campaignId', '=', campaign.id);
  return coversBranches(actor, campaign.branchIds) ? deliveries : deliveries.where(isOwnCustomer(actor));
}

export async function listDeliveries(
  { database, clock }: Context,
  actor: Actor,
  campaignId: string,
  query: PageQuery,
): Promise<Page<Delivery>> {
  const campaign = await requireCampaign(database, actor, campaignId, clock());
  const deliveries = fromDeliveries(database, actor, campaign)
    .innerJoin('pushes', 'pushes.campaignId', 'pushDeliveries.campaignId')
    .select([...deliveryMessage, 'status', 'settledAt']);
  const customer = { column: 'pushDeliveries.customerId', holds: id };
  return readPage(deliveries, query, { direction: 'asc', by: customer, tieBreaker: customer });
}
