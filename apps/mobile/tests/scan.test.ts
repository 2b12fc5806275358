import {
  createCafe,
  createCard,
  earnReward,
  openApp,
  readCard,
  screen,
  startNetwork,
  tap,
  type,
} from './support';
import { scanCard } from './support/counter';

const backgroundRequests = ['GET /me', 'GET /waiting'];

it('goes from a code to a stamp in two requests, and is ready for the next customer', async () => {
  const cafe = await createCafe();
  const { apiUrl, requests } = await startNetwork();
  await scanCard(cafe.staff, await createCard(cafe), { apiUrl });

  await tap('Add stamp');

  expect(await screen.findByText('Stamp added · 1/5')).toBeOnTheScreen();
  expect(requests.filter((request) => !backgroundRequests.includes(request))).toEqual([
    'POST /cards/lookup',
    'POST /stamps',
  ]);
});

it('looks a card up once for thirty identical camera callbacks', async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe);
  const { apiUrl, requests } = await startNetwork();
  const phone = await scanCard(cafe.staff, card, { apiUrl });

  for (let frame = 1; frame < 30; frame++) await phone.showToCamera(card.code);
  await screen.findByText('0/5');

  expect(requests.filter((request) => request === 'POST /cards/lookup')).toHaveLength(1);
});

it("says plainly that someone else's QR code isn't a card", async () => {
  const cafe = await createCafe();

  await scanCard(cafe.staff, { code: 'https://example.com/menu' });

  expect(await screen.findByText("That code isn't one of your loyalty cards.")).toBeOnTheScreen();
});

it('finds a card by its typed code', async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe, { displayName: 'Orxan Rzayev' });
  await openApp(cafe.staff, '/scan');

  await tap('Enter code');
  await type('Card code', card.cardToken.toLowerCase());
  await tap('Find card');

  expect(await screen.findByText('Orxan Rzayev')).toBeOnTheScreen();
});

it('links to Settings when the camera is denied', async () => {
  const cafe = await createCafe();
  const { device } = await openApp(cafe.staff, '/scan', { askForCamera: async () => false });

  await tap('Open Settings');

  expect(device.openSettings).toHaveBeenCalled();
});

it.each(['Retry', 'Try again'])(
  'stamps once when the answer is lost and the person taps "%s"',
  async (button) => {
    const cafe = await createCafe();
    const card = await createCard(cafe);
    const { apiUrl, faults } = await startNetwork();
    faults.set('POST /stamps', 'lostAnswer');
    await scanCard(cafe.staff, card, { apiUrl });
    await tap('Add stamp');
    await screen.findByText(/We didn't hear back/);
    faults.clear();

    await tap(button);

    expect(await screen.findByText('Stamp added · 1/5')).toBeOnTheScreen();
    expect((await readCard(cafe, card)).stamps).toBe(1);
  },
);

it("doesn't resend a failed stamp by itself when the server is back", async () => {
  const cafe = await createCafe();
  const { apiUrl, faults, requests } = await startNetwork();
  faults.set('POST /stamps', 503);
  await scanCard(cafe.staff, await createCard(cafe), { apiUrl });

  await tap('Add stamp');
  await screen.findByRole('button', { name: 'Try again', disabled: false });

  expect(requests.filter((request) => request === 'POST /stamps')).toHaveLength(1);
});

it.each(['Add stamp', 'Redeem reward'])('disables "%s" when the network goes', async (name) => {
  const cafe = await createCafe();
  const phone = await scanCard(cafe.staff, (await earnReward(cafe)).card);
  await screen.findByText('Available');

  await phone.setNetwork(false);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('undoes the stamp just given', async () => {
  const cafe = await createCafe();
  const card = await createCard(cafe, { stamps: 2 });
  await scanCard(cafe.staff, card);
  await tap('Add stamp');

  await tap('Undo');
  await tap('Undo stamp');

  await screen.findByText('Stamp undone');
  expect((await readCard(cafe, card)).stamps).toBe(2);
});

it('looks up one card at a time when two are in view and the server is slow', async () => {
  const cafe = await createCafe();
  const [first, second] = [await createCard(cafe), await createCard(cafe)];
  const { apiUrl, requests, hold } = await startNetwork();
  const release = hold('POST /cards/lookup');
  const phone = await scanCard(cafe.staff, first, { apiUrl });

  for (const card of [second, first, second, first]) await phone.showToCamera(card.code);
  release();
  await screen.findByText('0/5');

  expect(requests.filter((request) => request === 'POST /cards/lookup')).toHaveLength(1);
});

describe("scanning a card again after its stamp's answer was lost", () => {
  async function loseStampAnswer() {
    const cafe = await createCafe();
    const card = await createCard(cafe);
    const { apiUrl, faults } = await startNetwork();
    faults.set('POST /stamps', 'lostAnswer');
    const phone = await scanCard(cafe.staff, card, { apiUrl });
    await tap('Add stamp');
    await screen.findByRole('button', { name: 'Try again', disabled: false });
    faults.clear();
    await tap('Next customer');
    return { cafe, card, phone };
  }

  const realNow = Date.now;
  const skipMinutes = (minutes) => void (Date.now = () => realNow() + minutes * 60_000);
  afterEach(() => void (Date.now = realNow));

  it('stamps once within the same visit', async () => {
    const { cafe, card, phone } = await loseStampAnswer();
    skipMinutes(1);

    await phone.showToCamera(card.code);
    await tap('Try again');

    await screen.findByText('Stamp added · 1/5');
    expect((await readCard(cafe, card)).stamps).toBe(1);
  });

  it('stamps once even if the app was restarted in between', async () => {
    const { cafe, card, phone } = await loseStampAnswer();
    await phone.restart('/scan');
    await screen.findByText("Point at the customer's QR code");

    await phone.showToCamera(card.code);
    await tap('Try again');

    await screen.findByText('Stamp added · 1/5');
    expect((await readCard(cafe, card)).stamps).toBe(1);
  });

  it('gives a later visit its own stamp', async () => {
    const { card, phone } = await loseStampAnswer();
    skipMinutes(11);

    await phone.showToCamera(card.code);
    await tap('Add stamp');

    expect(await screen.findByText('Stamp added · 2/5')).toBeOnTheScreen();
  });
});
