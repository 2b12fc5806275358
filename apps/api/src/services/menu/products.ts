import type { CreateProductInput, Instant, Product, UpdateProductInput } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { anyOf, toJson } from '../../database/expressions';
import { requireEveryBranch, type Member } from '../../support/access';
import { requireRoomFor } from '../../support/limits';
import { invalidField } from '../../support/refusal';
import { recordActivity } from '../activity/record';
import { imageIdOf } from '../images/references';
import { changeMenu } from './change';
import { settleOptions } from './options';
import { priceChangesBetween } from './price-changes';
import { readCategory, readProduct } from './read';

async function checkReferences(transaction: Database, member: Member, input: UpdateProductInput) {
  if (input.currency && input.currency !== member.business.currency) throw invalidField('currency');
  if (input.branchIds) requireEveryBranch(member, input.branchIds);
  if (input.categoryId) await readCategory(transaction, member, input.categoryId);
}

async function toColumns(transaction: Database, member: Member, fields: CreateProductInput) {
  const { categoryId, name, description, price, available, optionGroups = [] } = fields;
  return {
    categoryId,
    name,
    description,
    price,
    available,
    imageId: await imageIdOf(transaction, member, 'imageUrl', fields.imageUrl),
    optionGroups: toJson(settleOptions(price, optionGroups)),
  };
}

/** A branch that stays keeps its row, and with it "sold out today". */
async function assignBranches(transaction: Database, member: Member, productId: string, branchIds: string[]) {
  await transaction
    .deleteFrom('productBranches')
    .where('productId', '=', productId)
    .where('branchId', 'not in', branchIds)
    .execute();
  await transaction
    .insertInto('productBranches')
    .values(branchIds.map((branchId) => ({ businessId: member.businessId, productId, branchId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function createProduct(context: Context, member: Member, input: CreateProductInput): Promise<Product> {
  return changeMenu(context, member, async (transaction) => {
    await checkReferences(transaction, member, input);
    await requireRoomFor(transaction, member, 'products', sql`deleted_at is null`);

    const columns = await toColumns(transaction, member, input);
    const { id } = await transaction
      .insertInto('products')
      .values({ ...columns, businessId: member.businessId, createdAt: context.clock() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await assignBranches(transaction, member, id, input.branchIds);
    return readProduct(context, member, id, transaction);
  });
}

export function updateProduct(
  context: Context,
  member: Member,
  productId: string,
  input: UpdateProductInput,
): Promise<Product> {
  return changeMenu(context, member, async (transaction) => {
    const before = await readProduct(context, member, productId, transaction);
    requireEveryBranch(member, before.branchIds);
    await checkReferences(transaction, member, input);

    const columns = await toColumns(transaction, member, { ...before, ...input });
    await transaction.updateTable('products').set(columns).where('id', '=', productId).execute();
    if (input.branchIds) await assignBranches(transaction, member, productId, input.branchIds);

    const after = await readProduct(context, member, productId, transaction);
    await recordActivity(transaction, member, ...priceChangesBetween(member, before, after, context.clock()));
    return after;
  });
}

export async function retireProducts(
  transaction: Database,
  which: { id: string } | { categoryId: string },
  now: Instant,
) {
  const retired = await transaction
    .updateTable('products')
    .set({ deletedAt: now, categoryId: null, imageId: null })
    .where(({ and }) => and(which))
    .returning('id')
    .execute();
  await transaction
    .deleteFrom('productBranches')
    .where('productId', '=', anyOf(retired.map(({ id }) => id)))
    .execute();
}

export function deleteProduct(context: Context, member: Member, productId: string): Promise<void> {
  return changeMenu(context, member, async (transaction) => {
    const product = await readProduct(context, member, productId, transaction);
    requireEveryBranch(member, product.branchIds);
    await retireProducts(transaction, { id: productId }, context.clock());
  });
}
