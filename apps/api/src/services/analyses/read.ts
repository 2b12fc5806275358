import type {
  AnalysesQuery,
  AnalysisReader,
  FeedbackAnalysis,
  Page,
  ThemeResponsesQuery,
} from '@mohur/contract';
import { sql, type Selectable } from 'kysely';
import { isSameOpinion } from '../../analyser/analyser';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import type { Tables } from '../../database/tables';
import { requireEveryBranch, type Actor } from '../../support/access';
import { wordingIn } from '../../support/languages';
import { mapPage, newestFirst, readPage } from '../../support/paging';
import { notFound } from '../../support/refusal';
import { readForm } from '../forms/read';
import { fromResponses, readResponsePage } from '../responses/read';
import { countedSummary } from './summary';
import { analysisWording, type Wording } from './wording';

type StoredAnalysis = Omit<Selectable<Tables['analyses']>, 'businessId' | 'themeSources'>;

export const readerWording = (actor: Actor, { language }: AnalysisReader) =>
  wordingIn(language ?? actor.business.defaultLanguage, analysisWording);

const fromAnalyses = (database: Database, actor: Actor) =>
  database.selectFrom('analyses').where('businessId', '=', actor.businessId);

function selectAnalyses(database: Database, actor: Actor) {
  return fromAnalyses(database, actor)
    .select(['id', 'formId', 'branchIds', 'periodDays', 'themes', 'modelName', 'modelSummary', 'createdAt'])
    .select(['responseCount', 'commentCount', 'readCount', 'averageRating', 'previousAverageRating']);
}

/** Only figures are stored, so each reader gets a past analysis in their own language. */
function inWords({ modelSummary, ...analysis }: StoredAnalysis, wording: Wording): FeedbackAnalysis {
  const writtenByModel = modelSummary[wording.language];
  return {
    ...analysis,
    summary: writtenByModel ?? countedSummary(analysis, analysis.themes, wording),
    themes: analysis.themes.map((theme) => ({ ...theme, label: wording.themes[theme.key] })),
    labelledBy: analysis.modelName ? 'model' : 'built_in',
    summarisedBy: writtenByModel ? 'model' : 'built_in',
  };
}

export async function readAnalysis(
  database: Database,
  actor: Actor,
  analysisId: string,
  reader: AnalysisReader,
) {
  const analysis = await selectAnalyses(database, actor)
    .where('id', '=', analysisId)
    .executeTakeFirstOrThrow(notFound);
  requireEveryBranch(actor, analysis.branchIds);
  return inWords(analysis, readerWording(actor, reader));
}

export async function listAnalyses(
  { database }: Context,
  actor: Actor,
  query: AnalysesQuery,
): Promise<Page<FeedbackAnalysis>> {
  let analyses = selectAnalyses(database, actor).where(sql<boolean>`branch_ids <@ ${actor.branchIds}`);
  if (query.formId) {
    await readForm(database, actor, query.formId);
    analyses = analyses.where('formId', '=', query.formId);
  }
  const page = await readPage(analyses, query, newestFirst('analyses.createdAt'));
  return mapPage(page, (analysis) => inWords(analysis, readerWording(actor, query)));
}

export async function listThemeResponses(
  { database, clock }: Context,
  actor: Actor,
  analysisId: string,
  query: ThemeResponsesQuery,
) {
  const { branchIds, themeSources } = await fromAnalyses(database, actor)
    .select(['branchIds', 'themeSources'])
    .where('id', '=', analysisId)
    .executeTakeFirstOrThrow(notFound);
  requireEveryBranch(actor, branchIds);

  const responseIds = themeSources.find((source) => isSameOpinion(source, query))?.responseIds ?? [];
  const responses = fromResponses(database, actor, {}, clock()).where(
    'responses.id',
    '=',
    anyOf(responseIds),
  );
  return readResponsePage(responses, query);
}
