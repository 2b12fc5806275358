import {
  between,
  createAppCustomer,
  createCafe,
  createCard,
  createReservation,
  createResource,
  moveReservation,
  openApp,
  pickOnClock,
  readReservation,
  readReservationDay,
  requestReservation,
  screen,
  tap,
  type,
  waitFor,
  waitUntilGone,
} from './support';

const farOff = '2040-05-04';
const dinner = between('18:00', '20:00', farOff);
const newDinnerPath = `/reservations/new?${new URLSearchParams(dinner)}`;

async function saveAndRead(cafe) {
  await tap('Save');
  await screen.findByText(/^Saved/);
  return (await cafe.staff.get('/reservations')).body.items[0];
}

describe('the day', () => {
  it("opens on the branch's today, with its totals", async () => {
    const cafe = await createCafe({ timezone: 'Pacific/Kiritimati' });
    const { date } = await readReservationDay(cafe);
    await createReservation(cafe, { partySize: 5, ...between('18:00', '20:00', date) });

    await openApp(cafe.staff, '/reservations');

    expect(await screen.findByText('1 reservation · 5 guests')).toBeOnTheScreen();
  });

  it('pins a request for another date until it is confirmed', async () => {
    const cafe = await createCafe();
    const { body: request } = await requestReservation(cafe, await createAppCustomer(cafe), dinner);
    await openApp(cafe.staff, '/reservations');

    await tap('Confirm Leyla Əliyeva');

    await waitUntilGone('1 request waiting');
    expect((await readReservation(cafe, request)).status).toBe('confirmed');
  });

  it('finds a guest on any date', async () => {
    const cafe = await createCafe();
    await createReservation(cafe, dinner);
    await openApp(cafe.staff, '/reservations');

    await tap('Search');
    await type('Name or phone', 'rashad');

    expect(await screen.findByText('Rəşad Məmmədov')).toBeOnTheScreen();
  });

  it('books a free slot on the timeline up to the next reservation', async () => {
    const cafe = await createCafe();
    await createReservation(cafe, dinner);
    await openApp(cafe.staff, '/reservations');
    await pickOnClock('Choose a date', farOff);

    await tap('Timeline', 'radio');
    await tap('Book T1 at 17:00');

    expect(await screen.findByLabelText('End: time')).toHaveAccessibilityValue({ text: '18:00' });
    expect(screen.getByDisplayValue('T1')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('warns when the party is too large for the table', async () => {
    const cafe = await createCafe();
    await createResource(cafe, { capacity: 2 });
    await openApp(cafe.staff, newDinnerPath);

    await tap('T1 · Up to 2 · Free', 'radio');
    await tap('Party size: more');

    expect(await screen.findByText('T1 holds 2, and this party is 3.')).toBeOnTheScreen();
  });

  it('fills the guest in from a customer', async () => {
    const cafe = await createCafe();
    const { customer } = await createCard(cafe);
    await openApp(cafe.staff, newDinnerPath);

    await tap('Choose a customer');
    await tap(/Aysel Quliyeva/);

    expect(await saveAndRead(cafe)).toMatchObject({ customerId: customer.id, guestPhone: customer.phone });
  });

  it("says in a toast and at the field why a time doesn't exist", async () => {
    await openApp((await createCafe({ timezone: 'Europe/London' })).staff, '/reservations/new');

    await type('Guest', 'Anna');
    await pickOnClock('Start: date', '2027-03-28');
    await pickOnClock('Start: time', '01:30');
    await tap('Save');

    await waitFor(() => expect(screen.getAllByText(/the clocks go forward/).length).toBe(2));
  });
});

describe('a reservation', () => {
  it("doesn't offer No-show before it starts", async () => {
    const cafe = await createCafe();
    await openApp(cafe.staff, `/reservations/${(await createReservation(cafe, dinner)).id}`);

    await screen.findByRole('button', { name: 'Seat' });

    expect(screen.queryByRole('button', { name: 'No-show' })).toBeNull();
  });

  it('checks a late guest into their room after a no-show', async () => {
    const cafe = await createCafe();
    const stay = await createReservation(cafe, {
      resourceType: 'room',
      ...between('14:00', '20:00', '2020-01-01'),
    });
    await openApp(cafe.staff, `/reservations/${stay.id}`);

    await tap('No-show');
    await screen.findByText('Rəşad Məmmədov: No-show');
    await tap('Check in');

    expect(await screen.findByText('Checked in')).toBeOnTheScreen();
  });

  it("shows the guest's earlier no-shows", async () => {
    const cafe = await createCafe();
    const { customerId } = await createCard(cafe);
    const missed = await createReservation(cafe, { customerId, ...between('18:00', '20:00', '2020-01-01') });
    await moveReservation(cafe, missed, 'no_show');
    const next = await createReservation(cafe, { customerId, ...dinner });

    await openApp(cafe.staff, `/reservations/${next.id}`);

    expect(await screen.findByText('1 earlier no-show')).toBeOnTheScreen();
  });

  it('shows a clash, and confirms only once the person agrees', async () => {
    const cafe = await createCafe();
    await createReservation(cafe, { guestName: 'Murad', ...dinner });
    const request = await createReservation(cafe, { status: 'requested', ...dinner });
    await openApp(cafe.staff, `/reservations/${request.id}`);

    await tap('Confirm');
    await screen.findByText(/Murad.*18:00–20:00/s);
    expect((await readReservation(cafe, request)).status).toBe('requested');
    await tap('Book it anyway');

    expect(await screen.findByRole('button', { name: 'Seat' })).toBeOnTheScreen();
  });

  it('asks before seating a party that is due another day', async () => {
    const cafe = await createCafe();
    await openApp(cafe.staff, `/reservations/${(await createReservation(cafe, dinner)).id}`);

    await tap('Seat');

    expect(await screen.findByText('Is the guest here already?')).toBeOnTheScreen();
  });

  it('asks before cancelling', async () => {
    const cafe = await createCafe();
    await openApp(cafe.staff, `/reservations/${(await createReservation(cafe, dinner)).id}`);

    await tap('Cancel reservation');
    await tap('Yes, cancel it');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('resources', () => {
  it('lets a manager add a room', async () => {
    await openApp((await createCafe()).manager, '/more');

    await tap('Tables, rooms and services');
    await tap('Add the first one');
    await tap('Room', 'radio');
    await type('Name', '204');
    await tap('Save');

    expect(await screen.findByText('Room · Up to 2')).toBeOnTheScreen();
  });

  it('deletes one without asking about unsaved changes', async () => {
    const cafe = await createCafe();
    await createResource(cafe);
    await openApp(cafe.manager, '/resources');

    await tap(/T1/);
    await type('Name', 'T9');
    await tap('Delete T1');
    await tap('Delete');

    expect(await screen.findByText('No tables, rooms or services yet')).toBeOnTheScreen();
  });

  it("doesn't offer them to staff", async () => {
    await openApp((await createCafe()).staff, '/more');

    await screen.findByText('Menu');

    expect(screen.queryByRole('button', { name: 'Tables, rooms and services' })).toBeNull();
  });
});
