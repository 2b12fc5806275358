import { expect, it } from 'vitest';
import {
  bodyOf,
  createCafe,
  createCategory,
  createProduct,
  createSharedProduct,
  productInput,
} from '../support';

async function categoryNames(cafe) {
  const menu = await bodyOf(cafe.staff.get('/menu', { branchId: cafe.branch.id }));
  return menu.categories.map((category) => category.name.en);
}

it('puts a new category last', async () => {
  const cafe = await createCafe();
  await createCategory(cafe, 'Tea');

  await cafe.manager.post('/menu/categories', { name: { en: 'Cakes' } });

  expect(await categoryNames(cafe)).toEqual(['Tea', 'Cakes']);
});

it('lets a manager reorder, and puts the categories left out after the rest', async () => {
  const cafe = await createCafe();
  const { categoryId } = await createSharedProduct(cafe);
  await createCategory(cafe, 'Cakes');
  const tea = await createCategory(cafe, 'Tea');

  await cafe.manager.post('/menu/categories/order', { categoryIds: [tea.id, categoryId] });

  expect(await categoryNames(cafe)).toEqual(['Tea', 'Coffee', 'Cakes']);
});

it("refuses an order that names another business's category", async () => {
  const cafe = await createCafe();
  const foreign = await createCategory(await createCafe());

  expect((await cafe.owner.post('/menu/categories/order', { categoryIds: [foreign.id] })).status).toBe(404);
});

it('says how many products a category has before deleting it', async () => {
  const cafe = await createCafe();
  const { categoryId } = await createProduct(cafe);

  const response = await cafe.owner.delete(`/menu/categories/${categoryId}`);

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'category_not_empty', details: { products: 1 } },
  });
});

it('deletes a category with its products when told to', async () => {
  const cafe = await createCafe();
  const product = await createProduct(cafe);

  await cafe.manager.delete(`/menu/categories/${product.categoryId}?withProducts=true`);

  expect(await categoryNames(cafe)).toEqual([]);
  expect((await cafe.owner.get(`/menu/products/${product.id}`)).status).toBe(404);
});

it('lets only one of adding a product and deleting its empty category win', async () => {
  const cafe = await createCafe();
  const category = await createCategory(cafe);

  const responses = await Promise.all([
    cafe.owner.post('/menu/products', productInput(cafe, category.id)),
    cafe.manager.delete(`/menu/categories/${category.id}`),
  ]);

  expect([
    [200, 409],
    [404, 204],
  ]).toContainEqual(responses.map(({ status }) => status));
});

it('lets a manager rename a category whose products are all theirs', async () => {
  const cafe = await createCafe();
  const { categoryId } = await createProduct(cafe);

  await cafe.manager.patch(`/menu/categories/${categoryId}`, { name: { en: 'Hot drinks' } });

  expect(await categoryNames(cafe)).toEqual(['Hot drinks']);
});

it('keeps a manager from renaming or deleting a category that another branch uses', async () => {
  const cafe = await createCafe();
  const path = `/menu/categories/${(await createSharedProduct(cafe)).categoryId}`;

  expect((await cafe.manager.patch(path, { name: { en: 'Mine' } })).status).toBe(403);
  expect((await cafe.manager.delete(`${path}?withProducts=true`)).status).toBe(403);
});

it('lets staff change no category', async () => {
  const cafe = await createCafe();
  const { id, name } = await createCategory(cafe);

  const responses = await Promise.all([
    cafe.staff.post('/menu/categories', { name }),
    cafe.staff.post('/menu/categories/order', { categoryIds: [id] }),
    cafe.staff.patch(`/menu/categories/${id}`, { name }),
    cafe.staff.delete(`/menu/categories/${id}`),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
});
