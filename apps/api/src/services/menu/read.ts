import type { Instant, Menu, MenuCategory, Page, PageQuery, Product, ProductsQuery } from '@mohur/contract';
import { sql, type InferResult, type NotNull } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import type { OfBusiness, Operand } from '../../database/operands';
import { branchesInView, requireAnyBranch, type Actor } from '../../support/access';
import { mapPage, oldestFirst, readPage, type Ordering } from '../../support/paging';
import { notFound } from '../../support/refusal';
import { optionalImageUrl } from '../images/references';

const productBranchIds = sql<string[]>`to_json(array(
  select branch_id from product_branches where product_id = products.id order by branch_id
))`;

const soldOutBranchIds = (now: Operand<Instant>) => sql<string[]>`to_json(array(
  select branch_id from product_branches where product_id = products.id and sold_out_until > ${now}
))`;

/** At that branch, or without one at any of the actor's. */
function isOfferedAt(actor: Actor, branchId: string | undefined) {
  const branchIds = branchesInView(actor, branchId);
  return sql<boolean>`products.id in (select product_id from product_branches where branch_id = any(${branchIds}))`;
}

export function selectProductsWithDeleted(
  database: Database,
  { businessId }: OfBusiness,
  now: Operand<Instant>,
) {
  return database
    .selectFrom('products')
    .select(['id', 'categoryId', 'name', 'description', 'price', 'imageId', 'available', 'optionGroups'])
    .select([productBranchIds.as('branchIds'), soldOutBranchIds(now).as('soldOutBranchIds')])
    .where('businessId', '=', businessId);
}

function selectProducts(database: Database, actor: Actor, now: Instant) {
  return selectProductsWithDeleted(database, actor, now)
    .where('deletedAt', 'is', null)
    .$narrowType<{ categoryId: NotNull }>();
}

type ProductRow = InferResult<ReturnType<typeof selectProducts>>[number];

function presentProduct(context: Context, actor: Actor, product: ProductRow): Product {
  return {
    currency: actor.business.currency,
    imageUrl: optionalImageUrl(context, product.imageId),
    ...product,
  };
}

export async function readProduct(
  context: Context,
  actor: Actor,
  productId: string,
  database = context.database,
): Promise<Product> {
  const product = await selectProducts(database, actor, context.clock())
    .where('id', '=', productId)
    .executeTakeFirstOrThrow(notFound);
  requireAnyBranch(actor, product.branchIds);
  return presentProduct(context, actor, product);
}

export async function listProducts(
  context: Context,
  actor: Actor,
  query: ProductsQuery,
): Promise<Page<Product>> {
  let products = selectProducts(context.database, actor, context.clock()).where(
    isOfferedAt(actor, query.branchId),
  );
  if (query.categoryId) products = products.where('categoryId', '=', query.categoryId);
  const page = await readPage(products, query, oldestFirst('products.createdAt'));
  return mapPage(page, (product) => presentProduct(context, actor, product));
}

function selectCategories(database: Database, actor: Actor) {
  const otherBranchIds = actor.allBranches.map(({ id }) => id).filter((id) => !actor.branchIds.includes(id));
  const productCount = sql<number>`(select count(*) from products where category_id = menu_categories.id)`;
  const isShared = sql<boolean>`id in (
    select category_id from products join product_branches on product_id = products.id
    where branch_id = any(${otherBranchIds})
  )`;
  return database
    .selectFrom('menuCategories')
    .selectAll()
    .select([productCount.as('productCount'), isShared.as('isShared')])
    .where('businessId', '=', actor.businessId);
}

export function readCategory(database: Database, actor: Actor, categoryId: string): Promise<MenuCategory> {
  return selectCategories(database, actor).where('id', '=', categoryId).executeTakeFirstOrThrow(notFound);
}

const inMenuOrder: Ordering = {
  ...oldestFirst('menuCategories.sortIndex'),
  by: { column: 'menuCategories.sortIndex', holds: z.string().regex(/^\d{1,9}$/) },
};

export function pageCategories(
  context: Context,
  actor: Actor,
  query: PageQuery,
): Promise<Page<MenuCategory>> {
  return readPage(selectCategories(context.database, actor), query, inMenuOrder);
}

/** All of them on one page, for putting them in order as a whole. */
export async function listCategories(database: Database, actor: Actor): Promise<Page<MenuCategory>> {
  const items = await selectCategories(database, actor).orderBy('sortIndex').orderBy('id').execute();
  return { items, nextCursor: null };
}

export async function readMenu(context: Context, actor: Actor, branchId?: string): Promise<Menu> {
  const [rows, categories] = await Promise.all([
    selectProducts(context.database, actor, context.clock())
      .where(isOfferedAt(actor, branchId))
      .orderBy('position')
      .execute(),
    listCategories(context.database, actor),
  ]);
  const products = rows.map((product) => presentProduct(context, actor, product));
  return {
    categories: categories.items.map((category) => ({
      ...category,
      products: products.filter((product) => product.categoryId === category.id),
    })),
  };
}
