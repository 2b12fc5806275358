import type { Group, GroupMembers, GroupRule, ListedGroup, Page, PageQuery } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireBranch, type Actor } from '../../support/access';
import { alphabetically, readPage } from '../../support/paging';
import { notFound } from '../../support/refusal';
import { runReport } from '../analytics/run';
import { customerColumns, fromCustomers, isOwnCustomer } from '../customers/read';
import { hasWallet, isPickedFor, type CustomerCondition } from './members';
import { matchesRule } from './rule';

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
  const members = fromCustomers(context.database, actor)
    .select([...customerColumns, sql<number>`count(*) over ()`.as('total')])
    .where(isOwnCustomer(actor))
    .where(isMember);
  const customers = await runReport(
    context.database,
    members.orderBy('displayName').orderBy('id').limit(most),
  );
  return { count: customers[0]?.total ?? 0, customers };
}

function readMatches(context: Context, actor: Actor, rule: GroupRule) {
  return readMembers(context, actor, hasWallet(actor, matchesRule(rule, context.clock())), sampleSize);
}

export function previewRule(context: Context, actor: Actor, rule: GroupRule): Promise<GroupMembers> {
  if (rule.branchId) requireBranch(actor, rule.branchId);
  return readMatches(context, actor, rule);
}

export async function readGroup(context: Context, actor: Actor, groupId: string): Promise<Group> {
  const group = await requireGroup(context.database, actor, groupId);
  const members = group.rule
    ? await readMatches(context, actor, group.rule)
    : await readMembers(context, actor, isPickedFor(groupId), null);
  return { ...group, members };
}
