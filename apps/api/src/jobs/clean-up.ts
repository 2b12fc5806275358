import type { Instant } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { addTime } from '../support/time';

const keptDays = 7;

async function clearDeadTokens(database: Database, now: Instant) {
  await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('passwordResets').where('expiresAt', '<=', now).execute();
  // The row stays, because it is what shows an owner that the invitation has expired.
  await database
    .updateTable('invitations')
    .set({ codeHash: null })
    .where('expiresAt', '<=', now)
    .where('codeHash', 'is not', null)
    .execute();
}

/** A record that is being saved holds a lock on its picture, which is then left alone. */
function clearUnusedImages(database: Database, uploadedBefore: Instant) {
  return sql`delete from images where id in (
    select id from images
    where created_at < ${uploadedBefore}
      and not exists (select from businesses where logo_image_id = images.id)
      and not exists (select from businesses where cover_image_id = images.id)
      and not exists (select from products where image_id = images.id)
      and not exists (select from campaigns where cover_image_id = images.id)
    for update skip locked
  )`.execute(database);
}

/** The limiter and the queue keep their own time, which isn't the clock that we are handed. */
async function clearLibraryRows(database: Database) {
  await sql`delete from rate_limits where expire < ${Date.now()}`.execute(database);
  await sql`select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs
    where attempts >= max_attempts and run_at < now() - make_interval(days => ${keptDays})
  ))`.execute(database);
}

export async function cleanUp({ database, clock }: Context): Promise<void> {
  const now = clock();
  const keptSince = addTime(now, { days: -keptDays });
  await database.deleteFrom('idempotencyKeys').where('createdAt', '<', keptSince).execute();
  await clearDeadTokens(database, now);
  await clearLibraryRows(database);
  await clearUnusedImages(database, keptSince);
}
