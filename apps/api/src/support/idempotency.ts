import type { Context } from '../context';
import type { Database } from '../database/connection';
import { toJson } from '../database/expressions';
import type { Actor } from './access';
import { Refusal } from './refusal';
import { digest } from './secrets';

interface Attempt {
  key: string | undefined;
  /** What was asked, so that the same key with another request is told apart from a repeat. */
  request: unknown[];
}

async function firstAnswer<Answer>(
  transaction: Database,
  businessId: string,
  key: string,
  fingerprint: string,
) {
  const first = await transaction
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'answer'])
    .where('businessId', '=', businessId)
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  if (first.fingerprint !== fingerprint) throw new Refusal('idempotency_key_reused');
  return first.answer as Answer;
}

/**
 * Runs `work` in a transaction, once for each key. The key commits with the work, so a repeat that
 * arrives meanwhile waits on the key's row, and a refused request leaves its key free.
 */
export function transactOnce<Answer>(
  context: Context,
  { businessId, staffId }: Actor,
  { key, request }: Attempt,
  work: (transaction: Database) => Promise<Answer>,
): Promise<Answer> {
  return context.database.transaction().execute(async (transaction) => {
    if (key === undefined) return work(transaction);

    const fingerprint = digest(JSON.stringify([staffId, request]));
    const claimed = await transaction
      .insertInto('idempotencyKeys')
      .values({ businessId, key, fingerprint, createdAt: context.clock() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (!claimed) return firstAnswer<Answer>(transaction, businessId, key, fingerprint);

    const answer = await work(transaction);
    await transaction
      .updateTable('idempotencyKeys')
      .set({ answer: toJson(answer) })
      .where('businessId', '=', businessId)
      .where('key', '=', key)
      .execute();
    return answer;
  });
}
