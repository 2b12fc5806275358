import {
  bodyOf,
  createCafe,
  createCafeWithMenu,
  createCategory,
  createProduct,
  createSharedProduct,
  extraOptions,
  moveUp,
  openApp,
  readProduct,
  saveForm,
  screen,
  sizeOptions,
  tap,
  type,
  waitFor,
  waitUntilGone,
} from './support';

it('finds a product by its name in another language', async () => {
  const cafe = await createCafeWithMenu();
  await createProduct(cafe, { name: { en: 'Almond pastry', az: 'Şəkərbura' } });
  await openApp(cafe.staff, '/menu');

  await type('Search the menu', 'sheker');

  await waitUntilGone('Latte');
  expect(await screen.findByText('Almond pastry')).toBeOnTheScreen();
});

it('shows staff a product without a way to change the menu', async () => {
  const cafe = await createCafeWithMenu({ description: { en: 'Made by hand' } });
  await openApp(cafe.staff, '/menu');

  await tap(/Latte/);

  await screen.findByText('Made by hand');
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', { name: /Edit|Delete|New product|Categories/ })).toBeNull();
});

it('adds a product with a comma in its price and an option that takes money off', async () => {
  const cafe = await createCafe();
  await createCategory(cafe);
  await openApp(cafe.manager, '/menu');

  await tap('New product');
  await type('Name (English)', 'Mocha');
  await type('Price', '4,50');
  await tap('Add an option group');
  await type('Group name (English)', 'Cup');
  await type('Choice name (English)', 'Own cup');
  await type('Price difference', '0.3');
  await tap('Take it off the price');
  await tap('Save');

  expect(await screen.findByText('4.50 ₼ · Cup')).toBeOnTheScreen();
  const { items } = await bodyOf(cafe.owner.get('/menu/products'));
  expect(items[0].optionGroups[0].choices).toMatchObject([{ priceDifference: -30 }]);
});

it('refuses a third decimal in manat, with the reason', async () => {
  const cafe = await createCafeWithMenu();
  await openApp(cafe.owner, `/menu/products/${cafe.latte.id}`);

  await type('Price', '4,505');
  await tap('Save');

  expect(await screen.findByText('A price in this currency has at most 2 decimals.')).toBeOnTheScreen();
});

it('removes one choice and leaves the rest of a product in yen as it was', async () => {
  const cafe = await createCafe({ currency: 'JPY' });
  const product = await createProduct(cafe, { price: 1250, optionGroups: [sizeOptions, extraOptions] });
  await openApp(cafe.owner, `/menu/products/${product.id}`);

  await tap('Remove Small');
  await saveForm();

  product.optionGroups[0].choices.shift();
  expect(await readProduct(cafe, product)).toEqual(product);
});

it("lets a manager mark a shared product sold out, though they can't edit it", async () => {
  const cafe = await createCafe();
  await createSharedProduct(cafe);
  await openApp(cafe.manager, '/menu');

  await tap(/Latte/);
  await tap('Sold out today', 'switch');

  expect(await screen.findByRole('switch', { name: 'Sold out today', checked: true })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('reorders categories with a screen reader', async () => {
  const cafe = await createCafeWithMenu();
  const tea = await createCategory(cafe, 'Tea');
  await openApp(cafe.manager, '/menu/categories');

  await moveUp('Tea');

  await waitFor(async () => expect((await cafe.owner.get('/menu')).body.categories[0].id).toBe(tea.id));
});

it('says that a category has products before deleting it', async () => {
  const cafe = await createCafeWithMenu();
  await openApp(cafe.owner, '/menu/categories');

  await tap('Delete Coffee');
  await screen.findByText(/Its 1 product will be deleted too/);
  await tap('Delete category');

  expect(await screen.findByText('Start with a category')).toBeOnTheScreen();
});
