import {
  highestLowRating,
  type FeedbackResponse,
  type Instant,
  type Page,
  type PageQuery,
  type ResponseFilters,
  type ResponsesQuery,
} from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import { branchesInView, type Actor } from '../../support/access';
import { mapPage, newestFirst, readPage } from '../../support/paging';
import { addTime, wallTimeAt } from '../../support/time';
import { readForm } from '../forms/read';
import { withWording } from './answers';

/** The responses at the actor's branches that pass the filters. `days` counts back from `now`. */
export function fromResponses(database: Database, actor: Actor, filters: ResponseFilters, now: Instant) {
  const { formId, branchId, days, lowRating } = filters;
  let responses = database
    .selectFrom('responses')
    .where('responses.businessId', '=', actor.businessId)
    .where('responses.branchId', '=', anyOf(branchesInView(actor, branchId)));
  if (formId) responses = responses.where('responses.formId', '=', formId);
  if (days) responses = responses.where('responses.createdAt', '>', addTime(now, { days: -days }));
  if (lowRating) responses = responses.where('responses.lowestRating', '<=', highestLowRating);
  return responses;
}
export type ResponseSet = ReturnType<typeof fromResponses>;

/** Joins each response's branch, and the version of the form that it answered. */
export function withBranchAndVersion(responses: ResponseSet) {
  return responses
    .innerJoin('branches', 'branches.id', 'responses.branchId')
    .innerJoin('formVersions', (join) =>
      join
        .onRef('formVersions.formId', '=', 'responses.formId')
        .onRef('formVersions.version', '=', 'responses.formVersion'),
    );
}

export async function readResponsePage(
  responses: ResponseSet,
  query: PageQuery,
): Promise<Page<FeedbackResponse>> {
  const rows = withBranchAndVersion(responses)
    .selectAll('responses')
    .select(['formVersions.questions', 'branches.timezone']);

  const page = await readPage(rows, query, newestFirst('responses.createdAt'));
  return mapPage(page, ({ questions, timezone, ...response }) => ({
    localCreatedAt: wallTimeAt(response.createdAt, timezone),
    ...response,
    answers: withWording(response.answers, questions),
  }));
}

export async function listResponses({ database, clock }: Context, actor: Actor, query: ResponsesQuery) {
  if (query.formId) await readForm(database, actor, query.formId);
  return readResponsePage(fromResponses(database, actor, query, clock()), query);
}
