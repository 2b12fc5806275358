import type { LoginInput, SignedIn } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { Refusal } from '../../support/refusal';
import { limitFailures, type Allowance } from '../../support/throttle';
import { isRightPassword } from './passwords';
import { startSession } from './sessions';

// The narrowest comes first, so one person's typos stop there and spare the café's shared address.
const loginAllowances = (email: string, address: string): Allowance[] => [
  { key: ['login', email, address], attempts: 10, minutes: 15 },
  { key: ['login', address], attempts: 200, minutes: 15 },
  { key: ['login', email], attempts: 50, minutes: 15 },
];

async function identify(context: Context, { email, password }: LoginInput): Promise<string> {
  // Someone who has changed employers has a revoked row beside their active one.
  const account = await context.database
    .selectFrom('staff')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .where('passwordHash', 'is not', null)
    .orderBy(sql`status = 'active'`, 'desc')
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  const isRight = await isRightPassword(account?.passwordHash, password);
  if (!account || !isRight) throw new Refusal('wrong_credentials');
  return account.id;
}

export async function logIn(context: Context, input: LoginInput, address: string): Promise<SignedIn> {
  const staffId = await limitFailures(context, loginAllowances(input.email, address), () =>
    identify(context, input),
  );
  return startSession(context, staffId);
}
