import { randomUUID } from 'node:crypto';
import type { FeedbackForm, Question } from '@mohur/contract';
import { toJson } from '../../apps/api/src/database/expressions';
import type { StoredAnswer } from '../../apps/api/src/database/tables/feedback';
import { ratingsOf } from '../../apps/api/src/services/responses/answers';
import { createChance, type Chance } from './chance';
import { grumbles, kindWords } from './guest-comments';
import { bakuTime, daysOfHistory, insertAll, type Stage } from './stage';

type DemoForm = Pick<FeedbackForm, 'name' | 'languages' | 'questions' | 'active'>;

const visitForm: DemoForm = {
  name: 'Ziyarətdən sonra',
  languages: ['az', 'en', 'ru'],
  active: true,
  questions: [
    {
      id: 'visit',
      kind: 'rating',
      label: { az: 'Bizi bəyəndinizmi?', en: 'How was your visit?', ru: 'Как вам у нас?' },
    },
    {
      id: 'reason',
      kind: 'vote',
      label: { az: 'Nə üçün gəlmişdiniz?', en: 'What brought you in?', ru: 'За чем вы пришли?' },
      options: [
        { id: 'coffee', az: 'Qəhvə', en: 'Coffee', ru: 'Кофе' },
        { id: 'tea', az: 'Çay', en: 'Tea', ru: 'Чай' },
        { id: 'breakfast', az: 'Səhər yeməyi', en: 'Breakfast', ru: 'Завтрак' },
      ],
    },
    {
      id: 'comment',
      kind: 'comment',
      label: { az: 'Fikrinizi yazın', en: 'Tell us more', ru: 'Расскажите подробнее' },
    },
  ],
};

const dessertVote: DemoForm = {
  name: 'Yeni desert',
  languages: ['az', 'en', 'ru'],
  active: false,
  questions: [
    {
      id: 'dessert',
      kind: 'vote',
      label: { az: 'Menyuya nə əlavə edək?', en: 'What should we bake next?', ru: 'Что добавить в меню?' },
      options: [
        { id: 'honey', az: 'Ballı tort', en: 'Honey cake', ru: 'Медовик' },
        { id: 'quince', az: 'Heyvalı piroq', en: 'Quince pie', ru: 'Пирог с айвой' },
      ],
    },
  ],
};

function answersTo(questions: Question[], rating: number, comment: string, chance: Chance): StoredAnswer[] {
  return questions.flatMap(({ id: questionId, kind, options = [] }): StoredAnswer[] => {
    if (kind === 'rating') return [{ questionId, kind, value: rating }];
    if (kind === 'vote') return [{ questionId, kind, value: chance.pick(options).id }];
    return chance.happens(70) ? [{ questionId, kind, value: comment }] : [];
  });
}

interface Run {
  responses: number;
  firstDaysAgo: number;
  lastDaysAgo: number;
}

async function seedForm(
  { database, businessId, branches, now }: Stage,
  { questions, ...form }: DemoForm,
  run: Run,
) {
  const formId = randomUUID();
  const chance = createChance(run.responses);
  const [, seaside] = branches;

  function makeResponse() {
    const branch = chance.pick(branches);
    const isUnhappy = chance.happens(branch === seaside ? 40 : 15);
    const [language, rating, comment] = chance.pick(isUnhappy ? grumbles : kindWords);
    const answers = answersTo(questions, rating, comment, chance);
    const daysAgo = chance.between(run.lastDaysAgo, run.firstDaysAgo);
    const createdAt = bakuTime(now, daysAgo, chance.between(9, 20), chance.between(0, 59));
    return {
      businessId,
      formId,
      formVersion: 1,
      branchId: branch.id,
      language,
      answers: toJson(answers),
      ...ratingsOf(answers),
      createdAt,
    };
  }

  await insertAll(database, 'forms', [
    { ...form, id: formId, businessId, createdAt: bakuTime(now, run.firstDaysAgo, 8) },
  ]);
  await insertAll(database, 'formVersions', [
    { businessId, formId, version: 1, questions: toJson(questions) },
  ]);
  await insertAll(database, 'responses', Array.from({ length: run.responses }, makeResponse));
}

export async function seedFeedback(stage: Stage) {
  await seedForm(stage, visitForm, { responses: 260, firstDaysAgo: daysOfHistory, lastDaysAgo: 1 });
  await seedForm(stage, dessertVote, { responses: 45, firstDaysAgo: 60, lastDaysAgo: 40 });
}
