import { createCafe, createCafeWithMenu, createProgram, expect, test } from '../support';

async function chooseFile({ page, phone, t }, buffer) {
  const opening = page.waitForEvent('filechooser');
  await phone.tap(t('importing.chooseFile'));
  await (await opening).setFiles({ name: 'old-till.csv', mimeType: 'text/csv', buffer });
}

const menu = `Item Name,Variation Name,Categories,Price
Latte,Small,Coffee,4.80
Latte,Large,Coffee,5.80
Şəkərbura,,Pastries,2.50
Paxlava,,Pastries,3
Roasted nuts,,Snacks,variable
Wedding cake,,Cakes,1.250`;

const customers = `First Name,Last Name,Phone Number,Stamps
Rəşad,Məmmədov,055 200 00 01,7
Leyla,Əliyeva,'+994552000002,2
Nigar,Həsənova,055 200,1`;

test('importing a menu', async ({ page, phone, snap, t }) => {
  const cafe = await createCafeWithMenu();
  await phone.signIn(cafe.owner.email);
  await phone.open('/imports');
  await snap('import');
  await chooseFile({ page, phone, t }, Buffer.from(menu, 'utf16le'));
  await expect(phone.text(t('errors.import_not_utf8'))).toBeVisible();
  await snap('import-refused');

  await chooseFile({ page, phone, t }, Buffer.from(menu));
  await phone.tap(t('importing.preview'));
  await expect(phone.text(t('importing.reviewTitle'))).toBeVisible();
  await snap('import-review');
  await phone.tap(t('common.back'));
  await snap('import-columns');
  await phone.text(t('importing.fields.category')).click();
  await snap('import-column-choice');
  await phone.tap(t('common.close'));

  await phone.tap(t('importing.preview'));
  await phone.tap(t('importing.confirm.menu', { count: 3, number: 3 }));
  await expect(phone.text(t('importing.done.menu'))).toBeVisible();
  await snap('import-done');
});

test('importing customers', async ({ page, phone, snap, t }) => {
  const cafe = await createCafe();
  await createProgram(cafe, { name: 'Tea card', rewardText: 'Free pot of tea' });
  await phone.signIn(cafe.owner.email);
  await phone.open('/imports');
  await phone.text(t('importing.kinds.customers')).click();
  await chooseFile({ page, phone, t }, Buffer.from(customers));
  await phone.text('Tea card').click();
  await snap('import-customer-columns');
  await phone.tap(t('importing.preview'));
  await phone.tap(t('importing.outcomes.created'), 'tab');
  await snap('import-customer-review');
});

test('exporting', async ({ page, phone, snap, t }) => {
  await phone.signInToDemo('owner');
  await phone.open('/exports');
  await phone.text(t('exporting.contents.orders')).click();
  await snap('export');

  const downloading = page.waitForEvent('download');
  await phone.tap(t('exporting.share'));
  expect((await downloading).suggestedFilename()).toContain(t('exporting.fileNames.orders'));
});
