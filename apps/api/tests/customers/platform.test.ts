import { expect, it } from 'vitest';
import {
  appCustomerInput,
  bodyOf,
  createAppCustomer,
  createCafe,
  createCard,
  earnReward,
  runSql,
  times,
} from '../support';

it('updates a customer by their external id', async () => {
  const cafe = await createCafe();
  const first = await createAppCustomer(cafe, { externalId: 'one', phone: '+994501234567' });

  const second = await createAppCustomer(cafe, { externalId: 'one', displayName: 'Leyla K.' });

  expect(second).toEqual({ ...first, displayName: 'Leyla K.' });
});

it('makes one customer from copies that arrive together', async () => {
  const cafe = await createCafe();

  const customers = await times(6, () =>
    createAppCustomer(cafe, { externalId: 'one', phone: '+994501234567' }),
  );

  expect(new Set(customers.map((customer) => customer.id)).size).toBe(1);
});

it('takes over the record enrolled at the counter with the same number', async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe, { phone: '050 123 45 67' });

  expect((await createAppCustomer(cafe, { phone: '+994501234567' })).id).toBe(card.customerId);
});

it('refuses a number that another app customer has', async () => {
  const cafe = await createCafe();
  await createAppCustomer(cafe, { phone: '+994501234567' });

  const response = await cafe.platform.post('/customers', appCustomerInput({ phone: '+994501234567' }));

  expect(response).toMatchObject({ status: 409, body: { code: 'phone_taken' } });
});

it("doesn't let the counter change a verified number", async () => {
  const cafe = await createCafe();
  const customer = await createAppCustomer(cafe, { phone: '+994501234567' });

  const response = await cafe.owner.patch(`/customers/${customer.id}`, { phone: '+994507654321' });

  expect(response.body.code).toBe('phone_verified');
});

it('never answers with the push token', async () => {
  const customer = await createAppCustomer(await createCafe(), { pushToken: 'secret-token' });

  expect(JSON.stringify(customer)).not.toContain('secret-token');
});

it("lists a customer's own cards with their codes", async () => {
  const cafe = await createCafe();
  const customer = await createAppCustomer(cafe);
  const card = await bodyOf(
    cafe.platform.post('/cards', { customerId: customer.id, programId: cafe.program.id }),
  );

  const { body } = await cafe.platform.get(`/customers/${customer.id}/cards`);

  expect(body.items).toMatchObject([{ id: card.id, code: card.code }]);
});

it("leaves an erased person's name and number in no table", async () => {
  const cafe = await createCafe();
  const { card } = await earnReward(cafe, { displayName: 'Forgettable', phone: '+994507770011' });

  await bodyOf(cafe.platform.delete(`/customers/${card.customerId}`));

  const [{ everything }] = await runSql(
    "select schema_to_xml('public', false, false, '')::text as everything",
  );
  expect(everything).not.toMatch(/forgettable|507770011/i);
});

it('keeps the counts when a person is erased', async () => {
  const cafe = await createCafe();
  const { card } = await earnReward(cafe);

  await cafe.platform.delete(`/customers/${card.customerId}`);

  expect((await cafe.staff.get('/home', { branchId: cafe.branch.id })).body.stamps).toBe(1);
});
