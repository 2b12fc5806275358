import type { ImportResult } from '@mohur/contract';
import type { NotNull } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../database/connection';
import type { Member } from '../../../support/access';
import { transactOnce } from '../../../support/idempotency';
import { Refusal } from '../../../support/refusal';
import { recordActivity } from '../../activity/record';
import { takeMenuTurn } from '../../menu/change';
import { listCategories } from '../../menu/read';
import { fingerprintOf, firstNames, inRowOrder } from '../outcome';
import { readTable, type ImportRequest } from '../table';
import { gatherListings } from './listings';
import type { StoredMenu } from './matching';
import { planMenu, type MenuPlan } from './plan';
import { saveMenuPlan } from './save';

async function readStoredMenu(database: Database, member: Member): Promise<StoredMenu> {
  const products = await database
    .selectFrom('products')
    .select(['id', 'categoryId', 'name', 'description', 'price', 'optionGroups'])
    .where('businessId', '=', member.businessId)
    .where('deletedAt', 'is', null)
    .$narrowType<{ categoryId: NotNull }>()
    .orderBy('position')
    .execute();
  return { products, categories: (await listCategories(database, member)).items };
}

export async function importMenu(
  context: Context,
  member: Member,
  file: ImportRequest,
  key?: string,
): Promise<ImportResult> {
  if (member.branchIds.length === 0) throw new Refusal('import_needs_branch');
  const rows = await readTable('menu', file);
  const { listings, skipped } = await gatherListings(rows, member.business.currency);

  const makePlan = async (database: Database) =>
    planMenu(listings, await readStoredMenu(database, member), member.business.defaultLanguage);
  const resultOf = (plan: MenuPlan) => ({
    created: plan.created.length,
    updated: plan.updated.length,
    unchanged: plan.unchanged,
    skipped: inRowOrder(skipped, plan.skipped),
  });

  if (file.dryRun) {
    const plan = await makePlan(context.database);
    return {
      ...resultOf(plan),
      examples: { created: firstNames(plan.created), updated: firstNames(plan.updated) },
    };
  }

  const request = await fingerprintOf('menu', file);
  return transactOnce(context, member, { key, request }, async (transaction) => {
    await takeMenuTurn(transaction, member);
    const plan = await makePlan(transaction);
    const now = context.clock();
    await saveMenuPlan(transaction, member, plan, now);
    if (plan.created.length + plan.updated.length > 0)
      await recordActivity(transaction, member, { action: 'menu_imported', subject: '', at: now });
    return resultOf(plan);
  });
}
