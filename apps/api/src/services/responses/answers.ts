import {
  optionLabel,
  ratingScale,
  type AnswerInput,
  type FeedbackAnswer,
  type Question,
  type ResponseInput,
} from '@mohur/contract';
import type { StoredAnswer } from '../../database/tables/feedback';
import { invalidField } from '../../support/refusal';

function findOption({ options = [] }: Question, vote: string, language: string) {
  return (
    options.find((option) => option.id === vote) ??
    options.find((option) => option[language] === vote) ??
    options.find((option) => Object.values(option).includes(vote))
  );
}

/** What to store for the value, or undefined when it doesn't answer the question. */
function acceptedValue(question: Question, value: AnswerInput['value'], language: string) {
  if (question.kind === 'rating') return ratingScale.find((rating) => rating === value);
  if (typeof value !== 'string') return undefined;
  return question.kind === 'vote' ? findOption(question, value, language)?.id : value;
}

/** Any question may be skipped, but not all of them. A blank comment counts as skipped. */
export function checkAnswers(questions: Question[], { answers, language }: ResponseInput): StoredAnswer[] {
  const checked = answers.map((answer, position) => {
    const question = questions.find(({ id }) => id === answer.questionId);
    if (!question) throw invalidField(`answers.${position}.questionId`);
    const value = acceptedValue(question, answer.value, language);
    if (value === undefined) throw invalidField(`answers.${position}.value`);
    return { questionId: question.id, kind: question.kind, value };
  });

  const given = checked.filter(({ value }) => value !== '');
  if (given.length === 0) throw invalidField('answers');
  return given;
}

export function ratingsOf(answers: StoredAnswer[]) {
  const ratings = answers.filter(({ kind }) => kind === 'rating').map(({ value }) => Number(value));
  if (ratings.length === 0) return { meanRating: null, lowestRating: null };
  const total = ratings.reduce((sum, rating) => sum + rating);
  return { meanRating: total / ratings.length, lowestRating: Math.min(...ratings) };
}

/** Puts the answers in the order of the questions, each with its wording. */
export function withWording(answers: StoredAnswer[], questions: Question[]): FeedbackAnswer[] {
  return questions.flatMap(({ id, label, options }) => {
    const answer = answers.find(({ questionId }) => questionId === id);
    if (!answer) return [];
    const chosen = options?.find((option) => option.id === answer.value);
    return { label, optionLabel: chosen && optionLabel(chosen), ...answer };
  });
}
