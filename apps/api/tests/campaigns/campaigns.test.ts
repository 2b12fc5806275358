import { describe, expect, it } from 'vitest';
import {
  bodyOf,
  campaignInput,
  changeCampaign,
  clock,
  countStatus,
  createBonus,
  createCafe,
  createCampaign,
  createCard,
  createGroup,
  createImage,
  createRecipient,
  createSharedCampaign,
  pushCampaign,
  readCampaign,
  times,
} from '../support';

const nextWeek = { startAt: '2027-03-15T00:00:00.000Z', endAt: '2027-03-22T00:00:00.000Z' };

describe('its status', () => {
  it('is draft until it is published', async () => {
    const cafe = await createCafe();

    expect(await createCampaign(cafe, { status: undefined })).toMatchObject({ status: 'draft' });
  });

  it.each([
    ['2027-03-14T23:59:59.999Z', 'scheduled'],
    [nextWeek.startAt, 'active'],
    [nextWeek.endAt, 'ended'],
  ])('follows the clock once published: at %s it is %s', async (now, status) => {
    const cafe = await createCafe();
    const campaign = await createCampaign(cafe, nextWeek);

    clock.set(now);

    expect((await cafe.owner.get('/campaigns', { status })).body.items).toEqual([{ ...campaign, status }]);
  });

  it('can be ended early', async () => {
    const cafe = await createCafe();

    const { body } = await changeCampaign(cafe, await createCampaign(cafe), { status: 'ended' });

    expect(body).toMatchObject({ status: 'ended', endedAt: clock.now });
  });

  it('stays ended', async () => {
    const cafe = await createCafe();
    const campaign = await createCampaign(cafe, { status: 'ended' });

    expect((await changeCampaign(cafe, campaign, { status: 'active' })).body.code).toBe('campaign_ended');
  });

  it('goes back to draft before the start', async () => {
    const cafe = await createCafe();
    const campaign = await createCampaign(cafe, nextWeek);

    expect((await changeCampaign(cafe, campaign, { status: 'draft' })).body.status).toBe('draft');
  });

  it("doesn't go back to draft after the start", async () => {
    const cafe = await createCafe();
    const campaign = await createCampaign(cafe);

    expect((await changeCampaign(cafe, campaign, { status: 'draft' })).body.code).toBe('campaign_seen');
  });
});

