import type { Campaign, CampaignsQuery, CampaignStatus, Instant, ListedGroup, Page } from '@mohur/contract';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { isoInstant } from '../../database/expressions';
import { rowToLock } from '../../database/locks';
import type { Operand } from '../../database/operands';
import { requireAnyBranch, requireEveryBranch, type Actor } from '../../support/access';
import { mapPage, newestFirst, readPage } from '../../support/paging';
import { notFound } from '../../support/refusal';
import { optionalImageUrl } from '../images/references';

const statusAt = (now: Operand<Instant>) => sql<CampaignStatus>`case
  when campaigns.ended_at is not null then 'ended'
  when campaigns.published_at is null then 'draft'
  when campaigns.end_at <= ${now} then 'ended'
  when campaigns.start_at > ${now} then 'scheduled'
  else 'active'
end`;

// The first test is there for the index, which then skips every past campaign.
export const isActiveAt = (now: Operand<Instant>) =>
  sql<boolean>`(campaigns.end_at > ${now} and ${statusAt(now)} = 'active')`;

export const isAtAnyOf = (branchIds: Operand<string[]>) => sql<boolean>`exists (
  select from campaign_branches where campaign_id = campaigns.id and branch_id = any(${branchIds})
)`;

export const campaignBranchIds = sql<string[]>`array(
  select branch_id from campaign_branches where campaign_id = campaigns.id order by branch_id
)`;

export const campaignGroup = sql<Pick<ListedGroup, 'id' | 'name' | 'rule'> | null>`(
  select json_build_object('id', id, 'name', name, 'rule', rule)
  from customer_groups where id = campaigns.group_id
)`;

/** A campaign published after its start begins when it is published. */
export const campaignBeginning = isoInstant(sql`greatest(campaigns.start_at, campaigns.published_at)`);

function selectCampaigns(database: Database, actor: Actor, now: Instant) {
  return database
    .selectFrom('campaigns')
    .selectAll()
    .select([statusAt(now).as('status'), campaignBeginning.as('beginsAt')])
    .select([campaignBranchIds.as('branchIds'), campaignGroup.as('group')])
    .where('businessId', '=', actor.businessId);
}

export type CampaignRow = InferResult<ReturnType<typeof selectCampaigns>>[number];

export function presentCampaign(context: Context, campaign: CampaignRow): Campaign {
  return {
    ...campaign,
    coverUrl: optionalImageUrl(context, campaign.coverImageId),
    audienceType: campaign.group ? 'group' : 'all',
    groupName: campaign.group?.name ?? null,
  };
}

export async function requireCampaign(database: Database, actor: Actor, campaignId: string, now: Instant) {
  const campaign = await selectCampaigns(database, actor, now)
    .where('id', '=', campaignId)
    .executeTakeFirstOrThrow(notFound);
  requireAnyBranch(actor, campaign.branchIds);
  return campaign;
}

/** Every change starts here. Stamps and orders that name the campaign don't wait for this lock. */
export async function lockOwnCampaign(transaction: Database, actor: Actor, campaignId: string, now: Instant) {
  await rowToLock(transaction, actor, 'campaigns', campaignId).forNoKeyUpdate().execute();
  const campaign = await requireCampaign(transaction, actor, campaignId, now);
  requireEveryBranch(actor, campaign.branchIds);
  return campaign;
}

export async function readCampaign(context: Context, actor: Actor, campaignId: string): Promise<Campaign> {
  return presentCampaign(
    context,
    await requireCampaign(context.database, actor, campaignId, context.clock()),
  );
}

export async function listCampaigns(
  context: Context,
  actor: Actor,
  query: CampaignsQuery,
): Promise<Page<Campaign>> {
  const now = context.clock();
  let campaigns = selectCampaigns(context.database, actor, now).where(isAtAnyOf(actor.branchIds));
  if (query.status) campaigns = campaigns.where(statusAt(now), '=', query.status);
  const page = await readPage(campaigns, query, newestFirst('campaigns.createdAt'));
  return mapPage(page, (campaign) => presentCampaign(context, campaign));
}

/** What anyone may be shown. A campaign for a group would promise the rest something they won't get. */
export async function listPublicCampaigns(context: Context, actor: Actor, branchId: string) {
  const now = context.clock();
  const campaigns = await selectCampaigns(context.database, actor, now)
    .where(isActiveAt(now))
    .where(isAtAnyOf([branchId]))
    .where('groupId', 'is', null)
    .orderBy('endAt')
    .orderBy('id')
    .limit(100)
    .execute();
  return campaigns.map((campaign) => presentCampaign(context, campaign));
}
