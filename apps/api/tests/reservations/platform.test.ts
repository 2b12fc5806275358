import { beforeEach, expect, it } from 'vitest';
import {
  between,
  bodyOf,
  clock,
  createAppCustomer,
  createCafe,
  createReservation,
  moveReservation,
  requestReservation,
  runSql,
} from '../support';

let cafe, customer, request;
const cancelAs = ({ id }) => cafe.platform.post(`/reservations/${request.id}/cancel`, { customerId: id });

beforeEach(async () => {
  cafe = await createCafe();
  customer = await createAppCustomer(cafe, { displayName: 'Leyla', phone: '+994501234567' });
  request = await bodyOf(requestReservation(cafe, customer, { note: 'Nut allergy' }));
});

it("takes the guest's name and phone from the customer", () => {
  expect(request).toMatchObject({ guestName: 'Leyla', guestPhone: '+994501234567', source: 'online' });
});

it("doesn't let a customer confirm their own request", async () => {
  expect((await requestReservation(cafe, customer, { status: 'confirmed' })).body.status).toBe('requested');
});

it('refuses a request for a time that is over', async () => {
  expect((await requestReservation(cafe, customer, between('09:00', '10:00'))).body.code).toBe(
    'reservation_in_past',
  );
});

it('tells the branch when the request arrived', async () => {
  const { body } = await cafe.staff.get('/waiting', { branchId: cafe.branch.id });

  expect(body.reservations).toMatchObject({ count: 1, latestArrivalAt: clock.now });
});

it('shows a customer the answer to their own requests alone', async () => {
  await requestReservation(cafe, await createAppCustomer(cafe));
  await moveReservation(cafe, request, 'confirmed');

  const { body } = await cafe.platform.get(`/customers/${customer.id}/reservations`);

  expect(body.items).toEqual([{ ...request, status: 'confirmed' }]);
});

it('lets staff edit the request of a customer who holds no card', async () => {
  const { body } = await cafe.staff.patch(`/reservations/${request.id}`, {
    customerId: customer.id,
    partySize: 3,
  });

  expect(body.partySize).toBe(3);
});

it('lets the customer cancel', async () => {
  expect((await cancelAs(customer)).body.status).toBe('cancelled');
});

it("doesn't let another customer cancel", async () => {
  expect((await cancelAs(await createAppCustomer(cafe))).status).toBe(404);
});

it("doesn't let a seated customer cancel", async () => {
  await moveReservation(cafe, request, 'confirmed');
  await moveReservation(cafe, request, 'checked_in');

  expect((await cancelAs(customer)).status).toBe(409);
});

it("keeps an erased customer's reservation without their name, phone or note", async () => {
  await cafe.platform.delete(`/customers/${customer.id}`);

  expect(await runSql('select * from reservations where id = $1', [request.id])).toMatchObject([
    { customer_id: null, guest_name: '', guest_phone: null, search_text: '', note: null },
  ]);
});

it('erases the answer kept from before the customer was linked', async () => {
  const { id } = await createReservation(cafe);
  await cafe.owner.patch(`/reservations/${id}`, { customerId: customer.id });

  await cafe.platform.delete(`/customers/${customer.id}`);

  expect(await runSql('select key from idempotency_keys where business_id = $1', [cafe.business.id])).toEqual(
    [],
  );
});

it("erases a reservation that was typed with the customer's number but never linked", async () => {
  const { id } = await createReservation(cafe, { guestPhone: '050 123 45 67' });

  await cafe.platform.delete(`/customers/${customer.id}`);

  expect((await cafe.owner.get(`/reservations/${id}`)).body).toMatchObject({
    guestName: '',
    guestPhone: null,
  });
});