describe('saving', () => {
  it.each([
    ['endAt', { startAt: nextWeek.endAt, endAt: nextWeek.endAt }],
    ['groupId', { audienceType: 'group' }],
    ['title', { title: { en: ' ' } }],
    ['branchIds', { branchIds: [] }],
    ['multiplier', { type: 'bonus', multiplier: 4 }],
    ['percentOff', { type: 'discount', percentOff: 101 }],
    ['weekdays', { weekdays: [] }],
  ])('refuses a bad %s', async (field, overrides) => {
    const cafe = await createCafe();

    const { status, body } = await cafe.owner.post('/campaigns', campaignInput(cafe, overrides));

    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  it('checks a new end against the stored start', async () => {
    const cafe = await createCafe();
    const campaign = await createCampaign(cafe, nextWeek);

    const { body } = await changeCampaign(cafe, campaign, { endAt: '2027-03-14T00:00:00Z' });

    expect(body.code).toBe('campaign_ends_before_start');
  });

  it('keeps whatever a change leaves out', async () => {
    const cafe = await createCafe();
    const campaign = await createBonus(cafe, {
      coverUrl: (await createImage(cafe)).url,
      group: await createGroup(cafe, { rule: { minStamps: 1 } }),
      weekdays: [2],
      hours: { open: '15:00', close: '17:00' },
    });

    const { body } = await changeCampaign(cafe, campaign, { title: { en: 'Tea time' } });

    expect(body).toEqual({ ...campaign, title: { en: 'Tea time' } });
  });

  it("doesn't change the audience of a campaign that has started", async () => {
    const cafe = await createCafe();
    const group = await createGroup(cafe, { rule: { minStamps: 1 } });

    const { body } = await changeCampaign(cafe, await createCampaign(cafe), {
      audienceType: 'group',
      groupId: group.id,
    });

    expect(body.code).toBe('campaign_started');
  });

  it.each([
    ['type', 'bonus'],
    ['startAt', '2021-01-01T00:00:00Z'],
  ])("doesn't change the %s of a campaign that has started", async (field, value) => {
    const cafe = await createCafe();

    const { body } = await changeCampaign(cafe, await createCampaign(cafe), { [field]: value });

    expect(body.fields).toEqual({ [field]: 'campaign_started' });
  });

  it('goes through while its group is being changed', async () => {
    const cafe = await createCafe();

    const responses = await times(8, async () => {
      const group = await createGroup(cafe, { rule: { minStamps: 1 } });
      const campaign = await createCampaign(cafe, { group });
      return Promise.all([
        cafe.owner.patch(`/groups/${group.id}`, { rule: { minStamps: 2 } }),
        changeCampaign(cafe, campaign, { title: { en: 'Tea time' } }),
      ]);
    });

    expect(countStatus(responses.flat(), 200)).toBe(16);
  });

  it("refuses another business's group", async () => {
    const [cafe, rival] = await times(2, () => createCafe());
    const group = await createGroup(rival, { rule: { minStamps: 1 } });

    expect((await cafe.owner.post('/campaigns', campaignInput(cafe, { group }))).status).toBe(404);
  });
});

it.each([
  ['draft', 204],
  ['active', 409],
])('answers the deletion of a %s campaign with %i', async (status, answer) => {
  const cafe = await createCafe();
  const campaign = await createCampaign(cafe, { status });

  expect((await cafe.manager.delete(`/campaigns/${campaign.id}`)).status).toBe(answer);
});

describe('once pushed, even before its start,', () => {
  async function pushEarly(cafe) {
    await createRecipient(cafe);
    const campaign = await createCampaign(cafe, nextWeek);
    await bodyOf(pushCampaign(cafe, campaign));
    return campaign;
  }

  it("can't be deleted", async () => {
    const cafe = await createCafe();
    const campaign = await pushEarly(cafe);

    expect((await cafe.owner.delete(`/campaigns/${campaign.id}`)).body.code).toBe('campaign_seen');
  });

  it("can't become a draft", async () => {
    const cafe = await createCafe();
    const campaign = await pushEarly(cafe);

    expect((await changeCampaign(cafe, campaign, { status: 'draft' })).body.code).toBe('campaign_seen');
  });
});

describe('access', () => {
  it('keeps campaigns from staff', async () => {
    const cafe = await createCafe();

    expect((await cafe.staff.post('/campaigns', campaignInput(cafe))).status).toBe(403);
  });

  it("doesn't let a manager start one at another branch", async () => {
    const cafe = await createCafe();
    const input = campaignInput(cafe, { branchIds: [cafe.otherBranch.id] });

    expect((await cafe.manager.post('/campaigns', input)).status).toBe(403);
  });

  it('lists for a manager only those at their branches', async () => {
    const cafe = await createCafe();
    const shared = await createSharedCampaign(cafe);
    await createCampaign(cafe, { branchIds: [cafe.otherBranch.id] });

    expect((await cafe.manager.get('/campaigns')).body.items).toEqual([shared]);
  });

  it("doesn't let a manager change a shared one", async () => {
    const cafe = await createCafe();
    const shared = await createSharedCampaign(cafe);

    const { status } = await cafe.manager.patch(`/campaigns/${shared.id}`, { branchIds: [cafe.branch.id] });

    expect([status, await readCampaign(cafe, shared)]).toEqual([403, shared]);
  });

  it("hides another business's campaign", async () => {
    const [cafe, rival] = await times(2, () => createCafe());

    expect((await cafe.owner.get(`/campaigns/${(await createCampaign(rival)).id}`)).status).toBe(404);
  });
});

it('says before launch how many customers it is for, and how many a push can reach', async () => {
  const cafe = await createCafe();
  await Promise.all([createCard(cafe), createRecipient(cafe), createRecipient(cafe, { pushOptOut: true })]);

  const { body } = await cafe.owner.get('/campaigns/reach', {
    branchIds: [cafe.branch.id, cafe.otherBranch.id],
  });

  expect(body).toEqual({ customers: 3, recipients: 1 });
});

it("shows in the storefront only the branch's running campaigns for everyone", async () => {
  const cafe = await createCafe();
  const [running] = await Promise.all([
    createCampaign(cafe),
    createCampaign(cafe, nextWeek),
    createCampaign(cafe, { status: 'draft' }),
    createCampaign(cafe, { branchIds: [cafe.otherBranch.id] }),
    createCampaign(cafe, { group: await createGroup(cafe, { rule: { minStamps: 1 } }) }),
  ]);

  const { body } = await cafe.platform.get('/storefront', { branchId: cafe.branch.id });

  expect(body.campaigns).toMatchObject([{ id: running.id, title: running.title }]);
});
