import { pickTranslation, type Instant, type LocalizedText, type Product } from '@mohur/contract';
import type { Database } from '../../database/connection';
import type { Member } from '../../support/access';
import { changesBetween, recordActivity } from '../activity/record';

function pricesOf(product: Product, language: string) {
  const wordOf = (name: LocalizedText) => pickTranslation(name, language, language);
  const choices = product.optionGroups.flatMap((group) => group.choices);
  return [
    { id: product.id, subject: wordOf(product.name), price: product.price },
    ...choices.map(({ id, name, priceDifference }) => ({
      id,
      subject: `${wordOf(product.name)} (${wordOf(name)})`,
      price: priceDifference,
    })),
  ];
}

/** Notes a change of the product's price, or of a choice's, in the owner's activity log. */
export async function recordPriceChanges(
  transaction: Database,
  member: Member,
  before: Product,
  after: Product,
  at: Instant,
) {
  const { defaultLanguage } = member.business;
  const formerPrices = pricesOf(before, defaultLanguage);
  for (const present of pricesOf(after, defaultLanguage)) {
    const former = formerPrices.find(({ id }) => id === present.id);
    if (!former || former.price === present.price) continue;
    const changes = changesBetween(former, present, ['price']);
    await recordActivity(transaction, member, {
      action: 'price_changed',
      subject: present.subject,
      changes,
      at,
    });
  }
}
