import { randomUUID } from 'node:crypto';
import type { ContentLanguage, OptionGroup, Product } from '@mohur/contract';
import { keyOf } from '../cells';
import type { Listing } from './listings';
import { findNamed, standardNames } from './names';

type Pricing = Pick<Product, 'price' | 'optionGroups'>;

// What Square and Shopify call the only variation of a product that has no options.
const placeholderSizes = ['', 'regular', 'default title'];

function findGroupWithSizes({ optionGroups }: Pricing, { variations }: Listing, language: ContentLanguage) {
  return optionGroups.find(
    ({ kind, choices }) =>
      kind === 'one' && variations.some(({ size }) => findNamed(choices, size, language)),
  );
}

function findOrStartGroup(
  { optionGroups }: Pricing,
  { optionName }: Listing,
  language: ContentLanguage,
): OptionGroup {
  const groups = optionGroups.filter(({ kind }) => kind === 'one');
  const present = findNamed(groups, optionName || standardNames.optionGroup.en, language);
  const name = optionName ? { [language]: optionName } : standardNames.optionGroup;
  return present ?? { id: randomUUID(), name, kind: 'one', choices: [] };
}

/** Choices that the file doesn't mention stay, at the price that they had. */
function mergeChoices(price: number, group: OptionGroup, listing: Listing, language: ContentLanguage) {
  const choices = structuredClone(group.choices);
  for (const variation of listing.variations) {
    const priceDifference = variation.price - price;
    const present = findNamed(choices, variation.size || standardNames.choice.en, language);
    const name = variation.size ? { [language]: variation.size } : standardNames.choice;
    if (present) present.priceDifference = priceDifference;
    else choices.push({ id: randomUUID(), name, priceDifference });
  }
  return choices;
}

const firstDifference = (choices: OptionGroup['choices']) => choices[0]?.priceDifference ?? 0;

/** The product's price and options once each of the listing's sizes costs what the file says. */
export function applyPrices(before: Pricing, listing: Listing, language: ContentLanguage): Pricing {
  const knownGroup = findGroupWithSizes(before, listing, language);
  const [first, second] = listing.variations;
  if (!knownGroup && first && !second && placeholderSizes.includes(keyOf(first.size)))
    return { price: first.price, optionGroups: before.optionGroups };

  const group = knownGroup ?? findOrStartGroup(before, listing, language);
  const merged = mergeChoices(before.price, group, listing, language);
  // The product's own price moves with its first choice, which an order takes by default.
  const rise = Math.max(firstDifference(merged) - firstDifference(group.choices), -before.price);
  const choices = merged.map((choice) => ({ ...choice, priceDifference: choice.priceDifference - rise }));

  const groups = before.optionGroups.includes(group) ? before.optionGroups : [...before.optionGroups, group];
  return {
    price: before.price + rise,
    optionGroups: groups.map((other) => (other === group ? { ...group, choices } : other)),
  };
}
