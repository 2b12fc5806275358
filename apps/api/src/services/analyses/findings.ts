import { sentiments, themeKeys, type Opinion } from '@mohur/contract';
import { isSameOpinion, type Comment, type FeedbackModel } from '../../analyser/analyser';
import { builtInAnalyser } from '../../analyser/built-in';
import type { Tables } from '../../database/tables';
import { factsFor, usesOnlyCountedNumbers, type Figures } from './summary';
import type { Wording } from './wording';

export interface ResponseComment extends Comment {
  responseId: string;
}

type Findings = Pick<Tables['analyses'], 'themes' | 'themeSources' | 'modelName' | 'modelSummary'>;

const quotesPerTheme = 3;
const longestQuote = 240;
const everyOpinion = themeKeys.flatMap((key) => sentiments.map((sentiment) => ({ key, sentiment })));

function quote({ text }: Comment) {
  const characters = [...text];
  return characters.length > longestQuote ? `${characters.slice(0, longestQuote).join('')}…` : text;
}

function countThemes(comments: ResponseComment[], labels: Opinion[][]) {
  const holdersOf = (opinion: Opinion) =>
    comments.filter((_, position) => labels[position]?.some((label) => isSameOpinion(label, opinion)));

  const held = everyOpinion
    .map((opinion) => ({ opinion, holders: holdersOf(opinion) }))
    .filter(({ holders }) => holders.length > 0)
    .sort((first, second) => second.holders.length - first.holders.length);

  return {
    themes: held.map(({ opinion, holders }) => ({
      ...opinion,
      count: holders.length,
      comments: holders.slice(0, quotesPerTheme).map(quote),
    })),
    themeSources: held.map(({ opinion, holders }) => ({
      ...opinion,
      responseIds: holders.map((holder) => holder.responseId),
    })),
  };
}

export async function findWithBuiltIn(comments: ResponseComment[]): Promise<Findings> {
  return {
    ...countThemes(comments, await builtInAnalyser.label(comments)),
    modelName: null,
    modelSummary: {},
  };
}

/** A summary that quotes a number we didn't count is dropped, which leaves the counted one in its place. */
export async function findWithModel(
  model: FeedbackModel,
  comments: ResponseComment[],
  figures: Figures,
  wording: Wording,
): Promise<Findings> {
  const signal = AbortSignal.timeout(model.timeLimit);
  const counted = countThemes(comments, await model.label(comments, signal));
  const facts = factsFor(figures, counted.themes, wording);
  const summary = await model.writeSummary(facts, wording.language, signal);
  const modelSummary = usesOnlyCountedNumbers(summary, facts) ? { [wording.language]: summary } : {};
  return { ...counted, modelName: model.name, modelSummary };
}
