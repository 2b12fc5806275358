import type { Instant } from '@mohur/contract';
import { createSigner, createVerifier } from 'fast-jwt';

const lifetimeSeconds = 15 * 60;

export interface AccessTokens {
  issue(sessionId: string, now: Instant): string;
  /** The session that the token belongs to, or null if it is forged or has run out. */
  read(token: string, now: Instant): string | null;
}

const toSeconds = (instant: Instant) => Math.floor(Date.parse(instant) / 1000);

export function createAccessTokens(key: string): AccessTokens {
  const sign = createSigner({ key, algorithm: 'HS256' });
  // Expiry is checked below, against the clock that was handed in.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });

  return {
    issue: (sessionId, now) =>
      sign({ sub: sessionId, iat: toSeconds(now), exp: toSeconds(now) + lifetimeSeconds }),
    read(token, now) {
      try {
        const claims: { sub: string; exp: number } = verify(token);
        return claims.exp > toSeconds(now) ? claims.sub : null;
      } catch {
        return null;
      }
    },
  };
}
