import { expect, test } from '../support';

const answerHomeWith = (page, status, json) =>
  page.route(`${process.env.TEST_API_URL}/home*`, (route) =>
    route.fulfill({ status, json, headers: { 'access-control-allow-origin': '*' } }),
  );

test('an app that is too old', async ({ page, phone, snap, t }) => {
  await answerHomeWith(page, 426, { code: 'update_needed', message: '' });
  await phone.signInToDemo('staff');
  await expect(phone.text(t('update.title'))).toBeVisible();
  await snap('recovery-update-needed');
});

test('a screen that fails to render', async ({ page, phone, snap, t }) => {
  await answerHomeWith(page, 200, {});
  await phone.signInToDemo('staff');
  await expect(phone.text(t('recovery.title'))).toBeVisible();
  await snap('recovery-render-error');
  await page.unrouteAll();
  await phone.tap(t('recovery.action'));
  await expect(phone.text(t('common.today'))).toBeVisible();
});
