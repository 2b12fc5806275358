import type { ThemeKey } from '@mohur/contract';
import type { Lexicon, Tone } from './lexicon';
import { plainSpelling, type Match } from './phrases';

export interface Clause {
  themes: ThemeKey[];
  /** Above zero for praise and below it for a complaint. */
  score: number;
  wordCount: number;
}

/** The clauses between two contrasts such as "but". They tend to agree with each other. */
export type Passage = Clause[];

/** In words. "Don't think I would ever come back" reaches far, and "dadlı deyil" doesn't. */
const negationReach = { forward: 6, back: 2 };

function negates(negation: Match<Tone>, phrase: Match<Tone>) {
  if (negation.meaning === 'negatesNext') {
    return phrase.start >= negation.end && phrase.start - negation.end < negationReach.forward;
  }
  return negation.start >= phrase.end && negation.start - phrase.end < negationReach.back;
}

// "Not good" is a full complaint, while "not bad" is faint praise.
const negated = (weight: number) => (weight > 0 ? -3 : 1);

function scoreOf(words: string[], lexicon: Lexicon): number {
  const tones = lexicon.findTones(words);
  const negations = tones.filter(({ meaning }) => typeof meaning === 'string');

  const weights = tones.flatMap((phrase) => {
    if (typeof phrase.meaning === 'string' || phrase.meaning === 0) return [];
    const isNegated =
      negations.some((negation) => negates(negation, phrase)) ||
      lexicon.negatingEndings.some((ending) => phrase.ending.startsWith(ending));
    return isNegated ? negated(phrase.meaning) : phrase.meaning;
  });

  // A negation alone tells of something that was missing: "no Wi-Fi". A bare "No" only answers the question.
  if (weights.length === 0) return negations.length > 0 && words.length > 1 ? -1 : 0;
  return weights.reduce((sum, weight) => sum + weight);
}

function splitAt(words: string[], separators: Set<string>): string[][] {
  const parts: string[][] = [[]];
  for (const word of words) {
    if (separators.has(word)) parts.push([]);
    else parts.at(-1)?.push(word);
  }
  return parts.filter((part) => part.length > 0);
}

const sentenceEnd = /[!?;\n]|(?<!\.)\.(?![.\d])/;
const wordOrComma = /[\p{L}\p{N}]+|[\p{Sc},]/gu;

/** Each sentence of the text, as its passages. */
export function readSentences(text: string, lexicon: Lexicon): Passage[][] {
  const readClause = (words: string[]): Clause => ({
    themes: [...new Set(lexicon.findThemes(words).map((match) => match.meaning))],
    score: scoreOf(words, lexicon),
    wordCount: words.length,
  });

  return plainSpelling(text)
    .split(sentenceEnd)
    .map((sentence) => splitAt(sentence.match(wordOrComma) ?? [], lexicon.contrasts))
    .map((passages) => passages.map((passage) => splitAt(passage, lexicon.joiners).map(readClause)));
}
