import type { Instant } from '@mohur/contract';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { prepare, type Given } from '../database/prepared';
import type { Actor } from './access';
import { Refusal } from './refusal';
import { digest } from './secrets';

interface Attempt {
  key: string | undefined;
  /** What was asked, so that the same key with another request is told apart from a repeat. */
  request: unknown[];
}

interface Key {
  businessId: string;
  key: string;
}

const claimKey = prepare((database, claim: Given<Key & { fingerprint: string; createdAt: Instant }>) =>
  database
    .insertInto('idempotencyKeys')
    .values(claim)
    .onConflict((conflict) => conflict.doNothing())
    .returning('key'),
);

const keepAnswer = prepare((database, { businessId, key, answer }: Given<Key & { answer: string }>) =>
  database
    .updateTable('idempotencyKeys')
    .set({ answer })
    .where('businessId', '=', businessId)
    .where('key', '=', key),
);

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
    const [claimed] = await claimKey.all(transaction, {
      businessId,
      key,
      fingerprint,
      createdAt: context.clock(),
    });
    if (!claimed) return firstAnswer<Answer>(transaction, businessId, key, fingerprint);

    const answer = await work(transaction);
    await keepAnswer.all(transaction, { businessId, key, answer: JSON.stringify(answer) });
    return answer;
  });
}
