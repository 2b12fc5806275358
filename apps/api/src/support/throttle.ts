import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';
import { Refusal } from './refusal';
import { digest } from './secrets';

export interface Allowance {
  /** What is being counted, and for whom. */
  key: string[];
  attempts: number;
  minutes: number;
}

const limiterFor = (context: Context, { attempts, minutes }: Allowance) =>
  new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: attempts,
    duration: minutes * 60,
  });

const storedKey = (allowance: Allowance) => digest(JSON.stringify(allowance.key));

export async function spendAttempt(context: Context, allowance: Allowance) {
  try {
    await limiterFor(context, allowance).consume(storedKey(allowance));
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    throw new Refusal('too_many_attempts', {
      details: { minutes: Math.ceil(outcome.msBeforeNext / 60_000) },
    });
  }
}

/** Counts only the attempts that fail. They are paid for first, so that a burst can't outrun the count. */
export async function limitFailures<Result>(
  context: Context,
  allowances: Allowance[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  for (const allowance of allowances) await spendAttempt(context, allowance);
  const result = await attempt();
  await Promise.all(
    allowances.map((allowance) => limiterFor(context, allowance).reward(storedKey(allowance))),
  );
  return result;
}
