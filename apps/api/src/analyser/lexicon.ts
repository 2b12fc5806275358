import { themeKeys } from '@mohur/contract';
import { createPhraseFinder, entriesOf } from './phrases';
import { azerbaijani } from './vocabulary/az';
import { english } from './vocabulary/en';
import { russian } from './vocabulary/ru';
import { turkish } from './vocabulary/tr';
import type { Vocabulary } from './vocabulary/vocabulary';

/** How much a phrase counts for or against, or else which way it negates. */
export type Tone = number | 'negatesNext' | 'negatesPrevious';

function compile(vocabulary: Vocabulary) {
  return {
    findThemes: createPhraseFinder(themeKeys.map((key) => [key, vocabulary.themes[key]])),
    findTones: createPhraseFinder<Tone>([
      [2, vocabulary.praise],
      [1, vocabulary.mildPraise],
      [0, vocabulary.noOpinion],
      [-1, vocabulary.mildComplaints],
      // People soften a complaint with a kind word more often than the other way round.
      [-3, vocabulary.complaints],
      ['negatesNext', vocabulary.negatesNext],
      ['negatesPrevious', vocabulary.negatesPrevious],
    ]),
    negatingEndings: entriesOf(vocabulary.negatingEndings),
    contrasts: new Set(entriesOf(vocabulary.contrasts)),
    joiners: new Set([',', ...entriesOf(vocabulary.joiners)]),
  };
}
export type Lexicon = ReturnType<typeof compile>;

export const lexicons = new Map([
  ['az', compile(azerbaijani)],
  ['en', compile(english)],
  ['ru', compile(russian)],
  ['tr', compile(turkish)],
]);
