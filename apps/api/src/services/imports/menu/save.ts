import type { Instant } from '@mohur/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { toJson } from '../../../database/expressions';
import type { Member } from '../../../support/access';
import { recordActivity } from '../../activity/record';
import { priceChangesBetween } from '../../menu/price-changes';
import { inBatches } from '../pacing';
import type { StoredProduct } from './matching';
import type { MenuPlan } from './plan';

async function insertProducts(
  transaction: Database,
  member: Member,
  products: StoredProduct[],
  now: Instant,
) {
  const { businessId, branchIds } = member;
  await transaction
    .insertInto('products')
    .values(
      products.map((product) => ({
        ...product,
        businessId,
        optionGroups: toJson(product.optionGroups),
        createdAt: now,
      })),
    )
    .execute();
  await sql`
    insert into product_branches (business_id, product_id, branch_id)
    select ${businessId}, product_id, branch_id
    from unnest(${products.map(({ id }) => id)}::uuid[]) as product_id, unnest(${branchIds}::uuid[]) as branch_id
  `.execute(transaction);
}

async function updateProducts(transaction: Database, products: StoredProduct[]) {
  await sql`
    update products
    set category_id = given."categoryId", name = given.name, description = given.description,
        price = given.price, option_groups = given."optionGroups"
    from jsonb_to_recordset(${toJson(products)})
      as given (id uuid, "categoryId" uuid, name jsonb, description jsonb, price integer, "optionGroups" jsonb)
    where products.id = given.id
  `.execute(transaction);
}

async function logPriceChanges(
  transaction: Database,
  member: Member,
  updated: MenuPlan['updated'],
  now: Instant,
) {
  const entries = updated.flatMap(({ before, after }) => priceChangesBetween(member, before, after, now));
  for (const batch of inBatches(entries)) await recordActivity(transaction, member, ...batch);
}

export async function saveMenuPlan(transaction: Database, member: Member, plan: MenuPlan, now: Instant) {
  for (const batch of inBatches(plan.newCategories)) {
    await transaction
      .insertInto('menuCategories')
      .values(batch.map((category) => ({ ...category, businessId: member.businessId })))
      .execute();
  }
  for (const products of inBatches(plan.created.map(({ after }) => after)))
    await insertProducts(transaction, member, products, now);
  for (const batch of inBatches(plan.updated)) {
    const products = batch.map(({ after }) => after);
    await updateProducts(transaction, products);
    await logPriceChanges(transaction, member, batch, now);
  }
}
