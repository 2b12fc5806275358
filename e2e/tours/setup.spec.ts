import {
  businessInput,
  createCafe,
  expect,
  onePixelPng,
  password,
  platform,
  test,
  visitor,
  waitForMailedCode,
} from '../support';

const setInPreview = (page, name, value) =>
  page.evaluate(([key, text]) => localStorage.setItem(key, text), [`preview.${name}`, value]);

test('the demo business and its branches', async ({ phone, snap, t }) => {
  await phone.signInToDemo('owner');
  await phone.tap(t('navigation.more'), 'tab');
  await phone.text(t('auth.signOut')).scrollIntoViewIfNeeded();
  await snap('more-business');
  await phone.tap(t('business.title'));
  await snap('business');
  await phone.tap(/Sahil/);
  await snap('business-opening-note');
  await phone.tap(t('common.back'));
  await phone.tap(t('business.edit'));
  await snap('business-editor');
  await phone.text(t('business.mainLanguageHint')).scrollIntoViewIfNeeded();
  await snap('business-languages');

  await phone.open('/branches');
  await snap('branches');
  await phone.tap(/Sahil/);
  await snap('branches-editor');
  await phone.text(t('timeZonePlaces.Baku')).click();
  await snap('branches-time-zone');
  await phone.tap(t('common.close'));
  await phone.tap(/08:00–02:00/);
  await phone.tap(t('branches.addPeriod'));
  await snap('branches-day');
  await phone.tap(t('common.done'));
  await phone.tap(t('branches.active'), 'switch');
  await snap('branches-editor-end');
  await phone.tap(t('common.save'));
  await snap('branches-deactivate');
});

test("the demo business's team, activity and subscription", async ({ page, phone, snap, t }) => {
  await phone.signInToDemo('owner');
  await phone.open('/team');
  await snap('team');
  await phone.tap(/lale@example.com/);
  await snap('team-invited');
  await phone.tap(t('team.revoke'));
  await snap('team-revoke');
  for (const path of [
    'team/invite',
    'activity',
    'subscription',
    'account',
    'account/name',
    'account/password',
    'account/delete',
  ]) {
    await phone.open(`/${path}`);
    await snap(path.replace('/', '-'));
  }
  for (const status of ['past_due', 'canceled']) {
    await setInPreview(page, 'subscription', status);
    await phone.open('/subscription');
    await expect(phone.text(t(`subscription.${status}.label`))).toBeVisible();
    await snap(`subscription-${status}`);
  }
});

test('a business with nothing yet', async ({ phone, snap, t }) => {
  const business = businessInput();
  await platform.post('/businesses', business);
  const code = await waitForMailedCode(business.ownerEmail);
  await visitor.post('/auth/accept-invite', { code, displayName: 'Nigar', password });
  await phone.signIn(business.ownerEmail);
  await snap('setup');
  for (const area of ['branches', 'activity', 'subscription', 'business']) {
    await phone.open(`/${area}`);
    await snap(`${area}-empty`);
  }
  await phone.open('/team');
  await phone.tap(t('team.statuses.revoked'), 'tab');
  await snap('team-empty');
});

test('a revoked member, and choosing pictures', async ({ page, phone, snap, t }) => {
  const { owner, staff } = await createCafe();
  await owner.post(`/staff/${staff.id}/revoke`);
  await phone.signIn(owner.email);
  await phone.open(`/team/${staff.id}`);
  await snap('team-revoked');

  await phone.open('/business/edit');
  await setInPreview(page, 'photos', 'denied');
  await phone.tap(t('common.choosePhoto'));
  await snap('business-photos-denied');

  await setInPreview(page, 'photos', 'allowed');
  const leaveUnanswered = () => undefined;
  await page.route('**/images', leaveUnanswered);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tap(t('common.choosePhoto'))]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: onePixelPng });
  await snap('business-uploading');
});
