import type { GroupRule, Instant, ListedGroup, Reach, ReachQuery } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import type { Operand, Operands } from '../../database/operands';
import { requireEveryBranch, type Actor } from '../../support/access';
import { runReport } from '../analytics/run';
import { fromCustomers } from '../customers/read';
import { hasWallet, holdsCard, isCustomerOf, isPickedFor, type CustomerCondition } from '../groups/members';
import { requireGroup } from '../groups/read';
import { hasCardGoodAt, matchedRuleAt, matchesRule, type WalletCondition } from '../groups/rule';
import { campaignBeginning, isActiveAt, type CampaignRow } from './read';

type AudienceGroup = Pick<ListedGroup, 'id' | 'rule'>;

/** What a running campaign's audience depends on, besides its group. */
export type Run = Pick<CampaignRow, 'id' | 'beginsAt' | 'startersListed' | 'branchIds'>;

export const acceptsPushes = sql<boolean>`(customers.push_token is not null and not customers.push_opt_out)`;

const isListedStarter = (campaignId: Operand<string>, customerColumn: string) => sql<boolean>`exists (
  select from campaign_starters where campaign_id = ${campaignId} and customer_id = ${sql.ref(customerColumn)}
)`;

/** Someone picked by name who has no card yet belongs to no branch, so no branch rules them out. */
const mayBePickedAt = (branchIds: Operand<string[]>) =>
  sql`(${isCustomerOf(branchIds)} or not ${holdsCard()})`;

/** Whom a campaign for a rule would be for, if it started now at these branches. */
export const isTargetOfRule = (branchIds: string[], rule: GroupRule, now: Instant): WalletCondition =>
  sql`${hasCardGoodAt(branchIds)} and ${matchesRule(rule, now)}`;

function isTargeted(
  actor: Actor,
  branchIds: string[],
  group: AudienceGroup | null,
  now: Instant,
): CustomerCondition {
  if (!group) return isCustomerOf(branchIds);
  if (group.rule) return hasWallet(actor, isTargetOfRule(branchIds, group.rule, now));
  return sql`(${mayBePickedAt(branchIds)} and ${isPickedFor(group.id)})`;
}

export const isPickedDuring = (run: Operands<Run>, groupId: Operand<string>): CustomerCondition =>
  sql`(${mayBePickedAt(run.branchIds)} and (${isPickedFor(groupId)} or ${isListedStarter(run.id, 'customers.id')}))`;

export function matchesDuring(
  run: Operands<Run>,
  rule: Operands<GroupRule>,
  now: Operand<Instant>,
): WalletCondition {
  const isStarter = sql`case when ${run.startersListed}
    then ${isListedStarter(run.id, 'cards.customerId')} else ${matchedRuleAt(rule, run.beginsAt)}
  end`;
  return sql`${hasCardGoodAt(run.branchIds)} and (${matchesRule(rule, now)} or ${isStarter})`;
}

/** While a campaign runs, its group's present members are joined by those it had at the start. */
export function isInAudience(actor: Actor, campaign: CampaignRow, now: Instant): CustomerCondition {
  const { branchIds, group, status } = campaign;
  if (!group || status !== 'active') return isTargeted(actor, branchIds, group, now);
  return group.rule
    ? hasWallet(actor, matchesDuring(campaign, group.rule, now))
    : isPickedDuring(campaign, group.id);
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
    const wasInGroup = group.rule
      ? hasWallet(actor, matchedRuleAt(group.rule, campaign.beginsAt))
      : isPickedFor(group.id);
    const starters = fromCustomers(transaction, actor)
      .select(['businessId', sql.val(campaign.id).as('campaignId'), 'id'])
      .where(wasInGroup);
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
  const counts = fromCustomers(context.database, actor)
    .select([
      sql<number>`count(*)`.as('customers'),
      sql<number>`count(*) filter (where ${acceptsPushes})`.as('recipients'),
    ])
    .where(isTargeted(actor, query.branchIds, group, context.clock()));
  const [reach = { customers: 0, recipients: 0 }] = await runReport(context.database, counts);
  return reach;
}
