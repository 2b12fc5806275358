import type { SetupProgress } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Actor } from '../../support/access';

export async function readSetupProgress(context: Context, actor: Actor): Promise<SetupProgress> {
  const { dismissed, ...done } = await context.database
    .selectFrom('businesses')
    .select([
      'setupDismissed as dismissed',
      'profileSaved as profile',
      sql<boolean>`exists (select from branches where business_id = businesses.id)`.as('branch'),
      sql<boolean>`exists (select from programs where business_id = businesses.id)`.as('program'),
      sql<boolean>`(select count(*) > 1 from staff where business_id = businesses.id)`.as('team'),
    ])
    .where('id', '=', actor.businessId)
    .executeTakeFirstOrThrow();
  return { dismissed, done };
}

export async function dismissSetup(context: Context, actor: Actor): Promise<SetupProgress> {
  await context.database
    .updateTable('businesses')
    .set({ setupDismissed: true })
    .where('id', '=', actor.businessId)
    .execute();
  return readSetupProgress(context, actor);
}
