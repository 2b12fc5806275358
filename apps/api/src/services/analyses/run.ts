import {
  fewestResponsesToAnalyse,
  type AnalyseInput,
  type FeedbackAnalysis,
  type Instant,
} from '@mohur/contract';
import { sql } from 'kysely';
import { builtInAnalyser } from '../../analyser/built-in';
import type { Context } from '../../context';
import { toJson } from '../../database/expressions';
import { branchesInView, type Member } from '../../support/access';
import { allowances } from '../../support/allowances';
import { Refusal } from '../../support/refusal';
import { spendAttempt } from '../../support/throttle';
import { addTime } from '../../support/time';
import { readForm } from '../forms/read';
import { fromResponses, type ResponseSet } from '../responses/read';
import { findWithBuiltIn, findWithModel, type ResponseComment } from './findings';
import { readAnalysis, readerWording } from './read';
import type { Figures } from './summary';
import type { Wording } from './wording';

const hasComment = sql<boolean>`answers @> '[{"kind": "comment"}]'`;
const charactersReadPerResponse = 4000;

function countBothPeriods(responses: ResponseSet, periodStart: Instant) {
  const inPeriod = sql`created_at > ${periodStart}`;
  return responses
    .select([
      sql<number>`count(*) filter (where ${inPeriod})`.as('responseCount'),
      sql<number>`count(*) filter (where ${inPeriod} and ${hasComment})`.as('commentCount'),
      sql<number | null>`avg(mean_rating) filter (where ${inPeriod})`.as('averageRating'),
      sql<number | null>`avg(mean_rating) filter (where not ${inPeriod})`.as('previousAverageRating'),
    ])
    .executeTakeFirstOrThrow();
}

/** A response's comments are read as one, so that a guest counts once for each opinion. */
function readLatestComments(responses: ResponseSet, most: number): Promise<ResponseComment[]> {
  const text = sql<string>`(
    select left(string_agg(answer ->> 'value', chr(10)), ${charactersReadPerResponse})
    from jsonb_array_elements(answers) as answer where answer ->> 'kind' = 'comment'
  )`;
  return responses
    .select(['id as responseId', 'language', 'meanRating as rating', text.as('text')])
    .where(hasComment)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(most)
    .execute();
}

async function analyseComments(context: Context, responses: ResponseSet, figures: Figures, wording: Wording) {
  const model = context.feedbackModel;
  const comments = await readLatestComments(responses, (model ?? builtInAnalyser).mostComments);
  const readCount = comments.length;
  if (!model) return { readCount, ...(await findWithBuiltIn(comments)) };
  try {
    return { readCount, ...(await findWithModel(model, comments, figures, wording)) };
  } catch (error) {
    context.logger.warn({ err: error }, 'the feedback model failed');
    throw new Refusal('model_failed');
  }
}

export async function analyseForm(
  context: Context,
  member: Member,
  formId: string,
  { periodDays, branchId, language }: AnalyseInput,
): Promise<FeedbackAnalysis> {
  const { database } = context;
  const now = context.clock();
  const responsesWithin = (days: number) => fromResponses(database, member, { formId, branchId, days }, now);
  await readForm(database, member, formId);

  const counts = await countBothPeriods(responsesWithin(periodDays * 2), addTime(now, { days: -periodDays }));
  if (counts.responseCount < fewestResponsesToAnalyse) {
    const details = { needed: fewestResponsesToAnalyse, found: counts.responseCount };
    throw new Refusal('too_few_responses', { details });
  }

  await spendAttempt(context, allowances.analyses(member.businessId));
  const figures = { periodDays, ...counts };
  const wording = readerWording(member, { language });
  const findings = await analyseComments(context, responsesWithin(periodDays), figures, wording);
  const { id } = await database
    .insertInto('analyses')
    .values({
      ...figures,
      ...findings,
      themes: toJson(findings.themes),
      themeSources: toJson(findings.themeSources),
      businessId: member.businessId,
      formId,
      branchIds: branchesInView(member, branchId),
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return readAnalysis(database, member, id, { language });
}
