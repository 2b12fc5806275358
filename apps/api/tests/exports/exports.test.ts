import { exportKinds } from '@mohur/contract';
import { describe, expect, it } from 'vitest';
import { csv, exportRows, exportText, readPrices, sendCustomers, sendMenu } from '../imports/support';
import {
  bodyOf,
  clock,
  createAppCustomer,
  createCafe,
  createCafeWithMenu,
  createCard,
  createForm,
  createOrder,
  createProduct,
  createProgram,
  createReservation,
  extraOptions,
  orderInput,
  respond,
  sizeOptions,
  stamp,
} from '../support';

it('lists customers with their cards', async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe, { displayName: 'Rəşad', phone: '+994552000001', stamps: 4 });
  await stamp(cafe, card, { count: 3 });

  expect(await exportRows(cafe.manager, 'customers')).toMatchObject([
    {
      Name: 'Rəşad',
      Phone: "'+994552000001",
      Programme: 'Coffee card',
      Stamps: '2',
      'Rewards available': '1',
    },
  ]);
});

it("lists orders at the branch's time, with totals in major units", async () => {
  const cafe = await createCafeWithMenu({ optionGroups: [sizeOptions] });
  await createOrder(cafe);

  expect(await exportRows(cafe.manager, 'orders')).toMatchObject([
    {
      Placed: '2027-03-10 12:00',
      Branch: 'Branch A',
      Status: 'New',
      Items: '2 × Latte (Small)',
      Total: '9.00',
    },
  ]);
});

it('leaves out what is older than the period', async () => {
  const cafe = await createCafeWithMenu();
  await createOrder(cafe, { note: 'Old' });
  clock.advance({ days: 8 });
  await createOrder(cafe, { note: 'Recent' });

  expect(await exportRows(cafe.owner, 'orders', { days: 7 })).toMatchObject([{ Note: 'Recent' }]);
});

it('lists reservations in the language that was asked for', async () => {
  const cafe = await createCafe();
  await createReservation(cafe);

  expect(await exportRows(cafe.manager, 'reservations', { language: 'az' })).toMatchObject([
    { Qonaq: 'Rəşad Məmmədov', Başlanğıc: '2027-03-10 18:00', Status: 'Təsdiqlənib' },
  ]);
});

it('lists each answer with its question', async () => {
  const cafe = await createCafe();
  await respond(cafe, await createForm(cafe), { rating: 4, vote: 'tea' });

  expect(await exportRows(cafe.manager, 'responses')).toMatchObject([
    { Question: 'How was your visit?', Answer: '4' },
    { Question: 'What did you drink?', Answer: 'Tea' },
  ]);
});

it("compares a manager's own branches, without what was imported", async () => {
  const cafe = await createCafe();
  await stamp(cafe, await createCard(cafe), { count: 2 });
  await bodyOf(sendCustomers(cafe, csv('Name,Phone,Stamps', 'Leyla,0502000001,7')));
  clock.advance({ minutes: 1 });

  expect(await exportRows(cafe.manager, 'analytics', { days: 7 })).toMatchObject([
    { Branch: 'Branch A', 'New customers': '1', Stamps: '2', 'Completed cards': '0' },
    { Branch: 'Total', 'New customers': '1', Stamps: '2', 'Completed cards': '0' },
  ]);
});

it('has every product of a long category, in order', async () => {
  const cafe = await createCafe();
  const names = Array.from({ length: 50 }, (_, index) => `Tea ${index}`);
  await sendMenu(cafe, csv('Name,Price', ...names.map((name) => `${name},2`)));

  const rows = await exportRows(cafe.owner, 'menu');

  expect(rows.map((row) => row.Name)).toEqual(names);
});

it('has every row once, over many pages', async () => {
  const cafe = await createCafe();
  const phones = Array.from({ length: 2050 }, (_, index) => `+99455${2_000_000 + index}`);
  await sendCustomers(cafe, csv('Name,Phone', ...phones.map((phone) => `Aysel,${phone}`)));

  const rows = await exportRows(cafe.owner, 'customers');

  expect(rows.map((row) => row.Phone).sort()).toEqual(phones.map((phone) => `'${phone}`));
});

