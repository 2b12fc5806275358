import { bodyOf, createCafe, createCard, demoClient, test } from '../support';

test('loyalty in the demo business', async ({ phone, snap, t }) => {
  await phone.signInToDemo('owner');
  await snap('home');
  await phone.tap(`${t('common.branch')}: İçərişəhər`);
  await snap('home-branch-picker');
  await phone.tap(t('common.close'));
  await phone.tap(t('navigation.more'), 'tab');
  await snap('more');

  await phone.tap(t('programs.title'));
  await snap('programs');
  await phone.text('Qəhvə kartı').click();
  await phone.tap(t('common.decrease', { label: t('programs.stampsRequired') }));
  await snap('programs-editor');
  await phone.tap(t('common.save'));
  await snap('programs-lower-target');

  await phone.open('/rewards');
  await snap('rewards');
  await phone.open('/cards');
  await snap('cards');
  await phone.tap(t('cards.join'));
  await snap('cards-join');

  const owner = await demoClient('owner');
  const rewards = await bodyOf(owner.get('/rewards', { status: 'used' }));
  await phone.open(`/cards/${rewards.items[0].cardId}`);
  await snap('cards-detail');
  await phone.tap(t('common.edit'));
  await snap('cards-customer');
  await phone.tap(t('common.back'));
  await phone.tap(t('cards.code'));
  await snap('cards-code');
});

test('loyalty with nothing yet', async ({ phone, snap }) => {
  const cafe = await createCafe({ status: 'draft' });
  await phone.signIn(cafe.staff.email);
  for (const [path, name] of [
    ['/cards', 'cards-empty'],
    ['/cards/new', 'cards-join-empty'],
    ['/rewards', 'rewards-empty'],
    ['/programs', 'programs-refused'],
  ]) {
    await phone.open(path);
    await snap(name);
  }
});

test('the counter', async ({ page, phone, snap, t }) => {
  const cafe = await createCafe({
    name: 'Qəhvə kartı',
    rewardText: 'İstənilən qəhvə pulsuz',
    stampsRequired: 8,
  });
  const card = await createCard(cafe, { stamps: 7 });
  await phone.signIn(cafe.staff.email);
  await phone.tap(t('navigation.scan'), 'tab');
  await snap('scan');
  await phone.showToCamera(card.code);
  await snap('scan-card');
  await phone.tap(t('stamps.add', { count: 1 }));
  await snap('scan-completed');
  await phone.tap(t('scan.next'));
  await snap('scan-last-stamp');
  await page.context().setOffline(true);
  await snap('scan-offline');
  await page.context().setOffline(false);
  await page.evaluate(() => localStorage.setItem('preview.camera', 'denied'));
  await page.reload();
  await snap('scan-without-camera');
});
