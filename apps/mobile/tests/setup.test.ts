import { fakeSubscriptionSource } from '../../../dev/fake-subscription';
import {
  addMember,
  bodyOf,
  businessInput,
  createCafe,
  fireEvent,
  onePixelPng,
  openApp,
  pickedFile,
  pickOnClock,
  platform,
  runSql,
  saveForm,
  screen,
  startNetwork,
  tap,
  type,
  waitUntilGone,
} from './support';

describe('Getting started', () => {
  const createNewOwner = async () =>
    addMember(await bodyOf(platform.post('/businesses', businessInput())), 'owner');

  it('resumes at the first unfinished step', async () => {
    const owner = await createNewOwner();
    await owner.patch('/business', { categories: ['cafe'] });
    await owner.post('/branches', { name: 'Sahil', address: 'Bulvar', timezone: 'Asia/Baku' });
    await openApp(owner);
    await screen.findByText('Sahil');

    await tap('Continue');

    expect(await screen.findByRole('heading', { name: 'New programme' })).toBeOnTheScreen();
  });

  it('still leads to a first branch once it is dismissed', async () => {
    await openApp(await createNewOwner());

    await tap('Hide Getting started');
    await tap('Hide');

    await waitUntilGone('Getting started');
    expect(screen.getByRole('button', { name: 'Add your first branch' })).toBeOnTheScreen();
  });
});

describe('choosing a logo', () => {
  const logo = pickedFile('logo.png', 'image/png', onePixelPng);

  async function chooseLogo(picked, deviceOverrides = {}) {
    const { owner } = await createCafe();
    const { device } = await openApp(owner, '/business/edit', {
      pickPhoto: async () => picked,
      ...deviceOverrides,
    });
    fireEvent.press(await screen.findByHintText('Logo'));
    return { owner, device };
  }

  it('saves it with the profile', async () => {
    const { owner } = await chooseLogo(logo);
    await screen.findByLabelText('Remove photo');

    await saveForm();

    expect((await owner.get('/business')).body.logoUrl).toContain('/images/');
  });

  it('shows progress, and holds Save back, while it uploads', async () => {
    const { apiUrl, faults } = await startNetwork();
    faults.set('POST /images', 'hang');

    await chooseLogo(logo, { apiUrl });

    expect(await screen.findByText('Uploading 100%')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it.each([
    ['a 6 MB file', Buffer.alloc(6 * 1024 * 1024), 'Choose a photo of at most 5 MB.'],
    ['a text file named .jpg', Buffer.from('hello'), "That file isn't a JPEG or PNG image."],
  ])('says what is wrong with %s', async (_name, bytes, message) => {
    await chooseLogo(pickedFile('logo.jpg', 'image/jpeg', bytes));

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('links to Settings when photos are denied', async () => {
    const { device } = await chooseLogo('denied');

    await tap('Open Settings');

    expect(device.openSettings).toHaveBeenCalled();
  });
});

describe('a branch', () => {
  async function editBranch() {
    const { owner, branch } = await createCafe();
    await openApp(owner, `/branches/${branch.id}`);
    return { stored: () => bodyOf(owner.get(`/branches/${branch.id}`)) };
  }

  it("gets one day's late hours copied to the whole week", async () => {
    const { stored } = await editBranch();
    await tap(/Friday/);
    await tap('Open on this day', 'switch');
    await pickOnClock('Period 1: until', '02:00');

    await tap('Copy to every day');
    await saveForm();

    expect((await stored()).hours).toEqual(
      [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, open: '09:00', close: '02:00' })),
    );
  });

  it('gets its time zone from a search by city', async () => {
    const { stored } = await editBranch();

    await tap(/Baku/);
    await type('Search for a city', 'new york');
    await tap(/New York/, 'radio');
    await saveForm();

    expect((await stored()).timezone).toBe('America/New_York');
  });

  it("shows the main language's opening note where a translation is missing", async () => {
    await editBranch();

    await type('Opening note (English)', 'Ring the bell');

    expect(screen.getByLabelText('Opening note (Azerbaijani)')).toHaveProp('placeholder', 'Ring the bell');
  });

  it('leaves the branch picker once it is deactivated', async () => {
    await editBranch();

    await tap('Active', 'switch');
    await tap('Save');
    await tap('Deactivate');

    expect(await screen.findByLabelText('Branch: Branch B')).toBeOnTheScreen();
  });
});

describe('the subscription', () => {
  it('shows an overdue payment with its card', async () => {
    await openApp((await createCafe()).owner, '/subscription', {
      subscriptionSource: fakeSubscriptionSource('past_due'),
    });

    expect(await screen.findByText('Payment overdue')).toBeOnTheScreen();
    expect(screen.getByText('Mastercard · ending in 0932')).toBeOnTheScreen();
  });

  it('says when the server has none yet', async () => {
    await openApp((await createCafe()).owner, '/subscription');

    expect(await screen.findByText('No subscription yet')).toBeOnTheScreen();
  });
});

it('names roles in the activity log', async () => {
  const { owner, staff } = await createCafe();
  await owner.patch(`/staff/${staff.id}`, { role: 'manager' });

  await openApp(owner, '/activity');

  expect(await screen.findByText('Role: Staff → Manager')).toBeOnTheScreen();
});

it('words prices as money in the activity log', async () => {
  const { business, owner } = await createCafe();
  await runSql(
    `insert into activity (business_id, staff_id, action, subject, changes, created_at)
     values ($1, $2, 'price_changed', 'Latte', '[{"field": "price", "from": 450, "to": 500}]', now())`,
    [business.id, owner.id],
  );

  await openApp(owner, '/activity');

  expect(await screen.findByText('Price: 4.50 ₼ → 5.00 ₼')).toBeOnTheScreen();
});
