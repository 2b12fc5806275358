import type { MenuCategory, Product } from '@mohur/contract';
import { keyOf } from '../cells';
import { paced } from '../pacing';
import type { Listing } from './listings';
import { keysOf, readsAs, standardNames } from './names';

export type StoredProduct = Pick<
  Product,
  'id' | 'categoryId' | 'name' | 'description' | 'price' | 'optionGroups'
>;
export type StoredCategory = Pick<MenuCategory, 'id' | 'name' | 'sortIndex'>;

export interface StoredMenu {
  categories: StoredCategory[];
  products: StoredProduct[];
}

async function indexByName(products: StoredProduct[]) {
  const namesakes = new Map<string, StoredProduct[]>();
  for await (const product of paced(products))
    for (const key of keysOf(product.name)) namesakes.set(key, [...(namesakes.get(key) ?? []), product]);
  return namesakes;
}

/**
 * Pairs listings with products, each product once: by the id that our own export carries, then by name
 * and category, and last, for a listing without a category, by name alone.
 */
export async function matchListings(listings: Listing[], { categories, products }: StoredMenu) {
  const matches = new Map<Listing, StoredProduct | 'ambiguous'>();
  const unmatched = new Map(products.map((product) => [product.id, product]));
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
  const byName = await indexByName(products);
  const namesakesOf = ({ name }: Listing) =>
    (byName.get(keyOf(name)) ?? []).filter(({ id }) => unmatched.has(id));

  const withSameId = (listing: Listing) => unmatched.get(listing.handle);

  const inSameCategory = (listing: Listing) =>
    namesakesOf(listing).find(({ categoryId }) =>
      readsAs(categoryNames.get(categoryId) ?? {}, listing.category || standardNames.category.en),
    );

  function inAnyCategory(listing: Listing) {
    const namesakes = listing.category ? [] : namesakesOf(listing);
    return namesakes.length > 1 ? 'ambiguous' : namesakes[0];
  }

  for (const findProduct of [withSameId, inSameCategory, inAnyCategory]) {
    for await (const listing of paced(listings)) {
      const match = matches.get(listing) ?? findProduct(listing);
      if (match) matches.set(listing, match);
      if (match && match !== 'ambiguous') unmatched.delete(match.id);
    }
  }
  return matches;
}
