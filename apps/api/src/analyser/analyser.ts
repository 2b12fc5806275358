import type { Opinion } from '@mohur/contract';

export interface Comment {
  text: string;
  /** The language that the customer answered in. */
  language: string;
  /** The mean of the response's ratings. */
  rating: number | null;
}

/** A language model that the operator hosts. */
export interface FeedbackModel {
  name: string;
  /** Milliseconds for one whole analysis. */
  timeLimit: number;
  /** The most comments that it can read before the app stops waiting. */
  mostComments: number;
  /** The opinions in each comment, in the order of the comments. */
  label(comments: Comment[], signal: AbortSignal): Promise<Opinion[][]>;
  writeSummary(facts: string, language: string, signal: AbortSignal): Promise<string>;
}

export const isSameOpinion = (first: Opinion, second: Opinion) =>
  first.key === second.key && first.sentiment === second.sentiment;

export const distinctOpinions = (opinions: Opinion[]) =>
  opinions.filter(
    (opinion, position) => opinions.findIndex((other) => isSameOpinion(opinion, other)) === position,
  );
