import { setImmediate as letOtherWorkRun } from 'node:timers/promises';
import type { Opinion, Sentiment, ThemeKey } from '@mohur/contract';
import { distinctOpinions, type Comment } from './analyser';
import { readSentences, type Clause, type Passage } from './clauses';
import { lexicons } from './lexicon';

const charactersPerBatch = 4000;
const mostWordsInListItem = 3;

function sentimentOfRating(rating: number | null): Sentiment {
  if (rating === null) return 'neutral';
  if (rating > 3.5) return 'pos';
  return rating < 2.5 ? 'neg' : 'neutral';
}

/** A clause without a theme goes on about the last one named: "the tea was hot and lovely". */
function joinByTheme(passage: Passage, themesSoFar: ThemeKey[]): Clause[] {
  const joined: Clause[] = [];
  for (const clause of passage) {
    const last = joined.at(-1);
    if (last && (clause.themes.length === 0 || last.themes.length === 0)) {
      last.themes = [...new Set([...last.themes, ...clause.themes])];
      last.score += clause.score;
    } else {
      joined.push({ ...clause });
    }
  }
  return joined.map((clause) => (clause.themes.length > 0 ? clause : { ...clause, themes: themesSoFar }));
}

/** The items of a list share its verdict: "the food and the service were great". */
function shareVerdicts(clauses: Clause[]): Clause[] {
  const hasVerdict = (clause: Clause) => clause.score !== 0;
  return clauses.map((clause, position) => {
    if (clause.wordCount > mostWordsInListItem) return clause;
    const source = clauses.slice(position).find(hasVerdict) ?? clauses.findLast(hasVerdict);
    return { ...clause, score: source?.score ?? 0 };
  });
}

function judgeSentence(passages: Passage[]): Clause[] {
  const judged: Clause[] = [];
  for (const passage of passages)
    judged.push(...shareVerdicts(joinByTheme(passage, judged.at(-1)?.themes ?? [])));
  return judged;
}

function statedOpinions({ themes, score }: Clause): Opinion[] {
  if (score === 0) return [];
  const keys: ThemeKey[] = themes.length > 0 ? themes : ['general'];
  return keys.map((key) => ({ key, sentiment: score > 0 ? 'pos' : 'neg' }));
}

/** The words decide where they can. The rating decides for the rest, and for a language without a vocabulary. */
export function findOpinions({ text, language, rating }: Comment): Opinion[] {
  const lexicon = lexicons.get(language);
  const clauses = lexicon ? readSentences(text, lexicon).flatMap(judgeSentence) : [];
  const stated = clauses.flatMap(statedOpinions);

  const sentiment = sentimentOfRating(rating);
  const implied = clauses
    .flatMap((clause) => clause.themes)
    .filter((key) => !stated.some((opinion) => opinion.key === key))
    .map((key) => ({ key, sentiment }));

  const opinions = distinctOpinions([...stated, ...implied]);
  return opinions.length > 0 ? opinions : [{ key: 'general', sentiment }];
}

export const builtInAnalyser = {
  mostComments: 10_000,

  /** Pauses between batches, so that a long analysis doesn't hold up a stamp at the counter. */
  async label(comments: Comment[]): Promise<Opinion[][]> {
    const labels: Opinion[][] = [];
    let charactersRead = 0;
    for (const comment of comments) {
      labels.push(findOpinions(comment));
      charactersRead += comment.text.length;
      if (charactersRead >= charactersPerBatch) {
        await letOtherWorkRun();
        charactersRead = 0;
      }
    }
    return labels;
  },
};
