import { createCafe, expect, test } from '../support';

test('an owner makes a programme, joins a customer, fills the card and redeems the reward', async ({
  phone,
  t,
}) => {
  const cafe = await createCafe({ status: 'archived' });
  await phone.signIn(cafe.owner.email);

  await phone.tap(t('navigation.more'), 'tab');
  await phone.tap(t('programs.title'));
  await phone.tap(t('programs.add'));
  await phone.type(t('programs.name'), 'Çay kartı');
  await phone.type(t('programs.reward'), 'Bir çaynik çay');
  for (let required = 8; required > 3; required--) {
    await phone.tap(t('common.decrease', { label: t('programs.stampsRequired') }));
  }
  await phone.tap(t('common.save'));
  await expect(phone.text(t('programs.stampCount', { count: 3 }))).toBeVisible();
  await phone.tap(t('common.back'));

  await phone.tap(t('navigation.scan'), 'tab');
  await phone.tap(t('cards.join'));
  await phone.type(t('cards.name'), 'İlqar Məmmədov');
  await phone.type(t('cards.phone'), '050 123 45 67');
  await phone.tap(t('cards.create'));
  const code = await phone.text(/^\w{5}-\w{5}$/).textContent();
  await phone.tap(t('common.done'));
  await phone.tap(t('common.back'));

  await phone.showToCamera(code);
  await phone.tap(t('common.increase', { label: t('stamps.count') }));
  await phone.tap(t('common.increase', { label: t('stamps.count') }));
  await phone.tap(t('stamps.add', { count: 3 }));
  await expect(phone.text(t('scan.completed'))).toBeVisible();

  await phone.tap(t('rewards.redeem'));
  await expect(phone.text(t('rewards.statuses.used'))).toBeVisible();
});
