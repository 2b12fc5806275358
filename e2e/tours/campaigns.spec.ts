import {
  bodyOf,
  createBonus,
  createCafe,
  createCafeWithMenu,
  createCampaign,
  createCard,
  createDiscount,
  createOrder,
  demoClient,
  test,
} from '../support';

const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('campaigns in the demo business', async ({ phone, snap, t }) => {
  const { items } = await bodyOf((await demoClient('owner')).get('/campaigns'));
  await phone.signInToDemo('owner');
  await phone.open('/campaigns');
  await snap('campaigns');
  await scrollTo(phone.text(t('campaigns.statuses.draft')));
  await snap('campaigns-lower');

  for (const { id, status, type } of items) {
    await phone.open(`/campaigns/${id}`);
    await snap(`campaigns-${status}-${type}`);
  }

  await phone.open(`/campaigns/${items.find(({ type }) => type === 'discount').id}`);
  await scrollTo(phone.text(t('campaigns.endEarly')));
  await snap('campaigns-facts');
  await phone.tap(t('pushes.send'));
  await snap('campaigns-push');

  await phone.open('/campaigns/new');
  await snap('campaigns-templates');
  await phone.text(t('campaignIdeas.winBack.name')).click();
  await snap('campaigns-editor');
  for (const section of ['words', 'time', 'audience']) {
    await scrollTo(phone.text(t(`campaigns.sections.${section}`)));
    await snap(`campaigns-editor-${section}`);
  }
  await phone.text('Çoxdan gəlməyənlər').click();
  await snap('campaigns-editor-group');
});

test('groups in the demo business', async ({ phone, snap, t }) => {
  await phone.signInToDemo('manager');
  await phone.open('/groups');
  await snap('groups');
  for (const [group, name] of [
    ['Sahilin qonaqları', 'groups-rule'],
    ['Qonşu ofislər', 'groups-picked'],
    ['Daimi müştərilər', 'groups-shared'],
  ]) {
    await phone.text(group).click();
    await snap(name);
    await phone.tap(t('common.back'));
  }
});

test('campaigns with nothing yet', async ({ phone, snap, t }) => {
  const cafe = await createCafe();
  await phone.signIn(cafe.owner.email);
  await phone.open('/groups');
  await snap('groups-empty');
  await phone.open('/campaigns');
  await snap('campaigns-empty');
  await phone.open(`/campaigns/${(await createCampaign(cafe)).id}`);
  await phone.tap(t('pushes.send'));
  await snap('campaigns-push-nobody');
});

test('campaigns at the counter', async ({ phone, snap, t }) => {
  const cafe = await createCafeWithMenu();
  await Promise.all([createBonus(cafe), createDiscount(cafe), createCampaign(cafe)]);
  await phone.signIn(cafe.staff.email);
  await phone.tap(t('navigation.scan'), 'tab');
  const card = await createCard(cafe);
  await phone.showToCamera(card.code);
  await snap('campaigns-scan');
  await phone.tap(t('stamps.add', { count: 1 }));
  await snap('campaigns-stamped');
  await phone.open(`/cards/${card.id}`);
  await snap('campaigns-card-history');

  await phone.open(`/orders/${(await createOrder(cafe)).id}`);
  await snap('campaigns-order');
  await phone.tap(t('orders.edit'));
  await snap('campaigns-basket');
});
