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

/** For `.catch`: a limiter rejects with its count when the allowance is spent. */
export function refuseIfSpent(outcome: unknown): never {
  if (!(outcome instanceof RateLimiterRes)) throw outcome;
  const seconds = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
  throw new Refusal('too_many_attempts', { details: { minutes: Math.ceil(seconds / 60), seconds } });
}

export async function spendAttempt(context: Context, allowance: Allowance) {
  await limiterFor(context, allowance).consume(storedKey(allowance)).catch(refuseIfSpent);
}

const refund = (context: Context, allowances: Allowance[]) =>
  Promise.all(allowances.map((allowance) => limiterFor(context, allowance).reward(storedKey(allowance))));

/** An attempt that is turned away is never made, so it costs nothing. */
async function spendFromEach(context: Context, allowances: Allowance[]) {
  for (const [position, allowance] of allowances.entries()) {
    await spendAttempt(context, allowance).catch(async (error: unknown) => {
      if (error instanceof Refusal) await refund(context, allowances.slice(0, position + 1));
      throw error;
    });
  }
}

/** Counts only the attempts that fail. They are paid for first, so that a burst can't outrun the count. */
export async function limitFailures<Result>(
  context: Context,
  allowances: Allowance[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  await spendFromEach(context, allowances);
  const result = await attempt();
  await refund(context, allowances);
  return result;
}
