import type { Instant, Product } from '@mohur/contract';
import type { Actor } from '../../support/access';
import { inMainLanguage } from '../../support/languages';
import { changesBetween, type Activity } from '../activity/record';

type PricedProduct = Pick<Product, 'id' | 'name' | 'price' | 'optionGroups'>;

function pricesOf(actor: Actor, product: PricedProduct) {
  const productName = inMainLanguage(actor, product.name);
  const choices = product.optionGroups.flatMap((group) => group.choices);
  return [
    { id: product.id, subject: productName, price: product.price },
    ...choices.map(({ id, name, priceDifference }) => ({
      id,
      subject: `${productName} (${inMainLanguage(actor, name)})`,
      price: priceDifference,
    })),
  ];
}

/** An entry for the activity log for each new price, the product's own or a choice's. */
export function priceChangesBetween(
  actor: Actor,
  before: PricedProduct,
  after: PricedProduct,
  at: Instant,
): Activity[] {
  const formerPrices = pricesOf(actor, before);
  return pricesOf(actor, after).flatMap((present) => {
    const former = formerPrices.find(({ id }) => id === present.id);
    if (!former || former.price === present.price) return [];
    const changes = changesBetween(former, present, ['price']);
    return { action: 'price_changed', subject: present.subject, changes, at };
  });
}
