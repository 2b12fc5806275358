import {
  pushMessagesOf,
  type Campaign,
  type ContentLanguage,
  type Instant,
  type PushAudience,
  type PushPreview,
  type PushResult,
} from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { enqueue } from '../../jobs/queue';
import { requireEveryBranch, type Member } from '../../support/access';
import { transactOnce } from '../../support/idempotency';
import { Refusal } from '../../support/refusal';
import { addTime } from '../../support/time';
import { runReport } from '../analytics/run';
import { acceptsPushes, isInAudience } from '../campaigns/audience';
import { lockOwnCampaign, presentCampaign, requireCampaign, type CampaignRow } from '../campaigns/read';
import { fromCustomers } from '../customers/read';

const pushLifetime = { hours: 24 };

function fromRecipients(database: Database, member: Member, campaign: CampaignRow, now: Instant) {
  return fromCustomers(database, member)
    .where(acceptsPushes)
    .where(isInAudience(member, campaign, now));
}

function languageOfDelivery(member: Member, campaign: CampaignRow) {
  const written = pushMessagesOf(campaign).map((message) => message.language);
  return sql<ContentLanguage>`case
    when customers.language = any(${written}) then customers.language else ${member.business.defaultLanguage}
  end`.as('sentIn');
}

function requireSendable(member: Member, campaign: Campaign, confirmed: Partial<PushAudience>, now: Instant) {
  if (campaign.pushSentAt) throw new Refusal('push_already_sent');
  if (campaign.status === 'ended') throw new Refusal('campaign_ended');
  if (campaign.endAt <= now) throw new Refusal('campaign_end_passed');
  if (!pushMessagesOf(campaign).some(({ language }) => language === member.business.defaultLanguage))
    throw new Refusal('push_needs_text');

  const { audienceType, groupId } = { ...campaign, ...confirmed };
  if (audienceType !== campaign.audienceType || groupId !== campaign.groupId)
    throw new Refusal('push_audience_changed');
}

/** One statement, so the recipients never pass through this process. */
async function logDeliveries(transaction: Database, member: Member, campaign: CampaignRow, now: Instant) {
  const recipients = fromRecipients(transaction, member, campaign, now).select([
    'businessId',
    sql.val(campaign.id).as('campaignId'),
    'id',
    languageOfDelivery(member, campaign),
  ]);
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('pushDeliveries')
    .columns(['businessId', 'campaignId', 'customerId', 'language'])
    .expression(recipients)
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}

/** Pushing a draft publishes it, so that customers are never told of something that won't work. */
export function sendPush(
  context: Context,
  member: Member,
  campaignId: string,
  confirmed: Partial<PushAudience>,
  key: string,
): Promise<PushResult> {
  return transactOnce(
    context,
    member,
    { key, request: ['push', campaignId, confirmed] },
    async (transaction) => {
      const now = context.clock();
      const campaign = await lockOwnCampaign(transaction, member, campaignId, now);
      requireSendable(member, presentCampaign(context, campaign), confirmed, now);
      if (!context.pushGateway) throw new Refusal('push_not_set_up');

      const { businessId, title, body } = campaign;
      await transaction
        .insertInto('pushes')
        .values({ campaignId, businessId, title, body, dueAt: now, expiresAt: addTime(now, pushLifetime) })
        .execute();
      const deliveries = await logDeliveries(transaction, member, campaign, now);
      if (deliveries === 0) throw new Refusal('push_no_recipients');

      await transaction
        .updateTable('campaigns')
        .set({ pushSentAt: now, publishedAt: campaign.publishedAt ?? now })
        .where('id', '=', campaignId)
        .execute();
      await enqueue(transaction, 'deliverPushBatch', { campaignId });
      return { deliveries };
    },
  );
}

export async function previewPush(
  context: Context,
  member: Member,
  campaignId: string,
): Promise<PushPreview> {
  const now = context.clock();
  const campaign = await requireCampaign(context.database, member, campaignId, now);
  requireEveryBranch(member, campaign.branchIds);
  const byLanguage = fromRecipients(context.database, member, campaign, now)
    .select([languageOfDelivery(member, campaign), sql<number>`count(*)`.as('recipients')])
    .groupBy('sentIn');
  const counts = await runReport(context.database, byLanguage);

  const messages = pushMessagesOf(campaign).map((message) => ({
    ...message,
    recipients: counts.find(({ sentIn }) => sentIn === message.language)?.recipients ?? 0,
  }));
  return {
    recipients: counts.reduce((total, { recipients }) => total + recipients, 0),
    messages: messages.sort((first, second) => second.recipients - first.recipients),
  };
}
