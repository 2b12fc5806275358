import { beforeEach, expect, it } from 'vitest';
import { addResponses, bodyOf, changeForm, clock, commentQuestion, createCafe, createForm } from '../support';

const mixed = { rating: 3, comment: 'Great coffee but we waited forever' };
const happy = { rating: 5, comment: 'Lovely tea' };
const fiveResponses = [mixed, mixed, happy, { rating: 5 }, { rating: 4 }];

let cafe;
let form;

beforeEach(async () => {
  cafe = await createCafe();
  form = await createForm(cafe);
});

const analyse = (input = {}, member = cafe.owner) =>
  member.post(`/forms/${form.id}/analyse`, { periodDays: 30, ...input });

it('refuses fewer than five responses in the period', async () => {
  await addResponses(cafe, form, fiveResponses);
  clock.advance({ days: 31 });
  await addResponses(cafe, form, fiveResponses.slice(1));

  expect(await analyse()).toMatchObject({
    status: 422,
    body: { code: 'too_few_responses', details: { found: 4 } },
  });
});

it('gives one row for each theme and sentiment, most mentioned first', async () => {
  await addResponses(cafe, form, fiveResponses);

  expect((await analyse()).body.themes).toMatchObject([
    { key: 'drinks', label: 'Drinks', sentiment: 'pos', count: 3 },
    { key: 'waiting', sentiment: 'neg', count: 2, comments: [mixed.comment, mixed.comment] },
  ]);
});

it('counts a guest once when two of their comments agree', async () => {
  await changeForm(cafe, form, { questions: [commentQuestion, { ...commentQuestion, id: 'more' }] });
  await addResponses(cafe, form, Array(5).fill({ comment: 'Great coffee', more: 'Lovely tea' }));

  expect((await analyse()).body.themes).toMatchObject([{ key: 'drinks', count: 5 }]);
});

it('says what guests like, what to fix first and how the rating moved', async () => {
  await addResponses(cafe, form, [{ rating: 5 }, { rating: 4 }]);
  clock.advance({ days: 31 });
  await addResponses(cafe, form, fiveResponses);

  expect((await analyse()).body.summary.split('\n')).toEqual([
    'What guests like most: drinks (3 comments).',
    'Fix first: waiting time (2 comments).',
    'The average rating fell to 4.0 from 4.5 in the period before.',
  ]);
});

it('says so when nobody wrote a comment', async () => {
  await addResponses(cafe, form, Array(5).fill({ vote: 'tea' }));

  expect((await analyse()).body).toMatchObject({
    summary: 'Guests wrote no comments in this period.',
    themes: [],
  });
});

it('names the built-in analyser when no model is set', async () => {
  await addResponses(cafe, form, fiveResponses);

  expect((await analyse()).body).toMatchObject({
    labelledBy: 'built_in',
    summarisedBy: 'built_in',
    modelName: null,
  });
});

it("words a past analysis in its reader's language", async () => {
  await addResponses(cafe, form, fiveResponses);
  const { id } = await bodyOf(analyse({ language: 'en' }));

  const { body } = await cafe.owner.get(`/analyses/${id}`, { language: 'az' });

  expect(body.summary).toContain('Qonaqların ən çox bəyəndiyi: içkilər (3 şərh).');
});

it('keeps a past analysis as it was when more responses arrive', async () => {
  await addResponses(cafe, form, fiveResponses);
  const analysis = await bodyOf(analyse());

  await addResponses(cafe, form, [mixed]);

  expect((await cafe.owner.get('/analyses', { formId: form.id })).body.items).toEqual([analysis]);
});

it('lists the responses behind a theme', async () => {
  const [wanted] = await addResponses(cafe, form, [mixed, happy, happy, happy, happy]);
  const { id } = await bodyOf(analyse());

  const { body } = await cafe.owner.get(`/analyses/${id}/responses`, { key: 'waiting', sentiment: 'neg' });

  expect(body.items).toEqual([wanted]);
});

it("analyses only a manager's branches", async () => {
  await addResponses(cafe, form, fiveResponses);
  await addResponses(cafe, form, fiveResponses, { at: cafe.otherBranch });

  expect((await analyse({}, cafe.manager)).body).toMatchObject({ responseCount: 5, readCount: 3 });
});

it("doesn't let a manager analyse another branch", async () => {
  await addResponses(cafe, form, fiveResponses, { at: cafe.otherBranch });

  expect((await analyse({ branchId: cafe.otherBranch.id }, cafe.manager)).status).toBe(403);
});

it("hides an analysis from a manager when it covers a branch that isn't theirs", async () => {
  await addResponses(cafe, form, fiveResponses);
  const ofBoth = await bodyOf(analyse());
  const ofTheirs = await bodyOf(analyse({ branchId: cafe.branch.id }));
  const theme = { key: 'drinks', sentiment: 'pos' };

  expect((await cafe.manager.get('/analyses')).body.items).toEqual([ofTheirs]);
  expect((await cafe.manager.get(`/analyses/${ofBoth.id}`)).status).toBe(403);
  expect((await cafe.manager.get(`/analyses/${ofBoth.id}/responses`, theme)).status).toBe(403);
});

it('refuses staff', async () => {
  expect((await analyse({}, cafe.staff)).status).toBe(403);
  expect((await cafe.staff.get('/analyses')).status).toBe(403);
});

it("hides another business's analyses", async () => {
  await addResponses(cafe, form, fiveResponses);
  const { id } = await bodyOf(analyse());
  const { owner } = await createCafe();

  expect((await analyse({}, owner)).status).toBe(404);
  expect((await owner.get(`/analyses/${id}`)).status).toBe(404);
});
