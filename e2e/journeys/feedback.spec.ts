import { bodyOf, createCafe, createForm, expect, test } from '../support';

test("an owner drags a form's first question below the second", async ({ page, phone, t }) => {
  const cafe = await createCafe();
  const questions = ['First', 'Second'].map((name) => ({ id: name, kind: 'rating', label: { en: name } }));
  const form = await createForm(cafe, { languages: ['en'], questions });
  await phone.signIn(cafe.owner.email);
  await phone.open(`/feedback/forms/${form.id}`);
  const handle = (name) => page.getByRole('button', { name: t('common.reorder', { name }) });
  await handle('Second').scrollIntoViewIfNeeded();
  const target = await handle('Second').boundingBox();

  await handle('First').hover();
  await page.mouse.down();
  const longPressTime = 500;
  await page.waitForTimeout(longPressTime);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await page.mouse.up();
  await expect(phone.text(t('feedbackForms.draftKept'))).toBeVisible();
  await phone.tap(t('common.save'));

  await expect(phone.text(t('common.saved'))).toBeVisible();
  const saved = await bodyOf(cafe.owner.get(`/forms/${form.id}`));
  expect(saved.questions).toEqual(questions.toReversed());
});
