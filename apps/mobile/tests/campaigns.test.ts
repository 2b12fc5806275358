import { createFakePushSender } from '../../../dev/fake-push-sender';
import {
  bodyOf,
  createBonus,
  createCafe,
  createCafeWithMenu,
  createCampaign,
  createCard,
  createDiscount,
  createGroup,
  createRecipient,
  createSharedCampaign,
  openApp,
  pickOnClock,
  readCampaign,
  saveForm,
  screen,
  startNetwork,
  tap,
  type,
} from './support';
import { scanCard } from './support/counter';

const listAll = async (cafe, path) => (await bodyOf(cafe.owner.get(path))).items;

describe('groups', () => {
  it('counts the members as a rule is typed', async () => {
    const cafe = await createCafe();
    await Promise.all([createCard(cafe), createCard(cafe, { displayName: 'Rauf Əliyev', stamps: 4 })]);
    await openApp(cafe.manager, '/groups/new');
    await screen.findByText('2 customers');

    await type('Minimum stamps ever collected', '3');

    expect(await screen.findByText('1 customer')).toBeOnTheScreen();
    expect(screen.queryByText('Aysel Quliyeva')).toBeNull();
  });

  it('saves customers picked by hand', async () => {
    const cafe = await createCafe();
    await createCard(cafe);
    await openApp(cafe.manager, '/groups');
    await tap('Create a group');

    await type('Name', 'Neighbours');
    await tap('Picked by hand', 'radio');
    await tap('Add a customer');
    await tap(/Aysel Quliyeva/);
    await tap('Save');

    expect(await screen.findByText('1 customer, picked by hand')).toBeOnTheScreen();
  });

  it('deletes a group without asking about its unsaved changes', async () => {
    const cafe = await createCafe();
    await createGroup(cafe, { rule: { minStamps: 5 } });
    await openApp(cafe.manager, '/groups');
    await tap(/Regulars/);
    await type('Name', 'Second thoughts');

    await tap('Delete group');
    await tap('Delete');

    expect(await screen.findByText('No groups yet')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it("publishes a template, worded in each of the business's languages", async () => {
    const cafe = await createCafe();
    await openApp(cafe.manager, '/campaigns/new');

    await tap(/Happy hour/);
    await tap('Publish');

    expect(await screen.findByText('Mon–Fri · 15:00–17:00')).toBeOnTheScreen();
    expect(await listAll(cafe, '/campaigns')).toMatchObject([
      {
        status: 'active',
        percentOff: 20,
        title: { en: 'Afternoons cost less', az: 'Günorta daha sərfəlidir' },
      },
    ]);
  });

  it('opens from a win-back link with that group and branch', async () => {
    const cafe = await createCafe();
    await openApp(cafe.owner, `/campaigns/new?template=winBack&inactiveDays=45&branchId=${cafe.branch.id}`);

    await tap('Publish');
    await screen.findByText('Campaign published');

    const [group] = await listAll(cafe, '/groups');
    expect(group.rule).toEqual({ inactiveDays: 45, branchId: cafe.branch.id });
    expect(await listAll(cafe, '/campaigns')).toMatchObject([
      { groupId: group.id, branchIds: [cafe.branch.id] },
    ]);
  });

  it('shows the reach of the chosen group before it is published', async () => {
    const cafe = await createCafe();
    const [card] = await Promise.all([createCard(cafe), createRecipient(cafe)]);
    await createGroup(cafe, { customerIds: [card.customerId] });
    await openApp(cafe.manager, '/campaigns/new?template=blank');
    await screen.findByText('2 customers · 1 can get a push');

    await tap('A group', 'radio');
    await tap(/Choose a group/);
    await tap(/Regulars/);

    expect(await screen.findByText('1 customer · 0 can get a push')).toBeOnTheScreen();
  });

  it('says at the field that the end comes before the start', async () => {
    const cafe = await createCafe();
    await openApp(cafe.manager, '/campaigns/new?template=quietDay');

    await pickOnClock('Start: date', '2080-01-01');
    await tap('Publish');

    expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
  });

  it('rewords a running campaign and changes nothing else', async () => {
    const cafe = await createCafe();
    const campaign = await createCampaign(cafe, { startAt: '2020-01-01T09:30:45.123Z' });
    await openApp(cafe.manager, `/campaigns/${campaign.id}/edit`);

    await type('Title (English)', 'Summer treat');
    await saveForm();

    expect(await readCampaign(cafe, campaign)).toEqual({ ...campaign, title: { en: 'Summer treat' } });
  });
});

describe('a campaign', () => {
  async function openCampaign(overrides = {}, device = {}) {
    const cafe = await createCafe();
    await createRecipient(cafe);
    const campaign = await createCampaign(cafe, overrides);
    return openApp(cafe.manager, `/campaigns/${campaign.id}`, device);
  }

  it('can be ended early', async () => {
    await openCampaign();

    await tap('End campaign');
    await tap('End now');

    expect(await screen.findByText('Ended early')).toBeOnTheScreen();
  });

  it('can be deleted while it is a draft', async () => {
    const cafe = await createCafe();
    await createCampaign(cafe, { status: 'draft' });
    await openApp(cafe.manager, '/campaigns');
    await tap(/Spring treat/);

    await tap('Delete campaign');
    await tap('Delete');

    expect(await screen.findByText('No campaigns yet')).toBeOnTheScreen();
  });

  it('is read-only for a manager who shares it with other branches', async () => {
    const cafe = await createCafe();
    await openApp(cafe.manager, `/campaigns/${(await createSharedCampaign(cafe)).id}`);

    expect(await screen.findByText(/shared with branches that aren't yours/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|End|Send/ })).toBeNull();
  });

  it('previews its push in each language', async () => {
    await openCampaign({ title: { en: 'Hello', az: 'Salam' }, body: { en: 'Come in', az: 'Buyurun' } });

    await tap('Send push');

    expect(await screen.findByText('Azerbaijani · 1 customer')).toBeOnTheScreen();
    expect(screen.getByText('Buyurun')).toBeOnTheScreen();
  });

  it("can't be pushed without a message", async () => {
    await openCampaign({ body: {} });

    await tap('Send push');

    expect(await screen.findByText(/needs a title and a message/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it("can't be pushed offline", async () => {
    const phone = await openCampaign();
    await screen.findByRole('button', { name: 'Send push', disabled: false });

    await phone.setNetwork(false);

    expect(screen.getByRole('button', { name: 'Send push' })).toBeDisabled();
  });

  it('is pushed after a time-out only when the person tries again', async () => {
    const pushSender = createFakePushSender('timesOut');
    const send = jest.spyOn(pushSender, 'send');
    await openCampaign({}, { pushSender });
    await tap('Send push');
    await tap('Send to 1 customer');
    await screen.findByText(/We didn't hear back/);

    pushSender.outcome = 'delivers';
    await tap('Send to 1 customer');

    expect(await screen.findByRole('button', { name: 'Push sent' })).toBeDisabled();
    expect(send).toHaveBeenCalledTimes(2);
  });

  it('says why a push was refused', async () => {
    await openCampaign({}, { pushSender: createFakePushSender('refuses') });

    await tap('Send push');
    await tap('Send to 1 customer');

    expect(await screen.findByText(/Push isn't set up on this server/)).toBeOnTheScreen();
  });
});

describe('at the counter', () => {
  it('spells out an offer at Scan', async () => {
    const cafe = await createCafe();
    await createCampaign(cafe);

    await scanCard(cafe.staff, await createCard(cafe));

    expect(await screen.findByText('A free biscuit with any coffee.')).toBeOnTheScreen();
  });

  it('gives and names a bonus in one tap and two requests', async () => {
    const cafe = await createCafe();
    await createBonus(cafe);
    const { apiUrl, requests } = await startNetwork();
    await scanCard(cafe.staff, await createCard(cafe), { apiUrl });
    await screen.findByText('2× stamps');

    await tap('Add stamp');

    expect(await screen.findByText('2 stamps added · 2/5')).toBeOnTheScreen();
    expect(screen.getByText('Busy bees')).toBeOnTheScreen();
    expect(requests.filter((request) => /cards|stamps|campaigns/.test(request))).toEqual([
      'POST /cards/lookup',
      'POST /stamps',
    ]);
  });

  it('shows a discount in the basket and on the order', async () => {
    const cafe = await createCafeWithMenu();
    await createDiscount(cafe);
    await openApp(cafe.staff, '/orders');
    await tap('New on-site order');

    await tap('Add Latte');
    await tap('Review · 3.60 ₼');
    await tap('Place order · 3.60 ₼');
    await tap(/^#1/);

    expect(await screen.findByLabelText('Total: 3.60 ₼')).toBeOnTheScreen();
    expect(screen.getByText('Spring sale')).toBeOnTheScreen();
  });
});
