import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  lowestPrice,
  menuLimits,
  type ContentLanguage,
  type LocalizedText,
  type SkippedRow,
  type SkipReason,
} from '@mohur/contract';
import { Refusal } from '../../../support/refusal';
import { paced } from '../pacing';
import { tooManyProducts, type Listing } from './listings';
import { matchListings, type StoredCategory, type StoredMenu, type StoredProduct } from './matching';
import { findNamed, readsAs, standardNames } from './names';
import { applyPrices } from './pricing';
import { readDescription } from './values';

export interface MenuPlan {
  newCategories: StoredCategory[];
  created: { name: string; after: StoredProduct }[];
  updated: { name: string; before: StoredProduct; after: StoredProduct }[];
  unchanged: number;
  skipped: SkippedRow[];
}

function chooseCategory(
  categories: StoredCategory[],
  { category }: Listing,
  product: StoredProduct | undefined,
  language: ContentLanguage,
): StoredCategory {
  const present = categories.find(({ id }) => id === product?.categoryId);
  if (present && (!category || readsAs(present.name, category))) return present;
  return (
    findNamed(categories, category || standardNames.category.en, language) ?? {
      id: randomUUID(),
      name: category ? { [language]: category } : standardNames.category,
      sortIndex: (categories.at(-1)?.sortIndex ?? -1) + 1,
    }
  );
}

/** An empty cell erases nothing, and other translations stay. */
const reworded = (translations: LocalizedText, text: string, language: ContentLanguage) =>
  !text || readsAs(translations, text) ? translations : { ...translations, [language]: text };

function applyListing(product: StoredProduct | undefined, listing: Listing, language: ContentLanguage) {
  const before = product ?? { id: randomUUID(), name: {}, description: {}, price: 0, optionGroups: [] };
  // A description of ours that only looks like HTML must come back from an export as it was.
  const isSameDescription = readsAs(before.description, listing.descriptionCell);
  const description = isSameDescription ? '' : readDescription(listing.descriptionCell);
  return {
    id: before.id,
    name: reworded(before.name, listing.name, language),
    description: reworded(before.description, description, language),
    ...applyPrices(before, listing, language),
  };
}

function findFault(product: StoredProduct): SkipReason | undefined {
  const { optionGroups, price } = product;
  if (optionGroups.length > menuLimits.optionGroups) return 'too_many_options';
  if (optionGroups.some(({ choices }) => choices.length > menuLimits.choices)) return 'too_many_options';
  if (price > menuLimits.price) return 'price_invalid';
  if (lowestPrice(product) < 0) return 'price_below_options';
}

export async function planMenu(listings: Listing[], menu: StoredMenu, language: ContentLanguage) {
  const plan: MenuPlan = { newCategories: [], created: [], updated: [], unchanged: 0, skipped: [] };
  const categories = [...menu.categories];

  function addCategory(category: StoredCategory) {
    if (categories.length >= menuLimits.categories)
      throw new Refusal('too_many_categories', { details: { limit: menuLimits.categories } });
    categories.push(category);
    plan.newCategories.push(category);
  }

  function addListing(listing: Listing, before?: StoredProduct): SkipReason | undefined {
    const category = chooseCategory(categories, listing, before, language);
    const after = { ...applyListing(before, listing, language), categoryId: category.id };
    const fault = findFault(after);
    if (fault) return fault;

    if (!categories.includes(category)) addCategory(category);
    if (!before) plan.created.push({ name: listing.name, after });
    else if (isDeepStrictEqual(before, after)) plan.unchanged += 1;
    else plan.updated.push({ name: listing.name, before, after });
  }

  const matches = await matchListings(listings, menu);
  for await (const listing of paced(listings)) {
    const match = matches.get(listing);
    const reason = match === 'ambiguous' ? 'name_ambiguous' : addListing(listing, match);
    if (reason) plan.skipped.push(...listing.variations.map(({ row }) => ({ row, reason })));
  }
  if (menu.products.length + plan.created.length > menuLimits.products) throw tooManyProducts();
  return plan;
}
