import { membershipSchema, type Membership, type SignedIn, type Tokens } from '@mohur/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession, type SessionEnding } from '../stores/session';
import { queryClient } from './api/query-client';
import { storedCache } from './api/stored-cache';
import { secureTokenStorage, type TokenStorage } from './device/token-storage';
import { readStored } from './storage';

const membershipKey = 'mohur.membership';

let tokenStorage = secureTokenStorage;
let tokens: Tokens | null = null;

export const currentTokens = () => tokens;

export async function keepTokens(next: Tokens | null) {
  tokens = next;
  await tokenStorage.write(next);
}

export async function keepMembership(membership: Membership) {
  useSession.setState({ membership });
  await AsyncStorage.setItem(membershipKey, JSON.stringify(membership));
}

async function clearCachedData() {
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
  await keepTokens({ accessToken, refreshToken });
  await keepMembership(membership);
  useSession.setState({ status: 'signedIn' });
}

export async function endSession(status: SessionEnding) {
  useSession.setState({ status, returnTo: '/' });
  await Promise.all([keepTokens(null), AsyncStorage.removeItem(membershipKey), clearCachedData()]);
}
