import { describe, expect, it, onTestFinished } from 'vitest';
import {
  bodyOf,
  clock,
  countStatus,
  createAppCustomer,
  createCafe,
  createCafeWithMenu,
  createCampaign,
  createGroup,
  createOnlineOrder,
  createProgram,
  createRecipient,
  createSharedCampaign,
  pushCampaign,
  readCampaign,
  readCampaignResults,
  readDeliveries,
  runQueuedJobs,
  server,
  stamp,
  times,
} from '../support';

const inTwoLanguages = {
  title: { en: 'Hello', az: 'Salam', ru: 'Привет' },
  body: { en: 'Come in', az: 'Buyurun' },
};

async function prepareCampaign(overrides = {}) {
  const cafe = await createCafe();
  return { cafe, recipient: await createRecipient(cafe), campaign: await createCampaign(cafe, overrides) };
}

const createRecipientElsewhere = async (cafe) =>
  createRecipient(cafe, { program: await createProgram(cafe, { branchIds: [cafe.otherBranch.id] }) });

it('logs a delivery for each customer of the group', async () => {
  const cafe = await createCafe();
  const [, ...members] = await times(4, () => createRecipient(cafe));
  const customerIds = members.map(({ id }) => id).sort();
  const campaign = await createCampaign(cafe, { group: await createGroup(cafe, { customerIds }) });

  const { body } = await pushCampaign(cafe, campaign);

  expect(body).toEqual({ deliveries: 3 });
  expect((await readDeliveries(cafe, campaign)).map(({ customerId }) => customerId)).toEqual(customerIds);
});

it('marks the campaign as pushed', async () => {
  const { cafe, campaign } = await prepareCampaign();

  await pushCampaign(cafe, campaign);

  expect((await readCampaign(cafe, campaign)).pushSentAt).toBe(clock.now);
});

it('needs no request body', async () => {
  const { cafe, campaign } = await prepareCampaign();
  const headers = { 'idempotency-key': 'once', 'content-type': null };

  const { body } = await cafe.owner.send('POST', `/campaigns/${campaign.id}/push`, undefined, headers);

  expect(body).toEqual({ deliveries: 1 });
});

it('leaves out those with no token, who opted out, or who belong to other branches', async () => {
  const { cafe, campaign, recipient } = await prepareCampaign();
  await createRecipient(cafe, { pushToken: null });
  await createRecipient(cafe, { pushOptOut: true });
  await createRecipientElsewhere(cafe);

  await pushCampaign(cafe, campaign);

  expect(await readDeliveries(cafe, campaign)).toMatchObject([
    { customerId: recipient.id, status: 'queued' },
  ]);
});

it('reaches a picked customer who has no card yet, but not one of another branch', async () => {
  const cafe = await createCafe();
  const newcomer = await createAppCustomer(cafe, { pushToken: 'token' });
  const customerIds = [newcomer.id, (await createRecipientElsewhere(cafe)).id];
  const campaign = await createCampaign(cafe, { group: await createGroup(cafe, { customerIds }) });

  await pushCampaign(cafe, campaign);

  expect(await readDeliveries(cafe, campaign)).toMatchObject([{ customerId: newcomer.id }]);
});

it('sends once to a customer with two cards', async () => {
  const { cafe, campaign, recipient } = await prepareCampaign();
  await cafe.platform.post('/cards', { customerId: recipient.id, programId: (await createProgram(cafe)).id });

  expect((await pushCampaign(cafe, campaign)).body.deliveries).toBe(1);
});

it.each([
  ['az', { language: 'az', title: 'Salam', body: 'Buyurun' }],
  ['ru', { language: 'en', title: 'Hello', body: 'Come in' }],
  ['ja', { language: 'en', title: 'Hello', body: 'Come in' }],
])(
  'writes to a reader of %s in their language only if the whole message has it',
  async (language, message) => {
    const cafe = await createCafe();
    await createRecipient(cafe, { language });
    const campaign = await createCampaign(cafe, inTwoLanguages);

    await pushCampaign(cafe, campaign);

    expect(await readDeliveries(cafe, campaign)).toMatchObject([message]);
  },
);

it('previews each language with its number of recipients', async () => {
  const { cafe, campaign } = await prepareCampaign(inTwoLanguages);
  for (const language of ['en', 'ru']) await createRecipient(cafe, { language });

  const { body } = await cafe.owner.get(`/campaigns/${campaign.id}/push-preview`);

  expect(body).toMatchObject({
    recipients: 3,
    messages: [
      { language: 'en', recipients: 2 },
      { language: 'az', recipients: 1 },
    ],
  });
});

