import {
  linesLike,
  priceItem,
  quantityOf,
  standingAt,
  toWantedItem,
  type ErrorCode,
  type Instant,
  type Order,
  type PricedLine,
  type Product,
  type WantedItem,
} from '@mohur/contract';
import type { Database } from '../../database/connection';
import { anyOf, toJson } from '../../database/expressions';
import type { Actor } from '../../support/access';
import { inMainLanguage } from '../../support/languages';
import { notFound, Refusal } from '../../support/refusal';
import { selectProductsWithDeleted } from '../menu/read';

interface Basket {
  branchId: string;
  items: WantedItem[];
  /** What the order holds already. */
  agreed?: PricedLine[];
}

function refuseByName(code: ErrorCode, actor: Actor, product: Pick<Product, 'id' | 'name'>) {
  const name = inMainLanguage(actor, product.name);
  return new Refusal(code, { details: { name, productId: product.id } });
}

/** A product that is no longer on sale may stay in an order, but no more of it can be added. */
export async function priceBasket(
  transaction: Database,
  actor: Actor,
  { branchId, items, agreed = [] }: Basket,
  now: Instant,
): Promise<PricedLine[]> {
  const products = await selectProductsWithDeleted(transaction, actor, now)
    .where('id', '=', anyOf(items.map((item) => item.productId)))
    .execute();

  const priced = items.map((item) => {
    const product = products.find(({ id }) => id === item.productId);
    if (!product) throw notFound();
    const line = priceItem(item, product, agreed);
    if (!line) throw refuseByName('options_invalid', actor, product);
    return { line, product };
  });
  const lines = priced.map(({ line }) => line);

  for (const { line, product } of priced) {
    const item = toWantedItem(line);
    const addsMore = quantityOf(linesLike(lines, item)) > quantityOf(linesLike(agreed, item));
    if (addsMore && standingAt(product, branchId) !== 'onSale')
      throw refuseByName('product_unavailable', actor, product);
  }
  return lines;
}

export function toLineRows(
  order: Pick<Order, 'id' | 'businessId' | 'branchId' | 'createdAt'>,
  lines: PricedLine[],
) {
  return lines.map(({ productId, translatedName, options, qty, unitPrice, note }, position) => ({
    businessId: order.businessId,
    orderId: order.id,
    branchId: order.branchId,
    orderedAt: order.createdAt,
    position,
    productId,
    name: translatedName,
    options: toJson(options),
    qty,
    unitPrice,
    note,
  }));
}
