import { describe, expect, it } from 'vitest';
import {
  bodyOf,
  changeProduct,
  clock,
  createCafe,
  createCategory,
  createImage,
  createProduct,
  createSharedProduct,
  extraOptions,
  markSoldOut,
  productInput,
  readProduct,
  runSql,
  sizeOptions,
} from '../support';

it("lists a branch's products in the order they were added, in the business's currency", async () => {
  const cafe = await createCafe({ currency: 'JPY' });
  const { categoryId } = await createProduct(cafe, { name: { en: 'Mocha' } });
  await createProduct(cafe, { categoryId, name: { en: 'Cortado' } });
  await createProduct(cafe, { categoryId, branchIds: [cafe.otherBranch.id] });

  const menu = await bodyOf(cafe.owner.get('/menu', { branchId: cafe.branch.id }));

  expect(menu.categories[0].products).toMatchObject([
    { name: { en: 'Mocha' }, currency: 'JPY', available: true },
    { name: { en: 'Cortado' } },
  ]);
});

it("hides another branch's products from staff", async () => {
  const cafe = await createCafe();
  const product = await createProduct(cafe, { branchIds: [cafe.otherBranch.id] });

  expect((await bodyOf(cafe.staff.get('/menu/products'))).items).toEqual([]);
  expect((await cafe.staff.get(`/menu/products/${product.id}`)).status).toBe(403);
  expect((await cafe.staff.get('/menu', { branchId: cafe.otherBranch.id })).status).toBe(403);
});

it('changes only the fields that are sent', async () => {
  const cafe = await createCafe();
  const { url } = await createImage(cafe);
  const product = await createProduct(cafe, { imageUrl: url, available: false, optionGroups: [sizeOptions] });

  expect(await changeProduct(cafe, product, { price: 500 })).toEqual({
    ...product,
    imageUrl: url,
    price: 500,
  });
});

it("records a change of a price, or of a choice's, for the owner", async () => {
  const cafe = await createCafe();
  const { optionGroups, ...product } = await createProduct(cafe, { optionGroups: [sizeOptions] });
  optionGroups[0].choices[1].priceDifference = 150;

  await changeProduct(cafe, product, { price: 500, optionGroups });

  const noted = await runSql(
    "select subject, changes from activity where business_id = $1 and action = 'price_changed' order by subject",
    [cafe.business.id],
  );
  expect(noted).toEqual([
    { subject: 'Latte', changes: [{ field: 'price', from: 450, to: 500 }] },
    { subject: 'Latte (Large)', changes: [{ field: 'price', from: 100, to: 150 }] },
  ]);
});

it.each([
  ['price', { price: 4.5 }],
  ['price', { price: 2 ** 31 }],
  ['price', { price: 20, optionGroups: [extraOptions] }],
  ['name', { name: { en: ' ' } }],
  ['branchIds', { branchIds: [] }],
  ['currency', { currency: 'USD' }],
])('refuses a product for its %s: %j', async (field, overrides) => {
  const cafe = await createCafe();
  const category = await createCategory(cafe);

  const response = await cafe.owner.post('/menu/products', productInput(cafe, category.id, overrides));

  expect([response.status, Object.keys(response.body.fields)]).toEqual([422, [field]]);
});

it("refuses another business's category", async () => {
  const cafe = await createCafe();
  const foreign = await createCategory(await createCafe());

  expect((await cafe.owner.post('/menu/products', productInput(cafe, foreign.id))).status).toBe(404);
});

it('stops at 5,000 products', async () => {
  const cafe = await createCafe();
  const category = await createCategory(cafe);
  await runSql(
    `insert into products (business_id, category_id, name, price, created_at)
     select $1, $2, '{"en": "Bun"}', 100, now() from generate_series(1, 5000)`,
    [cafe.business.id, category.id],
  );

  const response = await cafe.owner.post('/menu/products', productInput(cafe, category.id));

  expect(response.body.code).toBe('too_many_products');
});

describe('roles', () => {
  it('lets a manager change a product whose branches are all theirs', async () => {
    const cafe = await createCafe();
    const product = await createProduct(cafe);

    expect((await cafe.manager.patch(`/menu/products/${product.id}`, { price: 1 })).body.price).toBe(1);
  });

  it('keeps a manager from changing or deleting a shared product', async () => {
    const cafe = await createCafe();
    const path = `/menu/products/${(await createSharedProduct(cafe)).id}`;

    expect((await cafe.manager.patch(path, { branchIds: [cafe.branch.id] })).status).toBe(403);
    expect((await cafe.manager.delete(path)).status).toBe(403);
  });

  it("keeps a manager from putting a product on another branch's menu", async () => {
    const cafe = await createCafe();
    const path = `/menu/products/${(await createProduct(cafe)).id}`;

    expect((await cafe.manager.patch(path, { branchIds: [cafe.otherBranch.id] })).status).toBe(403);
  });

  it('lets staff change no product', async () => {
    const cafe = await createCafe();
    const product = await createProduct(cafe);

    const responses = await Promise.all([
      cafe.staff.post('/menu/products', productInput(cafe, product.categoryId)),
      cafe.staff.patch(`/menu/products/${product.id}`, { price: 1 }),
      cafe.staff.delete(`/menu/products/${product.id}`),
      markSoldOut(cafe, product, { by: cafe.staff }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  });
});

describe('sold out today', () => {
  it('is set by a manager at their own branch, even on a shared product', async () => {
    const cafe = await createCafe();
    const product = await createSharedProduct(cafe);

    expect((await markSoldOut(cafe, product)).body.soldOutBranchIds).toEqual([cafe.branch.id]);
  });

  it("can't be set by a manager at another branch", async () => {
    const cafe = await createCafe();
    const product = await createSharedProduct(cafe);

    expect((await markSoldOut(cafe, product, { at: cafe.otherBranch })).status).toBe(403);
  });

  it("ends at the branch's midnight", async () => {
    const cafe = await createCafe({ timezone: 'Asia/Baku' });
    const product = await createProduct(cafe);
    await markSoldOut(cafe, product);

    clock.set('2027-03-10T19:59:59Z');
    expect((await readProduct(cafe, product)).soldOutBranchIds).toEqual([cafe.branch.id]);
    clock.set('2027-03-10T20:00:00Z');
    expect((await readProduct(cafe, product)).soldOutBranchIds).toEqual([]);
  });

  it('can be taken back', async () => {
    const cafe = await createCafe();
    const product = await createProduct(cafe);
    await markSoldOut(cafe, product);

    expect((await markSoldOut(cafe, product, { soldOut: false })).body.soldOutBranchIds).toEqual([]);
  });

  it('outlasts an edit of the product', async () => {
    const cafe = await createCafe();
    const product = await createSharedProduct(cafe);
    await markSoldOut(cafe, product);

    const edited = await changeProduct(cafe, product, { branchIds: [cafe.branch.id] });

    expect(edited.soldOutBranchIds).toEqual([cafe.branch.id]);
  });
});
