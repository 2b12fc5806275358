import type { Instant, Subscription } from '@mohur/contract';

export interface SetupTables {
  passwordResets: { staffId: string; codeHash: string; expiresAt: Instant };
  subscriptions: Subscription;
}
