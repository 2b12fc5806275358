import { sql } from 'kysely';
import type { Context } from '../../apps/api/src/context';
import { demoBusinessId, seedBusiness, seedInactiveBusiness } from './business';
import { seedCampaigns } from './campaigns';
import { seedFeedback } from './feedback';
import { seedLoyalty } from './loyalty';
import { seedMenu } from './menu';
import { seedOrders } from './orders';
import { seedReservations } from './reservations';
import { seedSetup } from './setup';

export async function seedDemoOnce(context: Context) {
  const seeded = await context.database
    .selectFrom('businesses')
    .select('id')
    .where('id', '=', demoBusinessId)
    .executeTakeFirst();
  if (seeded) return;

  await context.database.transaction().execute(async (transaction) => {
    const stage = await seedBusiness(transaction, context.clock());
    await seedInactiveBusiness(stage);
    await seedLoyalty(stage);
    await seedSetup(stage);
    await seedMenu(stage);
    await seedOrders(stage);
    await seedReservations(stage);
    await seedFeedback(stage);
    await seedCampaigns(stage);
  });
  await sql`analyze`.execute(context.database);
}
