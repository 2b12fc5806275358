import type { Membership } from '@mohur/contract';
import type { Href } from 'expo-router';
import { create } from 'zustand';

export type SessionEnding = 'signedOut' | 'expired' | 'noBusiness';

interface Session {
  status: 'signedIn' | SessionEnding;
  /** Outlives the session, because its screens render once more as they leave. */
  membership: Membership | null;
  /** Where signing in leads. */
  returnTo: Href;
}

export const useSession = create<Session>(() => ({ status: 'expired', membership: null, returnTo: '/' }));
