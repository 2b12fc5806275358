import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { jobs } from '.';

type Jobs = typeof jobs;

// Three days or more, at the pace that `recoverJobs` sets.
const mostAttempts = 900;

/** Pass the transaction that made the work necessary, so the job exists exactly when the change does. */
export async function enqueue<Name extends keyof Jobs>(
  transaction: Database,
  name: Name,
  payload: Parameters<Jobs[Name]>[1],
  { afterSeconds = 0 } = {},
): Promise<void> {
  await sql`select graphile_worker.add_job(
    ${name}, ${JSON.stringify(payload)}::json, run_at => now() + make_interval(secs => ${afterSeconds}),
    max_attempts => ${mostAttempts}
  )`.execute(transaction);
}
