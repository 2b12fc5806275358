import { createCafe, createCard, daysBeforeNow, expect, recordPastStamp, test } from '../support';

test('analytics in the demo business', async ({ page, phone, snap, t }) => {
  const openReport = (name) => phone.tap(t(`analytics.reports.${name}`), 'tab');
  const choosePeriod = (count) => phone.tap(t('common.dayCount', { count }), 'radio');
  const figure = (name) => page.getByRole('radio', { name: `${t(`analytics.figures.${name}`)}:` });
  const peak = page.getByText(t('analytics.highest', { reading: '' }));
  await phone.signInToDemo('owner');
  await phone.open('/analytics');
  await expect(peak).toBeVisible();
  await snap('analytics');
  await figure('completedCards').scrollIntoViewIfNeeded();
  await snap('analytics-figures');

  await choosePeriod(90);
  await figure('revenue').click();
  await page.getByRole('img', { name: t('analytics.figures.revenue') }).click();
  await expect(peak).toBeHidden();
  await snap('analytics-touched');
  await phone.tap(t('analytics.dayByDay'));
  await snap('analytics-days');
  await phone.tap(t('common.close'));
  await choosePeriod(7);
  await figure('averageRating').click();
  await snap('analytics-week');

  await choosePeriod(30);
  await openReport('branches');
  await snap('analytics-branches');
  await openReport('customers');
  await snap('analytics-customers');
  await phone.text(t('analytics.programs')).scrollIntoViewIfNeeded();
  await snap('analytics-programs');
  await openReport('sales');
  await snap('analytics-sales');
  await openReport('team');
  await snap('analytics-team');
  await phone.open('/rewards/expiring');
  await snap('rewards-expiring');
});

test('analytics in a new business', async ({ phone, snap, t }) => {
  const cafe = await createCafe();
  await phone.signIn(cafe.owner.email);
  await phone.open('/analytics');
  await expect(phone.text(t('analytics.quietHint'))).toBeVisible();
  await snap('analytics-empty');
  for (const report of ['customers', 'sales']) {
    await phone.tap(t(`analytics.reports.${report}`), 'tab');
    await snap(`analytics-empty-${report}`);
  }

  const card = await createCard(cafe);
  for (let time = 0; time < 5; time++) await recordPastStamp(cafe, card, daysBeforeNow(3));
  await phone.tap(t('analytics.reports.team'), 'tab');
  await expect(phone.text(t('analytics.unusualCards'))).toBeVisible();
  await snap('analytics-unusual-card');
});
