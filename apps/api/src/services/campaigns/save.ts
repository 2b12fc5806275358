import {
  mayHaveBeenSeen,
  type Campaign,
  type CampaignStatus,
  type CreateCampaignInput,
  type Instant,
  type UpdateCampaignInput,
} from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { rowToLock } from '../../database/locks';
import { requireEveryBranch, type Member } from '../../support/access';
import { requireRoomFor } from '../../support/limits';
import { fieldRefusal, notFound, Refusal } from '../../support/refusal';
import { imageIdOf } from '../images/references';
import { lockOwnCampaign, presentCampaign, requireCampaign } from './read';

const fixedOnceStarted = ['type', 'startAt', 'audienceType', 'groupId'] as const;

const isNotOver = (now: Instant) => sql`(ended_at is null and (published_at is null or end_at > ${now}))`;

/** The lock keeps the group from being deleted before the campaign is saved. */
async function holdGroup(transaction: Database, member: Member, groupId: string | null) {
  if (!groupId) return;
  await rowToLock(transaction, member, 'customerGroups', groupId)
    .forKeyShare()
    .executeTakeFirstOrThrow(notFound);
}

function groupIdOf({ audienceType, groupId }: CreateCampaignInput) {
  if (audienceType === 'all') return null;
  if (!groupId) throw fieldRefusal('groupId', 'campaign_needs_group');
  return groupId;
}

async function toColumns(transaction: Database, member: Member, fields: CreateCampaignInput) {
  const { type, title, body, startAt, endAt, weekdays, hours } = fields;
  if (endAt <= startAt) throw fieldRefusal('endAt', 'campaign_ends_before_start');
  return {
    type,
    title,
    body,
    startAt,
    endAt,
    weekdays,
    hours,
    multiplier: type === 'bonus' ? fields.multiplier : null,
    percentOff: type === 'discount' ? fields.percentOff : null,
    groupId: groupIdOf(fields),
    coverImageId: await imageIdOf(transaction, member, 'coverUrl', fields.coverUrl),
  };
}

function timesFor(status: CampaignStatus, publishedAt: Instant | null, now: Instant) {
  if (status === 'draft') return { publishedAt: null };
  if (status === 'ended') return { endedAt: now };
  return { publishedAt: publishedAt ?? now };
}

async function assignBranches(
  transaction: Database,
  member: Member,
  campaignId: string,
  branchIds: string[],
) {
  requireEveryBranch(member, branchIds);
  await transaction.deleteFrom('campaignBranches').where('campaignId', '=', campaignId).execute();
  await transaction
    .insertInto('campaignBranches')
    .values(branchIds.map((branchId) => ({ businessId: member.businessId, campaignId, branchId })))
    .execute();
}

function requireChangeable(before: Campaign, after: Campaign) {
  if (before.status === 'ended') throw new Refusal('campaign_ended');
  if (after.status === 'draft' && mayHaveBeenSeen(before)) throw new Refusal('campaign_seen');
  const changed = fixedOnceStarted.find((field) => before[field] !== after[field]);
  if (before.status === 'active' && changed) throw fieldRefusal(changed, 'campaign_started');
}

export function createCampaign(
  context: Context,
  member: Member,
  input: CreateCampaignInput,
): Promise<Campaign> {
  return context.database.transaction().execute(async (transaction) => {
    const now = context.clock();
    await requireRoomFor(transaction, member, 'campaigns', isNotOver(now));
    const columns = await toColumns(transaction, member, input);
    await holdGroup(transaction, member, columns.groupId);

    const { id } = await transaction
      .insertInto('campaigns')
      .values({
        ...columns,
        ...timesFor(input.status ?? 'draft', null, now),
        businessId: member.businessId,
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await assignBranches(transaction, member, id, input.branchIds);
    return presentCampaign(context, await requireCampaign(transaction, member, id, now));
  });
}

export function updateCampaign(
  context: Context,
  member: Member,
  campaignId: string,
  input: UpdateCampaignInput,
): Promise<Campaign> {
  return context.database.transaction().execute(async (transaction) => {
    const now = context.clock();
    const stored = await lockOwnCampaign(transaction, member, campaignId, now);
    const before = presentCampaign(context, stored);
    const after = { ...before, ...input };
    const columns = await toColumns(transaction, member, after);
    requireChangeable(before, after);
    // A change to a group locks its campaigns, so locking the present group from here could deadlock.
    if (columns.groupId !== before.groupId) await holdGroup(transaction, member, columns.groupId);

    await transaction
      .updateTable('campaigns')
      .set({ ...columns, ...timesFor(after.status, stored.publishedAt, now) })
      .where('id', '=', campaignId)
      .execute();
    if (input.branchIds) await assignBranches(transaction, member, campaignId, input.branchIds);
    return presentCampaign(context, await requireCampaign(transaction, member, campaignId, now));
  });
}

export function deleteCampaign(context: Context, member: Member, campaignId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const campaign = await lockOwnCampaign(transaction, member, campaignId, context.clock());
    if (mayHaveBeenSeen(campaign)) throw new Refusal('campaign_seen');
    await transaction.deleteFrom('campaigns').where('id', '=', campaignId).execute();
  });
}
