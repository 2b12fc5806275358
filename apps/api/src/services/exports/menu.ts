import type { MenuCategory, Product } from '@mohur/contract';
import { sql } from 'kysely';
import { inMainLanguage } from '../../support/languages';
import { listCategories } from '../menu/read';
import { inMajorUnits, type Cell, type ExportScope, type Sheet } from './sheet';

type ExportedProduct = Pick<Product, 'id' | 'name' | 'description' | 'price' | 'available' | 'optionGroups'>;

const productsAPage = 25;
const onlySize = { name: {}, priceDifference: 0 };

/** A row for each choice of the product's first "choose one" group, as an import reads sizes. */
function productRows(
  { member, words }: ExportScope,
  category: MenuCategory,
  product: ExportedProduct,
): Cell[][] {
  const { currency } = member.business;
  const sizes = product.optionGroups.find(({ kind }) => kind === 'one');
  const otherOptions = product.optionGroups
    .filter((group) => group !== sizes)
    .flatMap((group) => group.choices)
    .map(
      ({ name, priceDifference }) =>
        `${inMainLanguage(member, name)} (${inMajorUnits(priceDifference, currency)})`,
    );

  return (sizes?.choices ?? [onlySize]).map((size) => [
    inMainLanguage(member, product.name),
    inMainLanguage(member, category.name),
    inMainLanguage(member, product.description),
    inMainLanguage(member, sizes?.name ?? {}),
    inMainLanguage(member, size.name),
    inMajorUnits(product.price + size.priceDifference, currency),
    currency,
    otherOptions.join('; '),
    product.available ? words.yes : words.no,
    product.id,
  ]);
}

async function* eachProductPage({ context, branchIds }: ExportScope, categoryId: string) {
  const products = context.database
    .selectFrom('products')
    .select(['id', 'position', 'name', 'description', 'price', 'available', 'optionGroups'])
    .where('categoryId', '=', categoryId)
    .where(sql<boolean>`id in (select product_id from product_branches where branch_id = any(${branchIds}))`)
    .orderBy('position')
    .limit(productsAPage);

  let after: number | undefined = 0;
  while (after !== undefined) {
    const page: (ExportedProduct & { position: number })[] = await products
      .where('position', '>', after)
      .execute();
    yield page;
    after = page[productsAPage - 1]?.position;
  }
}

export async function* menuSheet(scope: ExportScope): Sheet {
  const categories = await listCategories(scope.context.database, scope.member);
  yield [scope.words.headings.menu];
  for (const category of categories.items) {
    for await (const page of eachProductPage(scope, category.id))
      yield page.flatMap((product) => productRows(scope, category, product));
  }
}
