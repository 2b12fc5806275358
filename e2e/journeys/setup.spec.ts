import { businessInput, expect, password, platform, test, uniqueEmail, waitForMailedCode } from '../support';

test('a new owner gets from the invitation to a first stamp', async ({ page, phone, t }) => {
  const business = businessInput();
  await platform.post('/businesses', business);
  await phone.open(`/invitation?code=${await waitForMailedCode(business.ownerEmail)}`);
  await phone.type(t('auth.yourName'), 'Nigar Həsənova');
  await phone.type(t('auth.newPassword'), password);
  await phone.tap(t('auth.join'));

  async function continueAfter(step) {
    await expect(phone.text(t(`setup.steps.${step}.done`))).toBeVisible();
    await phone.tap(t('setup.continue'));
  }

  await phone.tap(t('setup.start'));
  await phone.tap(t('business.categoryNames.cafe'), 'checkbox');
  await phone.tap(t('common.save'));

  await continueAfter('profile');
  await phone.type(t('branches.name'), 'Sahil');
  await phone.type(t('branches.address'), 'Neftçilər prospekti 67');
  await phone.tap(t('common.save'));

  await continueAfter('branch');
  await phone.type(t('programs.name'), 'Çay kartı');
  await phone.type(t('programs.reward'), 'Bir çaynik çay');
  await phone.tap(t('common.save'));

  await continueAfter('program');
  await phone.type(t('auth.email'), uniqueEmail());
  await phone.tap(t('team.send'));
  await expect(phone.text(t('home.scan'))).toBeVisible();
  await expect(page.getByText(t('setup.title'))).toHaveCount(0);

  await phone.tap(t('cards.join'));
  await phone.type(t('cards.name'), 'İlqar Məmmədov');
  await phone.type(t('cards.phone'), '050 123 45 67');
  await phone.tap(t('cards.create'));
  await phone.tap(t('common.done'));
  await phone.tap(t('stamps.add', { count: 1 }));
  await expect(phone.text('1/8')).toBeVisible();
});
