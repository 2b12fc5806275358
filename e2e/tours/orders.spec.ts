import {
  advanceOrder,
  bodyOf,
  createAppCustomer,
  createCafe,
  createCafeWithMenu,
  createCategory,
  createOnlineOrder,
  createOrder,
  expect,
  test,
  uniquePhone,
} from '../support';

const starting = (label) => new RegExp(`^${label}`);

test('orders in the demo business', async ({ page, phone, snap, t }) => {
  const openFirstOrder = () => page.getByRole('button', { name: /^#\d/ }).first().click();
  await phone.signInToDemo('manager');
  await phone.open('/orders');
  await snap('orders');
  await phone.tap(t('ordering.states.open', { minutes: 15 }));
  await snap('orders-online-ordering');
  await phone.tap(t('common.close'));

  await openFirstOrder();
  await snap('orders-detail');
  await phone.tap(t('orders.cancel'));
  await snap('orders-cancel');
  await phone.tap(t('common.close'));
  await phone.tap(t('orders.edit'));
  await snap('orders-edit');

  await phone.open('/orders');
  await phone.tap(starting(t('orders.statuses.done')), 'tab');
  await snap('orders-done');
  await openFirstOrder();
  await snap('orders-detail-done');
});

test('taking an order in the demo business', async ({ phone, snap, t }) => {
  await phone.signInToDemo('staff');
  await phone.open('/orders/new');
  await phone.tap(t('basket.addNamed', { name: 'Espresso' }));
  await phone.tap(t('basket.addNamed', { name: 'Latte' }));
  await phone.tap(/^(Oat milk|Yulaf südü)/, 'checkbox');
  await snap('basket-options');
  await phone.tap(t('common.add'));
  await snap('basket-menu');
  await phone.tap(/^(Pastries|Şirniyyat)/, 'tab');
  await snap('basket-sold-out');
  await phone.tap(starting(t('basket.review')));
  await snap('basket-review');
  await phone.tap(t('basket.addCustomer'));
  await snap('basket-customer');
});

test('the menu of the demo business', async ({ phone, snap, t }) => {
  await phone.signInToDemo('owner');
  await phone.open('/menu');
  await snap('menu');
  await phone.tap(/^Latte/);
  await snap('menu-product');
  await phone.tap(t('common.edit'));
  await expect(phone.text(t('menu.price'))).toBeVisible();
  await snap('menu-editor');
  await phone.tap(/^(Medium|Orta)/);
  await snap('menu-editor-options');

  await phone.open('/menu');
  await phone.tap(/^(Kitchen|Mətbəx)/, 'tab');
  await snap('menu-kitchen');
  await phone.tap(/^(Cold drinks|Soyuq içkilər)/, 'tab');
  await snap('menu-unavailable');
  await phone.tap(t('menuCategories.title'));
  await snap('menu-categories');
});

test('a category being dragged', async ({ page, phone, snap, t }) => {
  const cafe = await createCafe();
  for (const name of ['Coffee', 'Tea', 'Cakes']) await createCategory(cafe, name);
  await phone.signIn(cafe.owner.email);
  await phone.open('/menu/categories');

  const handle = page.getByLabel(t('common.reorder', { name: 'Coffee' }));
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  const longPress = 300;
  await page.mouse.down();
  await page.waitForTimeout(longPress);
  await page.mouse.move(x + 22, y + 125, { steps: 12 });
  await snap('menu-categories-dragging');
  await page.mouse.up();

  const savedNames = async () =>
    (await bodyOf(cafe.owner.get('/menu'))).categories.map(({ name }) => name.en);
  await expect.poll(savedNames).toEqual(['Tea', 'Coffee', 'Cakes']);
});

test('an order arriving, and a first stamp for its customer', async ({ phone, snap, t }) => {
  const cafe = await createCafeWithMenu();
  const customer = await createAppCustomer(cafe, { phone: uniquePhone() });
  await phone.signIn(cafe.staff.email);
  await phone.open('/orders?status=done');
  await phone.tap(t('orders.add'));
  await expect(phone.text('Latte')).toBeVisible();

  const order = await createOnlineOrder(cafe, { customerId: customer.id, note: 'I am outside' });
  await expect(phone.text(t('navigation.arrivals.orders'))).toBeVisible();
  await snap('orders-arrival');
  await phone.tap(t('navigation.view'));
  await expect(phone.text('#1')).toBeVisible();
  await snap('orders-arrived');

  await phone.tap(/^#1/);
  await advanceOrder(cafe, order);
  await phone.tap(t('orders.addStamp'));
  await snap('orders-first-stamp');
  await phone.tap(t('cards.create'));
  await expect(phone.text('0/5')).toBeVisible();
});

test('an order that a colleague changes meanwhile', async ({ phone, snap, t }) => {
  const cafe = await createCafeWithMenu();
  const order = await createOrder(cafe);
  await phone.signIn(cafe.staff.email);
  await phone.open(`/orders/${order.id}/edit`);
  await phone.tap(t('common.increase', { label: 'Latte' }));

  await cafe.manager.patch(`/orders/${order.id}`, { items: [{ productId: cafe.latte.id, qty: 7 }] });
  await expect(phone.text(t('basket.changedElsewhere'))).toBeVisible();
  await snap('orders-changed-elsewhere');
  await phone.tap(t('basket.startAgain'));
  await expect(phone.text('7')).toBeVisible();
});

test('a product being deleted', async ({ phone, snap, t }) => {
  const cafe = await createCafeWithMenu();
  await phone.signIn(cafe.manager.email);
  await phone.open('/menu');
  await phone.tap(/^Latte/);
  await phone.tap(t('common.delete'));
  await expect(phone.text(t('menu.deleteMessage'))).toBeVisible();
  await snap('menu-delete');
  await phone.tap(t('menu.delete'));
  await expect(phone.text(t('menu.emptyTitle'))).toBeVisible();
});

test('the menu and orders with nothing yet', async ({ phone, snap }) => {
  const cafe = await createCafe();
  await phone.signIn(cafe.manager.email);
  for (const [path, name] of [
    ['/orders', 'orders-empty'],
    ['/orders/new', 'basket-empty'],
    ['/menu', 'menu-empty'],
    ['/menu/products/new', 'menu-no-categories'],
    ['/menu/categories/new', 'menu-category-editor'],
  ]) {
    await phone.open(path);
    await snap(name);
  }
});
