import { expect, it } from 'vitest';
import { createAppCustomer, createCafe, createCard, createProgram, joinInput, times } from '../support';

it('gives a new card a QR payload with a ten-character token', async () => {
  const card = await createCard(await createCafe());

  expect(card.code).toMatch(new RegExp(`^${card.customerId}:[2-9A-HJKMNP-Z]{10}$`));
});

it.each(['050 123 45 67', '(050) 123-45-67', '00994501234567', '994501234567'])(
  'returns the existing card when the number is typed as %s',
  async (phone) => {
    const cafe = await createCafe();
    const first = await createCard(cafe, { phone: '+994501234567' });

    expect(await createCard(cafe, { phone })).toMatchObject({ id: first.id, alreadyJoined: true });
  },
);

it('makes one card when the same number joins on several phones at once', async () => {
  const cafe = await createCafe();

  const cards = await times(8, () => createCard(cafe, { phone: '0501234567' }));

  expect(new Set(cards.map((card) => card.id)).size).toBe(1);
});

it('keeps one customer across programmes', async () => {
  const cafe = await createCafe();
  const tea = await createProgram(cafe, { name: 'Tea card' });
  const first = await createCard(cafe, { phone: '0501234567' });

  const second = await createCard(cafe, { phone: '0501234567', programId: tea.id });

  expect(second.customerId).toBe(first.customerId);
});

it.each(['draft', 'archived'])('opens no card at the counter while its programme is %s', async (status) => {
  const cafe = await createCafe({ status });

  expect((await cafe.staff.post('/cards', joinInput(cafe))).body.code).toBe('program_not_active');
});

it.each(['draft', 'archived'])(
  'opens no card from the customer app while its programme is %s',
  async (status) => {
    const cafe = await createCafe({ status });
    const customer = await createAppCustomer(cafe);

    const { body } = await cafe.platform.post('/cards', {
      customerId: customer.id,
      programId: cafe.program.id,
    });

    expect(body.code).toBe('program_not_active');
  },
);

it('refuses a number that is a digit short', async () => {
  const cafe = await createCafe();

  const response = await cafe.staff.post('/cards', joinInput(cafe, { phone: '050 123 45 6' }));

  expect(response.body.fields).toEqual({ phone: 'phone_invalid' });
});

it('finds a customer by their corrected name', async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe, { displayName: 'Nigra' });

  await cafe.staff.patch(`/customers/${card.customerId}`, { displayName: 'Nigar' });

  expect((await cafe.staff.get('/cards', { search: 'nigar' })).body.items).toHaveLength(1);
});

it("refuses to correct a number to another customer's", async () => {
  const cafe = await createCafe();
  await createCard(cafe, { phone: '0501234567' });
  const card = await createCard(cafe);

  const response = await cafe.staff.patch(`/customers/${card.customerId}`, { phone: '050 123 45 67' });

  expect(response).toMatchObject({ status: 409, body: { code: 'phone_taken' } });
});
