import type { CampaignResults, DeliveryStatus } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import type { Actor } from '../../support/access';
import { addTime } from '../../support/time';
import { runReport } from '../analytics/run';
import { hasVisit } from '../cards/visits';
import { holdsCard } from '../groups/members';
import { fromDeliveries } from '../pushes/read';
import { requireCampaign, type CampaignRow } from './read';

const responseWindow = { days: 7 };

const countWith = <Status extends DeliveryStatus>(status: Status) =>
  sql<number>`count(*) filter (where status = ${status})`.as(status);

async function countVisitors(database: Database, actor: Actor, campaign: CampaignRow) {
  if (!campaign.pushSentAt) return 0;
  const branchIds = campaign.branchIds.filter((branchId) => actor.branchIds.includes(branchId));
  const after = campaign.pushSentAt;
  const before = addTime(after, responseWindow);
  const cameInTime = hasVisit(
    ({ branchId, at }) => sql`${branchId} = any(${branchIds}) and ${at} > ${after} and ${at} < ${before}`,
  );
  const hasVisited = holdsCard(
    sql`cards.business_id = ${actor.businessId} and last_visit_at > ${after} and ${cameInTime}`,
  );
  const hasOrdered = sql`customers.id in (
    select customer_id from orders
    where customer_id is not null and branch_id = any(${branchIds}) and status <> 'cancelled'
      and created_at > ${after} and created_at < ${before}
  )`;

  const visitors = fromDeliveries(database, actor, campaign)
    .select(countWith('sent'))
    .where(sql<boolean>`(${hasVisited} or ${hasOrdered})`);
  const [counted] = await runReport(database, visitors);
  return counted?.sent ?? 0;
}

/** A manager who shares the campaign with other branches gets the part that is theirs. */
export async function readResults(
  { database, clock }: Context,
  actor: Actor,
  campaignId: string,
): Promise<CampaignResults> {
  const campaign = await requireCampaign(database, actor, campaignId, clock());
  const [deliveries, visited, bonuses, discounts] = await Promise.all([
    fromDeliveries(database, actor, campaign)
      .select([countWith('queued'), countWith('sent'), countWith('failed')])
      .executeTakeFirstOrThrow(),
    countVisitors(database, actor, campaign),
    database
      .selectFrom('stamps')
      .select(sql<number>`coalesce(sum(bonus_count), 0)`.as('bonusStamps'))
      .where('campaignId', '=', campaignId)
      .where('branchId', '=', anyOf(actor.branchIds))
      .where('undoneAt', 'is', null)
      .executeTakeFirstOrThrow(),
    database
      .selectFrom('orders')
      .select(sql<number>`count(*)`.as('discountedOrders'))
      .select(sql<number>`coalesce(sum(discount), 0)`.as('discountGiven'))
      .where('campaignId', '=', campaignId)
      .where('branchId', '=', anyOf(actor.branchIds))
      .where('status', '<>', 'cancelled')
      .executeTakeFirstOrThrow(),
  ]);
  return { deliveries, visited, ...bonuses, ...discounts };
}
