import type { Product, SoldOutInput } from '@mohur/contract';
import type { Context } from '../../context';
import { requireBranch, type Member } from '../../support/access';
import { Refusal } from '../../support/refusal';
import { localDateAt, localDaySpan } from '../../support/time';
import { readProduct } from './read';

export async function setSoldOut(
  context: Context,
  member: Member,
  productId: string,
  { branchId, soldOut }: SoldOutInput,
): Promise<Product> {
  const { timezone } = requireBranch(member, branchId);
  const today = localDaySpan(localDateAt(context.clock(), timezone), timezone);
  await context.database
    .updateTable('productBranches')
    .set({ soldOutUntil: soldOut ? today.until : null })
    .where('productId', '=', productId)
    .where('branchId', '=', branchId)
    .execute();

  const product = await readProduct(context, member, productId);
  if (!product.branchIds.includes(branchId)) throw new Refusal('product_not_at_branch');
  return product;
}
