import type { AcceptInvitationInput, LoginInput, SignedIn } from '@mohur/contract';
import { useMutation } from '@tanstack/react-query';
import { api } from '../lib/api/client';
import { beginSession, currentTokens, endSession } from '../lib/session';

export function useSignIn() {
  return useMutation({
    mutationFn: (input: LoginInput) => api.post<SignedIn>('/auth/login', input).then(beginSession),
  });
}

export function useAcceptInvitation() {
  return useMutation({
    mutationFn: (input: AcceptInvitationInput) =>
      api.post<SignedIn>('/auth/accept-invite', input).then(beginSession),
  });
}

export async function signOut() {
  const refreshToken = currentTokens()?.refreshToken;
  await endSession('signedOut');
  // Offline, the phone still forgets its tokens, and the server's session lapses unused.
  await api.post('/auth/logout', { refreshToken }).catch(() => undefined);
}
