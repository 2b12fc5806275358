import type { Group, GroupMembers, GroupRule, ListedGroup, Page, PageQuery } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireBranch, type Actor } from '../../support/access';
import { alphabetically, readPage } from '../../support/paging';
import { notFound } from '../../support/refusal';
import { runReport } from '../analytics/run';
import { customerColumns, fromCustomers, isOwnCustomer } from '../customers/read';
import { isPickedFor, matchesRule, type CustomerCondition } from './rule';

const sampleSize = 5;

const ownPicks = (actor: Actor) => sql<string[] | null>`case when rule is null then array(
  select customers.id from group_picks join customers on customers.id = group_picks.customer_id
  where group_id = customer_groups.id and erased_at is null and ${isOwnCustomer(actor)}
  order by display_name, customers.id
) end`;

const branchIds = sql<string[]>`array(
  select branch_id from campaigns join campaign_branches on campaign_id = campaigns.id
  where group_id = customer_groups.id
  union select (rule->>'branchId')::uuid where rule->>'branchId' is not null
)`;

const campaignCount = sql<number>`(select count(*) from campaigns where group_id = customer_groups.id)`;

export function selectGroups(database: Database, actor: Actor) {
  return database
    .selectFrom('customerGroups')
    .selectAll()
    .select([ownPicks(actor).as('customerIds'), branchIds.as('branchIds'), campaignCount.as('campaignCount')])
    .where('businessId', '=', actor.businessId);
}

export function requireGroup(database: Database, actor: Actor, groupId: string): Promise<ListedGroup> {
  return selectGroups(database, actor).where('id', '=', groupId).executeTakeFirstOrThrow(notFound);
}

export function listGroups(context: Context, actor: Actor, query: PageQuery): Promise<Page<ListedGroup>> {
  return readPage(selectGroups(context.database, actor), query, alphabetically('customerGroups.name'));
}

async function readMembers(context: Context, actor: Actor, isMember: CustomerCondition, most: number | null) {
  const members = fromCustomers(context.database, actor).where(isOwnCustomer(actor)).where(isMember);
  const [[total], customers] = await Promise.all([
    runReport(context.database, members.select(sql<number>`count(*)`.as('count'))),
    runReport(
      context.database,
      members.select(customerColumns).orderBy('displayName').orderBy('id').limit(most),
    ),
  ]);
  return { count: total?.count ?? 0, customers };
}

export function previewRule(context: Context, actor: Actor, rule: GroupRule): Promise<GroupMembers> {
  if (rule.branchId) requireBranch(actor, rule.branchId);
  return readMembers(context, actor, matchesRule(rule, context.clock()), sampleSize);
}

export async function readGroup(context: Context, actor: Actor, groupId: string): Promise<Group> {
  const group = await requireGroup(context.database, actor, groupId);
  const members = group.rule
    ? await readMembers(context, actor, matchesRule(group.rule, context.clock()), sampleSize)
    : await readMembers(context, actor, isPickedFor(groupId), null);
  return { ...group, members };
}
