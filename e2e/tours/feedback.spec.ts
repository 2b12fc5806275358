import { grumbles, kindWords } from '../../dev/demo/guest-comments';
import { addResponses, createCafe, createForm, expect, test } from '../support';

test('feedback in the demo business', async ({ phone, snap, t }) => {
  await phone.signInToDemo('owner');
  await phone.open('/feedback');
  await expect(phone.text(t('feedback.byQuestion'))).toBeVisible();
  await snap('feedback');
  await phone.tap(t('feedback.byQuestion'));
  await snap('feedback-by-question');
  await phone.tap(t('common.close'));

  await phone.tap(`${t('common.branch')}: ${t('common.allBranches')}`);
  await snap('feedback-branches');
  await phone.tap(t('common.close'));

  await phone.open('/feedback/forms');
  await snap('forms');
  await phone.text('Ziyarətdən sonra').click();
  await snap('forms-builder');
  await phone.tap(t('feedbackForms.preview'));
  await snap('forms-preview');
  await phone.tap(t('common.close'));
  await phone.tap(t('feedbackForms.addKind.vote'));
  await phone.tap(t('feedbackForms.addOption'));
  await snap('forms-question');
  await phone.tap(t('common.done'));
  await phone.tap(t('common.save'));
  await snap('forms-builder-problems');
});

test('an analysis', async ({ phone, snap, t }) => {
  const cafe = await createCafe();
  const form = await createForm(cafe, { languages: ['az', 'en', 'ru'] });
  for (const [language, rating, comment] of [...kindWords, ...grumbles]) {
    await addResponses(cafe, form, [{ rating, comment }], { language });
  }
  await phone.signIn(cafe.owner.email);
  await phone.open('/feedback');

  await phone.tap(t('analyses.run'));
  await expect(phone.text(t('analyses.byBuiltIn'))).toBeVisible();
  await snap('analysis');
  await phone.text(t('analyses.commentCount', { count: 6 })).click();
  await snap('analysis-comments');
  await phone.tap(t('common.back'));
  await phone.tap(t('common.back'));
  await phone.tap(t('analyses.past'));
  await snap('analysis-past');
});

test('feedback with nothing yet', async ({ phone, snap, t }) => {
  const cafe = await createCafe();
  await phone.signIn(cafe.owner.email);
  await phone.open('/feedback');
  await expect(phone.text(t('feedbackForms.addFirst'))).toBeVisible();
  await snap('feedback-no-forms');
  await phone.tap(t('feedbackForms.addFirst'));
  await phone.type(t('feedbackForms.name'), 'Brunch');
  await phone.tap(t('common.save'));
  await snap('forms-new');
  await phone.open('/feedback/forms/new');
  await expect(phone.text(t('feedbackForms.discardDraft'))).toBeVisible();
  await snap('forms-draft');
});

test('forms that nobody has answered', async ({ phone, snap, t }) => {
  const cafe = await createCafe();
  for (const name of ['After the visit', 'New dessert']) await createForm(cafe, { name });
  await phone.signIn(cafe.owner.email);
  await phone.open('/feedback');
  await phone.tap(t('analyses.past'));
  await snap('analysis-none');
  await phone.tap(t('analyses.openInbox'));
  await snap('feedback-no-responses');
  await phone.tap(t('analyses.run'));
  await snap('feedback-choose-form');
});
