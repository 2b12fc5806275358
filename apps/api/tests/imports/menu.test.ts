import { describe, expect, it } from 'vitest';
import {
  bodyOf,
  createCafe,
  createCafeWithMenu,
  extraOptions,
  readProduct,
  sizeOptions,
  times,
} from '../support';
import { csv, readPrices, readProducts, sendMenu } from './support';

const square = csv(
  'Reference Handle,Item Name,Variation Name,Categories,Item Type,Price,Price Old Town',
  '#latte-large,Latte,Large,Coffee,Prepared food,5.50,9',
  '#scone,Scone,Regular,Bakery,Prepared food,3.00,9',
  '#latte-small,Latte,Small,Coffee,Prepared food,4.50,9',
);

const loyverse = csv(
  'Handle,Name,Category,Description,Option 1 name,Option 1 value,Cost,Price [Old Town]',
  'lemon,Lemon,Tea,"<p>Black tea &amp; <a href=""https://example.com"">lemon</a></p><p>Hot</p>",Pot,Small,1,3.00',
  'lemon,,,,,Large,1,5.00',
  'lemon-2,Lemon,Cakes,,,,1,4.00',
  'nuts,Nuts,Snacks,,,,1,variable',
);

const shopify = csv(
  'Handle,Title,Body (HTML),Product Category,Type,Option1 Name,Option1 Value,Option2 Value,Variant Price',
  'beans,Beans,,Food > Coffee,Retail,Bag,250 g,Whole,12.00',
  'beans,,,,,,250 g,Ground,13.00',
  'beans,,,,,,,,',
  'mug,Mug,,Home,Retail,Title,Default Title,,9.00',
);

describe("other systems' exports", () => {
  it.each([
    ['Square', square, ['Coffee / Latte / Large: 550', 'Coffee / Latte / Small: 450', 'Bakery / Scone: 300']],
    ['Loyverse', loyverse, ['Tea / Lemon / Small: 300', 'Tea / Lemon / Large: 500', 'Cakes / Lemon: 400']],
    [
      'Shopify',
      shopify,
      ['Retail / Beans / 250 g / Whole: 1200', 'Retail / Beans / 250 g / Ground: 1300', 'Retail / Mug: 900'],
    ],
  ])("reads %s's as it comes", async (_system, file, prices) => {
    const cafe = await createCafe();

    await bodyOf(sendMenu(cafe, file));

    expect(await readPrices(cafe)).toEqual(prices);
  });

  it.each(Object.entries({ square, loyverse, shopify }))(
    'changes nothing when the %s file comes again',
    async (_system, file) => {
      const cafe = await createCafe();
      await sendMenu(cafe, file);

      expect(await bodyOf(sendMenu(cafe, file))).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
    },
  );

  it('turns an HTML description into text', async () => {
    const cafe = await createCafe();

    await sendMenu(cafe, loyverse);

    expect((await readProducts(cafe))[0].description).toEqual({ en: 'Black tea & lemon\n\nHot' });
  });
});

it.each([
  ['Nuts,variable', 'price_variable'],
  ['Nuts,1.250', 'price_ambiguous'],
  ['Nuts,-2', 'price_invalid'],
  ['Nuts,$2', 'price_invalid'],
  ['Nuts,99999999999', 'price_invalid'],
  ['Nuts,4,50', 'extra_cells'],
  [',2', 'name_missing'],
  ['TEA,3', 'duplicate_row'],
  ['Ｔｅａ.,3', 'duplicate_row'],
  ['Total,2', 'total_row'],
  [`${'n'.repeat(201)},2`, 'text_too_long'],
])('skips the row %s as %s, and takes the rest', async (row, reason) => {
  const result = await bodyOf(sendMenu(await createCafe(), csv('Name,Price', 'Tea,2', row)));

  expect(result).toMatchObject({ created: 1, skipped: [{ row: 3, reason }] });
});

