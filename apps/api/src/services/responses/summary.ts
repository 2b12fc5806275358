import {
  optionLabel,
  ratingScale,
  type Question,
  type QuestionResult,
  type ResponseFilters,
  type ResponseSummary,
} from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Actor } from '../../support/access';
import { everAsked, readVersions } from '../forms/questions';
import { readForm } from '../forms/read';
import { fromResponses, type ResponseSet } from './read';

/** How often one rating or option was given to one question. */
interface Tally {
  formId: string;
  questionId: string;
  given: string;
  count: number;
}

function readTotals(responses: ResponseSet) {
  const spread = ratingScale.map(
    (rating) => sql`count(*) filter (where round(mean_rating::numeric) = ${rating})`,
  );
  return responses
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number | null>`avg(mean_rating)`.as('averageRating'),
      sql<number[]>`json_build_array(${sql.join(spread)})`.as('spread'),
    ])
    .executeTakeFirstOrThrow();
}

function readTallies(responses: ResponseSet): Promise<Tally[]> {
  return responses
    .innerJoin(sql`jsonb_array_elements(responses.answers)`.as('answer'), (join) =>
      join.on(sql<boolean>`answer ->> 'kind' <> 'comment'`),
    )
    .select([
      'responses.formId',
      sql<string>`answer ->> 'questionId'`.as('questionId'),
      sql<string>`answer ->> 'value'`.as('given'),
      sql<number>`count(*)`.as('count'),
    ])
    .groupBy(['responses.formId', 'questionId', 'given'])
    .orderBy('count', 'desc')
    .execute();
}

function resultsOfForm(formId: string, versions: { questions: Question[] }[], tallies: Tally[]) {
  return everAsked(versions).flatMap(({ id: questionId, kind, label, options }): QuestionResult[] => {
    const own = tallies.filter((tally) => tally.formId === formId && tally.questionId === questionId);
    if (own.length === 0) return [];

    const countOf = (given: string | number) =>
      own.find((tally) => tally.given === String(given))?.count ?? 0;
    const count = own.reduce((sum, tally) => sum + tally.count, 0);
    const current = versions[0]?.questions.find(({ id }) => id === questionId);
    const question = { formId, questionId, label, count, removed: !current };

    if (kind === 'rating') {
      const total = ratingScale.reduce((sum, rating) => sum + rating * countOf(rating), 0);
      return [{ ...question, kind, average: total / count, spread: ratingScale.map(countOf) }];
    }
    const votes = options.map((option) => ({
      id: option.id,
      label: optionLabel(option),
      count: countOf(option.id),
      removed: !current?.options?.some(({ id }) => id === option.id),
    }));
    return [{ ...question, kind: 'vote', options: votes.filter((vote) => vote.count > 0 || !vote.removed) }];
  });
}

export async function summariseResponses(
  { database, clock }: Context,
  actor: Actor,
  filters: ResponseFilters,
): Promise<ResponseSummary> {
  if (filters.formId) await readForm(database, actor, filters.formId);
  const responses = fromResponses(database, actor, filters, clock());
  const [totals, tallies] = await Promise.all([readTotals(responses), readTallies(responses)]);

  const formIds = [...new Set(tallies.map((tally) => tally.formId))];
  const versions = await readVersions(database, formIds);
  const versionsOf = (formId: string) => versions.filter((version) => version.formId === formId);
  return {
    ...totals,
    questions: formIds.flatMap((formId) => resultsOfForm(formId, versionsOf(formId), tallies)),
  };
}
