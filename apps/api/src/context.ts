import type { Instant } from '@mohur/contract';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { FeedbackModel } from './analyser/analyser';
import type { Database } from './database/connection';
import type { Mailer } from './mail/mailer';
import type { PushGateway } from './push/gateway';
import type { AccessTokens } from './services/auth/access-tokens';

/** The parts that an entry point hands to the server, the jobs and the services. */
export interface Context {
  database: Database;
  pool: Pool;
  clock: () => Instant;
  logger: Logger;
  mailer: Mailer;
  accessTokens: AccessTokens;
  /** Without one, the built-in analyser reads the feedback. */
  feedbackModel?: FeedbackModel;
  /** Without one, a push is refused. */
  pushGateway?: PushGateway;
  /** Without one, every version of the app is let in. */
  minimumAppVersion?: string;
  platformApiKey: string;
  publicUrl: string;
}
