import { createCafe, createForm, openApp, ratingQuestion, screen, tap, waitUntilGone } from '../support';

it('10: a form in Azerbaijani and English is refused with an empty question list', async () => {
  const cafe = await createCafe();
  const form = await createForm(cafe, { languages: ['az', 'en'], questions: [ratingQuestion] });
  await openApp(cafe.owner, `/feedback/forms/${form.id}`);
  await tap('Remove “How was your visit?”');
  await tap('Remove');
  await waitUntilGone('How was your visit?');

  await tap('Save');

  expect(await screen.findByText('Add at least one question.')).toBeOnTheScreen();
  expect((await cafe.owner.get(`/forms/${form.id}`)).body).toEqual(form);
});
