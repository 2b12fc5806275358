import { beforeEach, describe, expect, it } from 'vitest';
import {
  addResponses,
  bodyOf,
  changeForm,
  clock,
  coffeeOption,
  commentQuestion,
  createCafe,
  createForm,
  ratingQuestion,
  respond,
  teaOption,
  times,
  voteQuestion,
} from '../support';

let cafe;
let form;

beforeEach(async () => {
  cafe = await createCafe();
  form = await createForm(cafe);
});

const inbox = async (filters = {}, member = cafe.owner) =>
  (await bodyOf(member.get('/responses', filters))).items;
const summary = (filters = {}, member = cafe.owner) => bodyOf(member.get('/responses/summary', filters));
const askTwoRatings = () =>
  changeForm(cafe, form, { questions: [ratingQuestion, { ...ratingQuestion, id: 'food' }] });

describe('a response', () => {
  it.each([
    [{ rating: 0 }, 'answers.0.value'],
    [{ rating: 6 }, 'answers.0.value'],
    [{ rating: 4.5 }, 'answers.0.value'],
    [{ rating: '5' }, 'answers.0.value'],
    [{ comment: 5 }, 'answers.0.value'],
    [{ comment: 'a\0b' }, 'answers.0.value'],
    [{ vote: 'Juice' }, 'answers.0.value'],
    [{ unknown: 5 }, 'answers.0.questionId'],
    [{ comment: '  ' }, 'answers'],
  ])('is refused with the answers %j', async (answers, field) => {
    const { status, body } = await respond(cafe, form, answers);

    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  it("is refused in a language that the form doesn't have", async () => {
    const response = await respond(cafe, form, { rating: 5 }, { language: 'de' });

    expect(response.body.fields).toEqual({ language: 'invalid' });
  });

  it('is refused by a form that is switched off', async () => {
    await changeForm(cafe, form, { active: false });

    expect((await respond(cafe, form, { rating: 5 })).body.code).toBe('form_not_active');
  });

  it("can't name another business's form or branch", async () => {
    const other = await createCafe();

    expect((await respond(other, form, { rating: 5 })).status).toBe(404);
    expect((await respond(cafe, form, { rating: 5 }, { at: other.branch })).status).toBe(404);
  });

  it('is stored once however often its key is repeated', async () => {
    await times(4, () => respond(cafe, form, { rating: 5 }, { key: 'same' }));

    expect(await inbox()).toHaveLength(1);
  });

  it("carries its mean rating and the time on its branch's clock", async () => {
    await askTwoRatings();

    await respond(cafe, form, { rating: 5, food: 2 });

    expect(await inbox()).toMatchObject([{ meanRating: 3.5, localCreatedAt: '2027-03-10T12:00' }]);
  });
});

describe('the inbox', () => {
  it('filters by form', async () => {
    const wanted = await addResponses(cafe, form, [{ rating: 5 }]);
    await addResponses(cafe, await createForm(cafe), [{ rating: 4 }]);

    expect(await inbox({ formId: form.id })).toEqual(wanted);
  });

  it('filters by branch', async () => {
    await addResponses(cafe, form, [{ rating: 5 }]);
    const wanted = await addResponses(cafe, form, [{ rating: 4 }], { at: cafe.otherBranch });

    expect(await inbox({ branchId: cafe.otherBranch.id })).toEqual(wanted);
  });

  it('filters by period', async () => {
    await addResponses(cafe, form, [{ rating: 5 }]);
    clock.advance({ days: 8 });
    const wanted = await addResponses(cafe, form, [{ rating: 4 }]);

    expect(await inbox({ days: 7 })).toEqual(wanted);
  });

  it('counts a response as low when any of its ratings is 1 or 2', async () => {
    await askTwoRatings();
    const [low] = await addResponses(cafe, form, [{ rating: 5, food: 2 }, { rating: 3 }]);

    expect(await inbox({ lowRating: true })).toEqual([low]);
  });

  it('shows a manager their branches only', async () => {
    const own = await addResponses(cafe, form, [{ rating: 5 }]);
    await addResponses(cafe, form, [{ rating: 1 }], { at: cafe.otherBranch });

    expect(await inbox({}, cafe.manager)).toEqual(own);
    expect(await summary({}, cafe.manager)).toMatchObject({ count: 1, averageRating: 5 });
  });

  it('refuses a manager who asks for another branch', async () => {
    expect((await cafe.manager.get('/responses', { branchId: cafe.otherBranch.id })).status).toBe(403);
  });

  it.each(['/forms', '/responses', '/responses/summary'])('refuses %s to staff', async (path) => {
    expect((await cafe.staff.get(path)).status).toBe(403);
  });

  it('averages and spreads the ratings, leaving out responses without one', async () => {
    await addResponses(cafe, form, [{ rating: 5 }, { rating: 5 }, { rating: 2 }, { comment: 'Hello' }]);

    const spread = [0, 1, 0, 0, 2];
    expect(await summary()).toMatchObject({
      count: 4,
      averageRating: 4,
      spread,
      questions: [{ count: 3, average: 4, spread }],
    });
  });
});

describe('after the form is edited', () => {
  it('counts votes in two languages as one renamed and reordered option', async () => {
    await times(3, () => respond(cafe, form, { vote: 'Çay' }, { language: 'az' }));
    await times(2, () => respond(cafe, form, { vote: 'Tea' }));

    await changeForm(cafe, form, {
      questions: [{ ...voteQuestion, options: [coffeeOption, { ...teaOption, en: 'Black tea' }] }],
    });

    expect((await summary()).questions[0].options).toMatchObject([
      { id: 'coffee', count: 0 },
      { id: 'tea', label: { en: 'Black tea' }, count: 5 },
    ]);
  });

  it('shows an old answer in the wording that was answered', async () => {
    await addResponses(cafe, form, [{ rating: 2 }]);

    await changeForm(cafe, form, { questions: [{ ...ratingQuestion, label: { en: 'How was the music?' } }] });

    expect((await inbox())[0].answers).toMatchObject([{ label: ratingQuestion.label, value: 2 }]);
  });

  it('keeps the answers to a removed question readable', async () => {
    await addResponses(cafe, form, [{ vote: 'tea' }]);

    await changeForm(cafe, form, { questions: [commentQuestion] });

    expect((await inbox())[0].answers).toMatchObject([
      { label: voteQuestion.label, optionLabel: { en: 'Tea' } },
    ]);
    expect((await summary()).questions).toMatchObject([
      { label: voteQuestion.label, removed: true, count: 1 },
    ]);
  });

  it('keeps the votes for a removed option', async () => {
    await addResponses(cafe, form, [{ vote: 'tea' }]);

    await changeForm(cafe, form, {
      questions: [{ ...voteQuestion, options: [coffeeOption, { en: 'Juice' }] }],
    });

    expect((await summary()).questions[0].options.at(-1)).toMatchObject({
      id: 'tea',
      removed: true,
      count: 1,
    });
  });
});
