import type { LoginInput, SignedIn } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { allowances } from '../../support/allowances';
import { Refusal } from '../../support/refusal';
import { limitFailures, type Allowance } from '../../support/throttle';
import { isRightPassword } from './passwords';
import { endSession, startSession } from './sessions';

interface Account {
  id: string;
  passwordHash: string | null;
}

// The narrowest comes first, so one person's typos stop there and spare the café's shared address.
const loginAllowances = (email: string, address: string): Allowance[] => [
  allowances.loginsByEmailAndAddress(email, address),
  allowances.loginsByAddress(address),
  allowances.loginsByEmail(email),
];

async function identify(context: Context, { email, password }: LoginInput): Promise<Account> {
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
  return account;
}

/** The lock waits for a new password or a revocation that is being saved right now. */
async function isUnchanged(context: Context, { id, passwordHash }: Account): Promise<boolean> {
  const present = await context.database
    .selectFrom('staff')
    .select(['passwordHash', 'status'])
    .where('id', '=', id)
    .forShare()
    .executeTakeFirstOrThrow();
  return present.passwordHash === passwordHash && present.status === 'active';
}

export async function logIn(context: Context, input: LoginInput, address: string): Promise<SignedIn> {
  const account = await limitFailures(context, loginAllowances(input.email, address), () =>
    identify(context, input),
  );
  const signedIn = await startSession(context, account.id);
  // A change made while the password was being checked has ended every session but this one.
  if (await isUnchanged(context, account)) return signedIn;
  await endSession(context, signedIn.refreshToken);
  throw new Refusal('wrong_credentials');
}
