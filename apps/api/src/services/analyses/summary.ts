import type { FeedbackAnalysis, Sentiment } from '@mohur/contract';
import type { StoredTheme } from '../../database/tables/feedback';
import type { Wording } from './wording';

export type Figures = Pick<
  FeedbackAnalysis,
  'periodDays' | 'responseCount' | 'commentCount' | 'averageRating' | 'previousAverageRating'
>;

/** Most mentioned first. "General" gives an owner nothing to act on, so it's named only when it stands alone. */
function nameThemes(themes: StoredTheme[], sentiment: Sentiment, wording: Wording): string[] {
  const held = themes.filter((theme) => theme.sentiment === sentiment);
  const specific = held.filter((theme) => theme.key !== 'general');
  return (specific.length > 0 ? specific : held).map(
    ({ key, count }) =>
      `${wording.themes[key].toLocaleLowerCase(wording.language)} (${wording.comments(count)})`,
  );
}

function describeThemes(themes: StoredTheme[], wording: Wording) {
  const liked = nameThemes(themes, 'pos', wording).slice(0, 2);
  const [first, next] = nameThemes(themes, 'neg', wording);
  const fixFirst = first ? wording.fixFirst(first) : wording.nothingToFix;
  return [
    liked.length > 0
      ? wording.liked(new Intl.ListFormat(wording.language).format(liked))
      : wording.nothingLiked,
    next ? `${fixFirst} ${wording.fixNext(next)}` : fixFirst,
  ];
}

function describeRating({ averageRating, previousAverageRating }: Figures, wording: Wording) {
  if (averageRating === null) return undefined;
  const format = (rating: number) => rating.toFixed(1).replace('.', wording.decimalSeparator);
  const now = format(averageRating);
  if (previousAverageRating === null) return wording.rating(now);

  const before = format(previousAverageRating);
  if (now === before) return wording.ratingHeld(now);
  return averageRating > previousAverageRating
    ? wording.ratingRose(now, before)
    : wording.ratingFell(now, before);
}

/** One line each for what guests like, what to fix and the rating. */
export function countedSummary(figures: Figures, themes: StoredTheme[], wording: Wording): string {
  const opinions = figures.commentCount > 0 ? describeThemes(themes, wording) : [wording.noComments];
  return [...opinions, describeRating(figures, wording)].filter(Boolean).join('\n');
}

/** All that a model is told when it writes the summary. No guest's words are in it. */
export function factsFor(figures: Figures, themes: StoredTheme[], wording: Wording): string {
  return JSON.stringify({
    periodDays: figures.periodDays,
    responses: figures.responseCount,
    averageRating: figures.averageRating?.toFixed(1),
    averageRatingInPeriodBefore: figures.previousAverageRating?.toFixed(1),
    themes: themes.map(({ key, sentiment, count }) => ({
      theme: wording.themes[key],
      sentiment,
      comments: count,
    })),
  });
}

const numbersIn = (text: string) =>
  (text.match(/\d+([.,]\d+)?/g) ?? []).map((digits) => Number(digits.replace(',', '.')));

export function usesOnlyCountedNumbers(summary: string, facts: string): boolean {
  const counted = numbersIn(facts);
  return numbersIn(summary).every((number) => counted.includes(number));
}
