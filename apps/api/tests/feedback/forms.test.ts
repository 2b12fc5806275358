import { expect, it } from 'vitest';
import {
  addResponses,
  changeForm,
  countStatus,
  createCafe,
  createForm,
  formInput,
  ratingQuestion,
  respond,
  teaOption,
  times,
  voteQuestion,
} from '../support';

const plainVote = { kind: 'vote', label: { en: 'Drink?' }, options: [{ en: 'Tea' }, { en: 'Coffee' }] };

it.each([
  [{ languages: [] }, { languages: 'too_few:1' }],
  [{ questions: [] }, { questions: 'form_needs_question' }],
  [{ questions: [ratingQuestion, ratingQuestion] }, { questions: 'invalid' }],
  [{ questions: [{ kind: 'rating', label: { en: ' ' } }] }, { 'questions.0.label': 'required' }],
  [
    { questions: [{ ...voteQuestion, options: [teaOption] }] },
    { 'questions.0.options': 'vote_needs_options' },
  ],
  [
    { questions: [{ ...voteQuestion, options: [teaOption, { en: 'Tea' }] }] },
    { 'questions.0.options': 'option_repeated' },
  ],
  [
    { questions: [{ ...voteQuestion, options: [teaOption, { id: 'blank' }] }] },
    { 'questions.0.options.1': 'required' },
  ],
])('names the field at fault in %j', async (fault, fields) => {
  const cafe = await createCafe();

  expect(await cafe.owner.post('/forms', formInput(fault))).toMatchObject({ status: 422, body: { fields } });
});

it('gives ids to questions and options that come without them', async () => {
  const cafe = await createCafe();

  const { body } = await cafe.owner.post('/forms', { languages: ['en'], questions: [plainVote] });

  const id = expect.any(String);
  expect(body.questions).toEqual([
    {
      ...plainVote,
      id,
      options: [
        { id, en: 'Tea' },
        { id, en: 'Coffee' },
      ],
    },
  ]);
});

it('recognises reordered options by their wording when they come without ids', async () => {
  const cafe = await createCafe();
  const form = await createForm(cafe, { questions: [plainVote] });

  const changed = await changeForm(cafe, form, {
    questions: [{ ...plainVote, options: plainVote.options.toReversed() }],
  });

  const [question] = form.questions;
  expect(changed.questions).toEqual([{ ...question, options: question.options.toReversed() }]);
});

it('leaves the other fields alone when one is changed', async () => {
  const cafe = await createCafe();
  const form = await createForm(cafe);

  expect(await changeForm(cafe, form, { active: false })).toEqual({ ...form, active: false });
});

it("doesn't let a question change its kind", async () => {
  const cafe = await createCafe();
  const form = await createForm(cafe);

  const response = await cafe.owner.patch(`/forms/${form.id}`, {
    questions: [{ ...ratingQuestion, kind: 'comment' }],
  });

  expect(response).toMatchObject({ status: 422, body: { code: 'question_kind_fixed' } });
});

it('saves edits that arrive at the same moment one after another', async () => {
  const cafe = await createCafe();
  const form = await createForm(cafe);

  const edits = await times(5, (index) =>
    cafe.owner.patch(`/forms/${form.id}`, {
      questions: [{ ...ratingQuestion, label: { en: `Wording ${index}` } }],
    }),
  );

  expect(countStatus(edits, 200)).toBe(5);
});

it('lets a manager read forms', async () => {
  const cafe = await createCafe();
  const form = await createForm(cafe);

  expect((await cafe.manager.get('/forms')).body.items).toEqual([form]);
});

it("doesn't let a manager write forms", async () => {
  const cafe = await createCafe();
  const form = await createForm(cafe);

  expect((await cafe.manager.post('/forms', formInput())).status).toBe(403);
  expect((await cafe.manager.patch(`/forms/${form.id}`, { active: false })).status).toBe(403);
  expect((await cafe.manager.delete(`/forms/${form.id}`)).status).toBe(403);
});

it("hides another business's form", async () => {
  const form = await createForm(await createCafe());
  const { owner } = await createCafe();

  expect((await owner.get(`/forms/${form.id}`)).status).toBe(404);
  expect((await owner.patch(`/forms/${form.id}`, { active: false })).status).toBe(404);
  expect((await owner.delete(`/forms/${form.id}`)).status).toBe(404);
  expect((await owner.get('/responses', { formId: form.id })).status).toBe(404);
});

it('deletes a form that nobody has answered', async () => {
  const cafe = await createCafe();
  const form = await createForm(cafe);

  await cafe.owner.delete(`/forms/${form.id}`);

  expect((await cafe.owner.get('/forms')).body.items).toEqual([]);
});

it('keeps a form that has responses', async () => {
  const cafe = await createCafe();
  const form = await createForm(cafe);
  await addResponses(cafe, form, [{ rating: 4 }]);

  expect((await cafe.owner.delete(`/forms/${form.id}`)).body.code).toBe('form_has_responses');
});

it('lets either a deletion or a first response win, never both', async () => {
  const cafe = await createCafe();
  const form = await createForm(cafe);

  const [deletion, response] = await Promise.all([
    cafe.owner.delete(`/forms/${form.id}`),
    respond(cafe, form, { rating: 4 }),
  ]);

  expect(['204 404', '409 200']).toContain(`${deletion.status} ${response.status}`);
});

it('offers customers the active forms, without their names', async () => {
  const cafe = await createCafe();
  const { name, createdAt, ...offered } = await createForm(cafe);
  await createForm(cafe, { active: false });

  expect((await cafe.platform.get('/forms')).body.items).toEqual([offered]);
});
