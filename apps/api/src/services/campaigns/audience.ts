import type { Instant, ListedGroup, Reach, ReachQuery } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireEveryBranch, type Actor } from '../../support/access';
import { fromCustomers } from '../customers/read';
import { requireGroup } from '../groups/read';
import {
  holdsCard,
  isCustomerOf,
  isPickedFor,
  matchedRuleAt,
  matchesRule,
  type CustomerCondition,
} from '../groups/rule';
import { campaignBeginning, isActiveAt, type CampaignRow } from './read';

type AudienceGroup = Pick<ListedGroup, 'id' | 'rule'>;

export type CampaignAudience = Pick<
  CampaignRow,
  'id' | 'status' | 'beginsAt' | 'startersListed' | 'branchIds' | 'group'
>;

export const acceptsPushes = sql<boolean>`(customers.push_token is not null and not customers.push_opt_out)`;

const isInGroup = (group: AudienceGroup, now: Instant) =>
  group.rule ? matchesRule(group.rule, now) : isPickedFor(group.id);

const wasInGroup = (group: AudienceGroup, moment: Instant) =>
  group.rule ? matchedRuleAt(group.rule, moment) : isPickedFor(group.id);

const isListedStarter = (campaignId: string) => sql<boolean>`exists (
  select from campaign_starters where campaign_id = ${campaignId} and customer_id = customers.id
)`;

/** Someone picked by name who has no card yet belongs to no branch, so no branch rules them out. */
function isWithinBranches(branchIds: string[], group: AudienceGroup) {
  return group.rule ? isCustomerOf(branchIds) : sql`(${isCustomerOf(branchIds)} or not ${holdsCard()})`;
}

function isTargeted(branchIds: string[], group: AudienceGroup | null, now: Instant): CustomerCondition {
  if (!group) return isCustomerOf(branchIds);
  return sql`(${isWithinBranches(branchIds, group)} and ${isInGroup(group, now)})`;
}

/** While a campaign runs, its group's present members are joined by those it had at the start. */
export function isInAudience(campaign: CampaignAudience, now: Instant): CustomerCondition {
  const { branchIds, group } = campaign;
  if (!group || campaign.status !== 'active') return isTargeted(branchIds, group, now);
  const isStarter = campaign.startersListed
    ? isListedStarter(campaign.id)
    : wasInGroup(group, campaign.beginsAt);
  return sql`(${isWithinBranches(branchIds, group)} and (${isInGroup(group, now)} or ${isStarter}))`;
}

/** Call before a group changes: afterwards it can't tell who was in it when its campaigns started. */
export async function listStarters(transaction: Database, actor: Actor, group: AudienceGroup, now: Instant) {
  const campaigns = await transaction
    .updateTable('campaigns')
    .set({ startersListed: true })
    .where('groupId', '=', group.id)
    .where('startersListed', '=', false)
    .where(isActiveAt(now))
    .returning(['id', campaignBeginning.as('beginsAt')])
    .execute();

  for (const campaign of campaigns) {
    const starters = fromCustomers(transaction, actor)
      .select(['businessId', sql.val(campaign.id).as('campaignId'), 'id'])
      .where(wasInGroup(group, campaign.beginsAt));
    await transaction
      .insertInto('campaignStarters')
      .columns(['businessId', 'campaignId', 'customerId'])
      .expression(starters)
      .execute();
  }
}

/** Whom a campaign would be for if it started now. */
export async function measureReach(context: Context, actor: Actor, query: ReachQuery): Promise<Reach> {
  requireEveryBranch(actor, query.branchIds);
  const group = query.groupId ? await requireGroup(context.database, actor, query.groupId) : null;
  return fromCustomers(context.database, actor)
    .select([
      sql<number>`count(*)`.as('customers'),
      sql<number>`count(*) filter (where ${acceptsPushes})`.as('recipients'),
    ])
    .where(isTargeted(query.branchIds, group, context.clock()))
    .executeTakeFirstOrThrow();
}
