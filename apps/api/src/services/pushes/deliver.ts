import type { DeliveryStatus, Instant } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import { enqueue } from '../../jobs/queue';
import type { OutgoingPush } from '../../push/gateway';
import { addTime } from '../../support/time';
import { acceptsPushes } from '../campaigns/audience';
import { deliveryMessage } from './read';

export const batchSize = 500;
const claimLifetime = { seconds: 30 };
const longestBackOffSeconds = 600;

const updatePush = (database: Database, campaignId: string) =>
  database.updateTable('pushes').where('campaignId', '=', campaignId);

const settleQueued = (database: Database, campaignId: string, status: DeliveryStatus, now: Instant) =>
  database
    .updateTable('pushDeliveries')
    .set({ status, settledAt: now })
    .where('campaignId', '=', campaignId)
    .where('status', '=', 'queued');

/** Moving `dueAt` ahead keeps other workers off. If this one dies, the push simply falls due again. */
function claimPush(database: Database, campaignId: string, now: Instant) {
  const isStale = sql<boolean>`expires_at <= ${now} or exists (
    select from campaigns where id = pushes.campaign_id and (ended_at is not null or end_at <= ${now})
  )`;
  return updatePush(database, campaignId)
    .set({ dueAt: addTime(now, claimLifetime) })
    .where('dueAt', '<=', now)
    .returning(['failures', isStale.as('isStale')])
    .executeTakeFirst();
}

/** Tokens are read only now, so someone who has since opted out or been erased gets nothing. */
function readBatch(database: Database, campaignId: string) {
  const token = sql<string | null>`(
    select push_token from customers where id = push_deliveries.customer_id and ${acceptsPushes}
  )`;
  return database
    .selectFrom('pushDeliveries')
    .innerJoin('pushes', 'pushes.campaignId', 'pushDeliveries.campaignId')
    .select([...deliveryMessage, 'pushes.businessId', token.as('token')])
    .where('pushDeliveries.campaignId', '=', campaignId)
    .where('status', '=', 'queued')
    .orderBy('customerId')
    .limit(batchSize)
    .execute();
}

type Batch = Awaited<ReturnType<typeof readBatch>>;

const hasToken = (delivery: Batch[number]): delivery is OutgoingPush => delivery.token !== null;

const customersOf = (deliveries: Batch) => anyOf(deliveries.map((delivery) => delivery.customerId));

function recordBatch({ database, clock }: Context, campaignId: string, batch: Batch, rejectedIds: string[]) {
  const rejected = batch.filter((delivery) => rejectedIds.includes(delivery.id));
  const sent = batch.filter((delivery) => hasToken(delivery) && !rejected.includes(delivery));
  const failed = batch.filter((delivery) => !sent.includes(delivery));
  const hasMore = batch.length === batchSize;
  const now = clock();

  return database.transaction().execute(async (transaction) => {
    await updatePush(transaction, campaignId)
      .set({ failures: 0, dueAt: hasMore ? now : null })
      .execute();
    await settleQueued(transaction, campaignId, 'sent', now)
      .where('customerId', '=', customersOf(sent))
      .execute();
    await settleQueued(transaction, campaignId, 'failed', now)
      .where('customerId', '=', customersOf(failed))
      .execute();
    // Matching the token spares one that was replaced while the batch was out.
    await transaction
      .updateTable('customers')
      .set({ pushToken: null })
      .where('id', '=', customersOf(rejected))
      .where('pushToken', '=', anyOf(rejected.map((delivery) => delivery.token)))
      .execute();
    if (hasMore) await enqueue(transaction, 'deliverPushBatch', { campaignId });
  });
}

function backOff({ database, clock }: Context, campaignId: string, failures: number) {
  const seconds = Math.min(2 ** failures, longestBackOffSeconds);
  const dueAt = addTime(clock(), { seconds });
  return database.transaction().execute(async (transaction) => {
    await updatePush(transaction, campaignId).set({ failures, dueAt }).execute();
    await enqueue(transaction, 'deliverPushBatch', { campaignId }, { afterSeconds: seconds });
  });
}

function giveUp({ database, clock }: Context, campaignId: string) {
  return database.transaction().execute(async (transaction) => {
    await updatePush(transaction, campaignId).set({ dueAt: null }).execute();
    await settleQueued(transaction, campaignId, 'failed', clock()).execute();
  });
}

/** One batch a job, each queueing the next, so that a large push holds up neither other jobs nor a shutdown. */
export async function deliverPushBatch(
  context: Context,
  { campaignId }: { campaignId: string },
): Promise<void> {
  const push = await claimPush(context.database, campaignId, context.clock());
  if (!push) return;
  if (push.isStale) return giveUp(context, campaignId);
  if (!context.pushGateway) return;

  try {
    const batch = await readBatch(context.database, campaignId);
    const outgoing = batch.filter(hasToken);
    const rejectedIds = outgoing.length > 0 ? await context.pushGateway.send(outgoing) : [];
    await recordBatch(context, campaignId, batch, rejectedIds);
  } catch (error) {
    context.logger.warn({ err: error, campaignId }, 'push batch failed');
    await backOff(context, campaignId, push.failures + 1);
  }
}

/** Picks up after a worker that died, whose own job the queue keeps locked for four hours. */
export async function resumePushes({ database, clock }: Context): Promise<void> {
  const overdue = await database
    .selectFrom('pushes')
    .select('campaignId')
    .where('dueAt', '<=', clock())
    .execute();
  for (const push of overdue) await enqueue(database, 'deliverPushBatch', push);
}
