import {
  linesLike,
  priceItem,
  quantityOf,
  standingAt,
  toWantedItem,
  type ErrorCode,
  type Instant,
  type PricedLine,
  type Product,
  type WantedItem,
} from '@mohur/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import { prepare, type Given } from '../../database/prepared';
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

const findProducts = prepare(
  (database, given: Given<{ businessId: string; productIds: string[]; now: Instant }>) =>
    selectProductsWithDeleted(database, given, given.now).where('id', '=', anyOf(given.productIds)),
);

/** A product that is no longer on sale may stay in an order, but no more of it can be added. */
export async function priceBasket(
  transaction: Database,
  actor: Actor,
  { branchId, items, agreed = [] }: Basket,
  now: Instant,
): Promise<PricedLine[]> {
  const productIds = items.map((item) => item.productId);
  const products = await findProducts.all(transaction, { businessId: actor.businessId, productIds, now });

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

const insertLines = prepare((database, { orderId, lines }: Given<{ orderId: string; lines: string }>) =>
  database
    .insertInto('orderLines')
    .columns([
      'businessId',
      'orderId',
      'branchId',
      'orderedAt',
      'position',
      'productId',
      'name',
      'options',
      'qty',
      'unitPrice',
      'note',
    ]).expression(sql`
      select business_id, id, branch_id, created_at, line.*
      from orders, json_to_recordset(${lines}) as line (
        position integer, "productId" uuid, "translatedName" jsonb, options jsonb,
        qty integer, "unitPrice" bigint, note text
      )
      where id = ${orderId}
    `),
);

export async function saveLines(transaction: Database, orderId: string, lines: PricedLine[]) {
  const numbered = lines.map((line, position) => ({ position, ...line }));
  await insertLines.all(transaction, { orderId, lines: JSON.stringify(numbered) });
}
