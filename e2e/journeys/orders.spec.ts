import { bodyOf, createCafeWithMenu, expect, sizeOptions, test } from '../support';

const withTotal = (label) => new RegExp(`^${label} · 11[.,]00`);

test('a barista takes an on-site order and moves it to Done', async ({ page, phone, t }) => {
  const cafe = await createCafeWithMenu({ optionGroups: [sizeOptions] });
  await phone.signIn(cafe.staff.email);

  await phone.tap(t('navigation.orders'), 'tab');
  await phone.tap(t('orders.add'));
  await phone.tap(t('basket.addNamed', { name: 'Latte' }));
  await phone.tap(/^Large/, 'radio');
  await phone.tap(t('common.increase', { label: t('basket.quantity') }));
  await phone.tap(t('common.add'));
  // A hurried double tap on Review must not place the order before its table is typed.
  await page.getByRole('button', { name: withTotal(t('basket.review')) }).dblclick();
  await phone.type(t('basket.table'), '4');
  await phone.tap(withTotal(t('basket.place')));

  for (const status of ['new', 'in_progress', 'ready']) {
    await phone.tap(`${t(`orders.statuses.${status}`)}, 1`, 'tab');
    await phone.tap(t(`orders.advance.${status}`));
  }
  await phone.tap(`${t('orders.statuses.done')}, 1`, 'tab');

  await expect(phone.text(t('orders.table', { label: '4' }))).toBeVisible();
  expect((await bodyOf(cafe.owner.get('/orders'))).items).toMatchObject([{ status: 'done', total: 1100 }]);
});
