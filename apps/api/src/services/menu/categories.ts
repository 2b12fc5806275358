import { menuLimits, type MenuCategory, type MenuCategoryFields, type Page } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Member } from '../../support/access';
import { notFound, Refusal } from '../../support/refusal';
import { changeMenu } from './change';
import { retireProducts } from './products';
import { listCategories, readCategory } from './read';

export function createCategory(
  context: Context,
  member: Member,
  fields: MenuCategoryFields,
): Promise<MenuCategory> {
  return changeMenu(context, member, async (transaction) => {
    const { items } = await listCategories(transaction, member);
    if (items.length >= menuLimits.categories)
      throw new Refusal('too_many_categories', { details: { limit: menuLimits.categories } });

    const afterTheLast = (items.at(-1)?.sortIndex ?? -1) + 1;
    const { id } = await transaction
      .insertInto('menuCategories')
      .values({
        businessId: member.businessId,
        name: fields.name,
        sortIndex: fields.sortIndex ?? afterTheLast,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return readCategory(transaction, member, id);
  });
}

export function updateCategory(
  context: Context,
  member: Member,
  categoryId: string,
  fields: Partial<MenuCategoryFields>,
): Promise<MenuCategory> {
  return changeMenu(context, member, async (transaction) => {
    const before = await readCategory(transaction, member, categoryId);
    if (fields.name && before.isShared) throw new Refusal('branch_forbidden');

    const { name, sortIndex } = { ...before, ...fields };
    await transaction
      .updateTable('menuCategories')
      .set({ name, sortIndex })
      .where('id', '=', categoryId)
      .execute();
    return { ...before, name, sortIndex };
  });
}

/** Categories that aren't named, such as one that a colleague has just added, follow the named ones. */
export function reorderCategories(
  context: Context,
  member: Member,
  categoryIds: string[],
): Promise<Page<MenuCategory>> {
  return changeMenu(context, member, async (transaction) => {
    const presentIds = (await listCategories(transaction, member)).items.map(({ id }) => id);
    if (!categoryIds.every((id) => presentIds.includes(id))) throw notFound();

    const order = [...new Set([...categoryIds, ...presentIds])];
    await transaction
      .updateTable('menuCategories')
      .set({ sortIndex: sql`array_position(${order}::uuid[], id) - 1` })
      .where('businessId', '=', member.businessId)
      .execute();
    return listCategories(transaction, member);
  });
}

export function deleteCategory(
  context: Context,
  member: Member,
  categoryId: string,
  { withProducts }: { withProducts: boolean },
): Promise<void> {
  return changeMenu(context, member, async (transaction) => {
    const { isShared, productCount } = await readCategory(transaction, member, categoryId);
    if (isShared) throw new Refusal('branch_forbidden');
    if (productCount > 0 && !withProducts)
      throw new Refusal('category_not_empty', { details: { products: productCount } });

    await retireProducts(transaction, { categoryId }, context.clock());
    await transaction.deleteFrom('menuCategories').where('id', '=', categoryId).execute();
  });
}