it('starts with the mark that tells Excel it is UTF-8', async () => {
  const { owner } = await createCafe();
  const headers = { authorization: `Bearer ${owner.session.accessToken}` };

  const response = await fetch(`${process.env.TEST_API_URL}/exports/menu`, { headers });

  expect(Buffer.from(await response.arrayBuffer()).toString('hex', 0, 3)).toBe('efbbbf');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('keeps %j as text', async (note) => {
  const cafe = await createCafe();
  await createReservation(cafe, { note });

  expect(await exportRows(cafe.owner, 'reservations')).toMatchObject([{ Note: `'${note}` }]);
});

describe('access', () => {
  async function createCafeBusyAtOtherBranch() {
    const cafe = await createCafe();
    const there = { ...cafe, branch: cafe.otherBranch };
    const latte = await createProduct(there);
    await createCard({ ...there, program: await createProgram(there) });
    await bodyOf(cafe.owner.post('/orders', orderInput({ ...there, latte })));
    await createReservation(there);
    await bodyOf(respond(there, await createForm(cafe), { rating: 5 }));
    return cafe;
  }

  it.each(['customers', 'menu', 'orders', 'reservations', 'responses'])(
    "keeps another branch's %s from a manager",
    async (kind) => {
      const cafe = await createCafeBusyAtOtherBranch();

      expect(await exportRows(cafe.owner, kind)).toHaveLength(1);
      expect(await exportRows(cafe.manager, kind)).toEqual([]);
    },
  );

  it('refuses a manager who asks for another branch', async () => {
    const cafe = await createCafe();

    const response = await cafe.manager.get('/exports/orders', { branchId: cafe.otherBranch.id });

    expect([response.status, response.body.code]).toEqual([403, 'branch_forbidden']);
  });

  it.each(exportKinds)('keeps the export of %s from staff', async (kind) => {
    const { staff } = await createCafe();

    expect((await staff.get(`/exports/${kind}`)).status).toBe(403);
  });
});

describe.each(['en', 'az'])("importing a business's own export in %s", (language) => {
  it('changes nothing on the menu', async () => {
    const cafe = await createCafeWithMenu({ optionGroups: [extraOptions, sizeOptions] });
    await createProduct(cafe, { price: 500 });
    await createProduct(cafe, { name: { az: '=Çay' }, description: { en: '- <b>Hot</b> &amp;\r\n"sweet"' } });
    await createProduct(cafe, {
      name: { en: "'+1" },
      optionGroups: [{ ...sizeOptions, choices: [{ name: { en: 'Regular' }, priceDifference: 70 }] }],
    });

    const result = await bodyOf(sendMenu(cafe, await exportText(cafe.owner, 'menu', { language })));

    expect(result).toEqual({ created: 0, updated: 0, unchanged: 4, skipped: [] });
  });

  it('changes nothing about the customers', async () => {
    const cafe = await createCafe();
    const teaProgram = await createProgram(cafe, { name: 'Tea card' });
    await stamp(cafe, await createCard(cafe, { displayName: '@aysel' }), { count: 3 });
    await stamp(cafe, await createCard(cafe, { programId: teaProgram.id }), { count: 2 });
    await createAppCustomer(cafe, { phone: '+994552000001' });
    const file = await exportText(cafe.owner, 'customers', { language });

    const result = await bodyOf(sendCustomers(cafe, file, { programId: cafe.program.id }));

    expect(result).toMatchObject({ created: 0, updated: 0, unchanged: 3, skipped: [], openingStamps: 0 });
  });
});

it('gives a menu that another business can import', async () => {
  const cafe = await createCafeWithMenu({ optionGroups: [sizeOptions] });
  const other = await createCafe();

  await sendMenu(other, await exportText(cafe.owner, 'menu'));

  expect(await readPrices(other)).toEqual(['Coffee / Latte / Small: 450', 'Coffee / Latte / Large: 550']);
});