it('publishes a draft that is pushed', async () => {
  const { cafe, campaign } = await prepareCampaign({ status: 'draft' });

  await pushCampaign(cafe, campaign);

  expect((await readCampaign(cafe, campaign)).status).toBe('active');
});

it('makes one push of several sends at once', async () => {
  const { cafe, campaign } = await prepareCampaign();

  const responses = await times(4, () => pushCampaign(cafe, campaign));

  expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 3]);
});

it('gives a repeated key the first answer', async () => {
  const { cafe, campaign } = await prepareCampaign();
  await pushCampaign(cafe, campaign, 'same key');

  expect((await pushCampaign(cafe, campaign, 'same key')).body).toEqual({ deliveries: 1 });
});

it('keeps tokens out of the log of deliveries', async () => {
  const { cafe, campaign, recipient } = await prepareCampaign();
  await bodyOf(pushCampaign(cafe, campaign));

  expect(JSON.stringify(await readDeliveries(cafe, campaign))).not.toContain(recipient.pushToken);
});

it("shows a manager only their own customers among a shared campaign's deliveries", async () => {
  const cafe = await createCafe();
  const own = await createRecipient(cafe);
  await createRecipientElsewhere(cafe);
  const campaign = await createSharedCampaign(cafe);
  await pushCampaign(cafe, campaign);

  const { body } = await cafe.manager.get(`/campaigns/${campaign.id}/deliveries`);

  expect(body.items).toMatchObject([{ customerId: own.id }]);
});

it('counts those it reached who came within seven days', async () => {
  const { cafe, campaign, recipient: prompt } = await prepareCampaign();
  const late = await createRecipient(cafe);
  const unreached = await createRecipient(cafe, { pushToken: null });
  await pushCampaign(cafe, campaign);
  await runQueuedJobs();

  for (const { card } of [prompt, prompt, unreached, late]) {
    clock.advance({ days: 2 });
    await stamp(cafe, card);
  }

  expect(await readCampaignResults(cafe, campaign)).toMatchObject({ deliveries: { sent: 2 }, visited: 1 });
});

it('counts someone who ordered after the push as having come', async () => {
  const cafe = await createCafeWithMenu();
  const recipient = await createRecipient(cafe);
  const campaign = await createCampaign(cafe);
  await pushCampaign(cafe, campaign);
  await runQueuedJobs();

  clock.advance({ days: 1 });
  await createOnlineOrder(cafe, { customerId: recipient.id });

  expect((await readCampaignResults(cafe, campaign)).visited).toBe(1);
});

describe('is refused, and leaves the campaign as it was,', () => {
  async function expectRefusal(cafe, campaign, request, code) {
    expect((await request).body.code).toBe(code);
    expect(await readCampaign(cafe, campaign)).toEqual(campaign);
  }

  it.each([
    ['without a title in the default language', { title: { az: 'Salam' } }, 'push_needs_text'],
    ['without a body', { body: {}, status: 'draft' }, 'push_needs_text'],
    ['once it has ended', { status: 'ended' }, 'campaign_ended'],
    [
      'for a draft whose time has passed',
      { status: 'draft', endAt: '2021-01-01T00:00:00Z' },
      'campaign_end_passed',
    ],
  ])('%s', async (_, overrides, code) => {
    const { cafe, campaign } = await prepareCampaign(overrides);

    await expectRefusal(cafe, campaign, pushCampaign(cafe, campaign), code);
  });

  it('with nobody to send to', async () => {
    const cafe = await createCafe();
    const campaign = await createCampaign(cafe);

    await expectRefusal(cafe, campaign, pushCampaign(cafe, campaign), 'push_no_recipients');
  });

  it('when the audience is not the one that was confirmed', async () => {
    const { cafe, campaign } = await prepareCampaign();
    const request = cafe.owner.post(`/campaigns/${campaign.id}/push`, { audienceType: 'group' });

    await expectRefusal(cafe, campaign, request, 'push_audience_changed');
  });

  it('to a manager who shares it with other branches', async () => {
    const cafe = await createCafe();
    const campaign = await createSharedCampaign(cafe);

    await expectRefusal(
      cafe,
      campaign,
      cafe.manager.post(`/campaigns/${campaign.id}/push`),
      'branch_forbidden',
    );
  });

  it('on a server with no gateway', async () => {
    const { cafe, campaign } = await prepareCampaign();
    const { pushGateway } = server.context;
    server.context.pushGateway = undefined;
    onTestFinished(() => void (server.context.pushGateway = pushGateway));

    await expectRefusal(cafe, campaign, pushCampaign(cafe, campaign), 'push_not_set_up');
  });
});
