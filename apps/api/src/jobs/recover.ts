import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../database/connection';

/** No job takes this long, so its process has died. The queue itself would wait four hours. */
function freeAbandonedJobs(database: Database) {
  return sql`select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where locked_at < now() - interval '2 minutes'
  ))`.execute(database);
}

/** The queue's own back-off grows to six hours, which would hold mail long after SMTP had returned. */
function shortenBackOffs(database: Database) {
  const latestRetry = sql`now() + interval '5 minutes'`;
  return sql`select from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where attempts > 0 and run_at > ${latestRetry}),
    run_at => ${latestRetry}
  )`.execute(database);
}

export async function recoverJobs({ database }: Context): Promise<void> {
  await freeAbandonedJobs(database);
  await shortenBackOffs(database);
}