it("keeps a skipped row's other sizes from the product above it", async () => {
  const cafe = await createCafe();

  await sendMenu(cafe, csv('Name,Size,Price', 'Tea,,2', 'Latte,Small,4,50', ',Large,5'));

  expect(await readPrices(cafe)).toEqual(['Other / Tea: 200', 'Other / Latte / Large: 500']);
});

it('previews without saving', async () => {
  const cafe = await createCafeWithMenu();

  const preview = await bodyOf(sendMenu(cafe, square, { dryRun: true }));

  expect(preview).toMatchObject({
    created: 1,
    updated: 1,
    examples: { created: ['Scone'], updated: ['Latte'] },
  });
  expect(await readPrices(cafe)).toEqual(['Coffee / Latte: 450']);
});

it('offers a new product at every branch', async () => {
  const cafe = await createCafe();

  await sendMenu(cafe, square);

  expect((await readProducts(cafe))[0].branchIds).toEqual([cafe.branch.id, cafe.otherBranch.id].sort());
});

it('makes no duplicates when one file is sent three times at once', async () => {
  const cafe = await createCafe();

  await times(3, () => bodyOf(sendMenu(cafe, square)));

  expect(await readProducts(cafe)).toHaveLength(2);
});

it('gives a repeated key its first answer', async () => {
  const { owner } = await createCafe();
  const form = new FormData();
  form.append('file', new Blob([square]), 'menu.csv');

  const answers = await times(2, () => bodyOf(owner.post('/imports/menu', form, 'one key')));

  expect(answers.map(({ created }) => created)).toEqual([2, 2]);
});

it('saves nothing from a file that overfills the menu', async () => {
  const cafe = await createCafeWithMenu();
  const rows = Array.from({ length: 5000 }, (_, index) => `Tea ${index},2`);

  const response = await sendMenu(cafe, csv('Name,Price', ...rows));

  expect(response.body.code).toBe('too_many_products');
  expect(await readProducts(cafe)).toHaveLength(1);
});

describe('a product that is already on the menu', () => {
  it('keeps all that the file leaves out', async () => {
    const cafe = await createCafeWithMenu({
      name: { en: 'Latte', az: 'Südlü qəhvə' },
      description: { en: 'Mild' },
      optionGroups: [extraOptions],
    });

    await sendMenu(cafe, csv('Name,Description,Price', 'SÜDLÜ QƏHVƏ,,5'));

    expect(await readProduct(cafe, cafe.latte)).toEqual({ ...cafe.latte, price: 500 });
  });

  it('keeps the price of a size that the file leaves out', async () => {
    const cafe = await createCafeWithMenu({ optionGroups: [sizeOptions] });

    await sendMenu(cafe, csv('Name,Size,Price', 'Latte,Small,5'));

    expect(await readPrices(cafe)).toEqual(['Coffee / Latte / Small: 500', 'Coffee / Latte / Large: 550']);
  });

  it('has its new price logged', async () => {
    const cafe = await createCafeWithMenu();

    await sendMenu(cafe, csv('Name,Price', 'Latte,5'));

    const { items } = await bodyOf(cafe.owner.get('/activity'));
    expect(items.filter(({ action }) => action === 'price_changed')).toMatchObject([
      { subject: 'Latte', changes: [{ field: 'price', from: 450, to: 500 }] },
    ]);
  });

  it("isn't priced below what its options take off", async () => {
    const cafe = await createCafeWithMenu({ optionGroups: [extraOptions] });

    const result = await bodyOf(sendMenu(cafe, csv('Name,Price', 'Latte,0.10')));

    expect(result.skipped).toEqual([{ row: 2, reason: 'price_below_options' }]);
  });

  it("isn't guessed at when two categories have its name", async () => {
    const cafe = await createCafe();
    await sendMenu(cafe, loyverse);

    const result = await bodyOf(sendMenu(cafe, csv('Name,Price', 'Lemon,9')));

    expect(result.skipped).toEqual([{ row: 2, reason: 'name_ambiguous' }]);
  });
});
