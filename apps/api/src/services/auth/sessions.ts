import type { SignedIn, Tokens } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { Refusal } from '../../support/refusal';
import { digest, randomToken } from '../../support/secrets';
import { addTime } from '../../support/time';
import { findMember } from './actors';
import { readMembership } from './membership';

const idleLifetime = { days: 30 };

const holdsToken = (tokenHash: string) => sql<boolean>`${tokenHash} in (token_hash, previous_token_hash)`;

export async function startSession(context: Context, staffId: string): Promise<SignedIn> {
  const now = context.clock();
  const refreshToken = randomToken();
  const session = await context.database
    .insertInto('sessions')
    .values({ staffId, tokenHash: digest(refreshToken), expiresAt: addTime(now, idleLifetime) })
    .returning('id')
    .executeTakeFirstOrThrow();

  const member = await findMember(context.database, session.id);
  if (!member?.business.active) {
    await endSession(context, refreshToken);
    throw new Refusal('no_active_business');
  }
  const accessToken = context.accessTokens.issue(session.id, now);
  return { ...(await readMembership(context, member)), accessToken, refreshToken };
}

/**
 * Swaps a refresh token for a new pair. The token that was handed in stays good until its successor
 * is used, because until then the answer may have been lost on its way to the phone.
 */
export async function refreshSession(context: Context, handedIn: string): Promise<Tokens> {
  const now = context.clock();
  const refreshToken = randomToken();
  const session = await context.database
    .updateTable('sessions')
    .set({
      tokenHash: digest(refreshToken),
      previousTokenHash: digest(handedIn),
      expiresAt: addTime(now, idleLifetime),
    })
    .where(holdsToken(digest(handedIn)))
    .where('expiresAt', '>', now)
    .where(sql<boolean>`exists (select from staff where staff.id = staff_id and status = 'active')`)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));
  return { accessToken: context.accessTokens.issue(session.id, now), refreshToken };
}

export async function endSession(context: Context, refreshToken: string) {
  await context.database
    .deleteFrom('sessions')
    .where(holdsToken(digest(refreshToken)))
    .execute();
}
