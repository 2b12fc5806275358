import { pickTranslation, type Instant, type LocalizedText } from '@mohur/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { toJson } from '../../../database/expressions';
import type { Member } from '../../../support/access';
import { changesBetween } from '../../activity/record';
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

function priceChangesOf({ before, after }: MenuPlan['updated'][number], language: string) {
  const wordOf = (name: LocalizedText) => pickTranslation(name, language, language);
  const formerChoices = before.optionGroups.flatMap((group) => group.choices);
  const ofChoices = after.optionGroups
    .flatMap((group) => group.choices)
    .flatMap(({ id, name, priceDifference }) => {
      const former = formerChoices.find((choice) => choice.id === id);
      if (!former) return [];
      const changes = changesBetween({ price: former.priceDifference }, { price: priceDifference }, [
        'price',
      ]);
      return { subject: `${wordOf(after.name)} (${wordOf(name)})`, changes };
    });
  const ofProduct = { subject: wordOf(after.name), changes: changesBetween(before, after, ['price']) };
  return [ofProduct, ...ofChoices].filter(({ changes }) => changes.length > 0);
}

async function logPriceChanges(
  transaction: Database,
  member: Member,
  updated: MenuPlan['updated'],
  now: Instant,
) {
  const { businessId, staffId, business } = member;
  const entry = { businessId, staffId, action: 'price_changed', createdAt: now } as const;
  const priceChanges = updated.flatMap((update) => priceChangesOf(update, business.defaultLanguage));
  for (const batch of inBatches(priceChanges)) {
    await transaction
      .insertInto('activity')
      .values(batch.map(({ subject, changes }) => ({ ...entry, subject, changes: toJson(changes) })))
      .execute();
  }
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
