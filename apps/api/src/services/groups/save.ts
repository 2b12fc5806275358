import type {
  CreateGroupInput,
  GroupRule,
  Instant,
  ListedGroup,
  RuleGroupInput,
  UpdateGroupInput,
} from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { toJson } from '../../database/expressions';
import { rowToLock, takeTurn } from '../../database/locks';
import { requireBranch, requireEveryBranch, type Member } from '../../support/access';
import { requireRoomFor } from '../../support/limits';
import { fieldRefusal, Refusal } from '../../support/refusal';
import { listStarters } from '../campaigns/audience';
import { replacePicks, requireEveryPick } from './picks';
import { requireGroup, selectGroups } from './read';

/** The rule that the input asks for: null for a picked group, and undefined when it doesn't say. */
function chooseRule(member: Member, { rule, customerIds }: UpdateGroupInput): GroupRule | null | undefined {
  const hasConditions = Object.keys(rule ?? {}).length > 0;
  if (!hasConditions) return customerIds ? null : rule;
  if (customerIds?.length) throw fieldRefusal('customerIds', 'group_rule_and_picks');
  if (rule?.branchId) requireBranch(member, rule.branchId);
  return rule;
}

async function insertGroup(transaction: Database, member: Member, input: CreateGroupInput, now: Instant) {
  const rule = chooseRule(member, input);
  await requireRoomFor(transaction, member, 'groups');
  const { id } = await transaction
    .insertInto('customerGroups')
    .values({ businessId: member.businessId, name: input.name, rule, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (input.customerIds) await replacePicks(transaction, member, id, input.customerIds);
  return requireGroup(transaction, member, id);
}

/** Also waits for any campaign that is taking the group up, so that its branches are counted. */
async function lockOwnGroup(transaction: Database, member: Member, groupId: string) {
  await rowToLock(transaction, member, 'customerGroups', groupId).forUpdate().execute();
  const group = await requireGroup(transaction, member, groupId);
  requireEveryBranch(member, group.branchIds);
  return group;
}

export function createGroup(context: Context, member: Member, input: CreateGroupInput): Promise<ListedGroup> {
  return context.database
    .transaction()
    .execute((transaction) => insertGroup(transaction, member, input, context.clock()));
}

/** For templates, which would otherwise add the same group each time they are used. */
export function findOrCreateGroup(
  context: Context,
  member: Member,
  input: RuleGroupInput,
): Promise<ListedGroup> {
  if (input.rule.branchId) requireBranch(member, input.rule.branchId);
  return context.database.transaction().execute(async (transaction) => {
    await takeTurn(transaction, 'group for a rule', member.businessId);
    const found = await selectGroups(transaction, member)
      .where('rule', '=', toJson(input.rule))
      .orderBy('createdAt')
      .executeTakeFirst();
    return found ?? insertGroup(transaction, member, input, context.clock());
  });
}

export function updateGroup(
  context: Context,
  member: Member,
  groupId: string,
  input: UpdateGroupInput,
): Promise<ListedGroup> {
  return context.database.transaction().execute(async (transaction) => {
    const before = await lockOwnGroup(transaction, member, groupId);
    const rule = chooseRule(member, input);
    if (rule) await requireEveryPick(transaction, member, groupId);
    if (rule !== undefined) await listStarters(transaction, member, before, context.clock());

    await transaction
      .updateTable('customerGroups')
      .set({ name: input.name ?? before.name, rule })
      .where('id', '=', groupId)
      .execute();
    if (rule) await transaction.deleteFrom('groupPicks').where('groupId', '=', groupId).execute();
    else if (input.customerIds) await replacePicks(transaction, member, groupId, input.customerIds);
    return requireGroup(transaction, member, groupId);
  });
}

export function deleteGroup(context: Context, member: Member, groupId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const group = await lockOwnGroup(transaction, member, groupId);
    if (group.campaignCount > 0) throw new Refusal('group_in_use');
    await requireEveryPick(transaction, member, groupId);
    await transaction.deleteFrom('customerGroups').where('id', '=', groupId).execute();
  });
}
