import { membershipSchema, type Membership, type SignedIn, type Tokens } from '@mohur/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { answerQuestion } from '../stores/confirmation';
import { useSession, type SessionEnding } from '../stores/session';
import { forgetStampAttempts } from '../stores/stamp-attempts';
import { hideToast } from '../stores/toast';
import { queryClient } from './api/query-client';
import { storedCache } from './api/stored-cache';
import { secureTokenStorage, type TokenStorage } from './device/token-storage';
import { readStored, removeStored, writeStored } from './storage';

const membershipKey = 'mohur.membership';

let tokenStorage = secureTokenStorage;
let tokens: Tokens | null = null;
let sessionNumber = 0;

export const currentTokens = () => tokens;

/** Changes whenever someone signs in or out. */
export const currentSessionNumber = () => sessionNumber;

export async function keepTokens(next: Tokens | null) {
  tokens = next;
  await tokenStorage.write(next);
}

export async function keepMembership(membership: Membership) {
  // What hasn't changed keeps its identity, so that a check with no news renders nothing.
  useSession.setState((session) => ({ membership: replaceEqualDeep(session.membership, membership) }));
  await writeStored(membershipKey, membership);
}

export async function clearCachedData() {
  queryClient.removeQueries();
  await storedCache.persister.removeClient();
}

/** Needs no network, so the app opens offline. */
export async function restoreSession(storage: TokenStorage) {
  tokenStorage = storage;
  // The keystore can refuse after a restore from backup or a changed screen lock.
  tokens = await storage.read().catch(() => null);
  const membership = await readStored(membershipKey, membershipSchema);
  useSession.setState({ status: tokens && membership ? 'signedIn' : 'expired', membership, returnTo: '/' });
}

export async function beginSession({ accessToken, refreshToken, ...membership }: SignedIn) {
  await clearCachedData();
  sessionNumber += 1;
  await keepTokens({ accessToken, refreshToken });
  await keepMembership(membership);
  useSession.setState({ status: 'signedIn' });
}

export async function endSession(status: SessionEnding) {
  sessionNumber += 1;
  useSession.setState({ status, returnTo: '/' });
  answerQuestion(false);
  hideToast();
  await Promise.all([
    keepTokens(null),
    removeStored(membershipKey),
    forgetStampAttempts(),
    clearCachedData(),
  ]);
}
