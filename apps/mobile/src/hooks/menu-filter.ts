import {
  matchesSearch,
  searchTerms,
  searchTextOf,
  type LocalizedText,
  type Menu,
  type Product,
} from '@mohur/contract';
import { useMemo, useState } from 'react';

export type MenuEntry = { id: string; heading: LocalizedText } | { id: string; product: Product };

function listEntries(menu: Menu, search: string, categoryId: string | null): MenuEntry[] {
  const terms = searchTerms(search);
  const isFound = (product: Product) => matchesSearch(searchTextOf(...Object.values(product.name)), terms);

  return menu.categories
    .filter((category) => categoryId === null || category.id === categoryId)
    .flatMap(({ id, name, products }) => {
      const found = search ? products.filter(isFound) : products;
      if (found.length === 0) return [];
      return [{ id, heading: name }, ...found.map((product) => ({ id: product.id, product }))];
    });
}

/** Narrows a menu on the phone, so it works offline. A search covers every category and language. */
export function useMenuFilter(menu: Menu | undefined) {
  const [search, setSearch] = useState('');
  const [chosenId, chooseCategory] = useState<string | null>(null);
  const categories = menu?.categories.filter((category) => category.products.length > 0) ?? [];
  const categoryId = !search && categories.some(({ id }) => id === chosenId) ? chosenId : null;
  const entries = useMemo(() => menu && listEntries(menu, search, categoryId), [menu, search, categoryId]);
  return { entries, categories, categoryId, chooseCategory, search, setSearch };
}

export type MenuFilter = ReturnType<typeof useMenuFilter>;
