import { spellingsOf } from '@mohur/contract';

interface Phrase<Meaning> {
  words: string[];
  meaning: Meaning;
}

export interface Match<Meaning> {
  meaning: Meaning;
  /** Positions in the words: of the phrase's first one, and of the one after its last. */
  start: number;
  end: number;
  /** What the last word has after its stem. */
  ending: string;
}

/** Lower case and without diacritics or apostrophes, which many people leave out as they type. */
export const plainSpelling = (text: string) => spellingsOf(text.replace(/['’`]/g, ''))[0] ?? '';

/** Every plain spelling of each entry in a comma-separated list. */
export const entriesOf = (list: string) =>
  list
    .split(',')
    .map((entry) => entry.trim().replaceAll("'", ''))
    .filter(Boolean)
    .flatMap(spellingsOf);

const fits = (pattern: string, word: string | undefined) =>
  pattern.endsWith('*') ? word?.startsWith(pattern.slice(0, -1)) : word === pattern;

/** The word itself, and then each stem that it could have grown from, longest first. */
function* patternsFor(word: string) {
  yield word;
  for (let length = word.length; length > 1; length--) yield `${word.slice(0, length)}*`;
}

/** Builds a search for the listed phrases. Where several fit, the most words win, and then the longest stem. */
export function createPhraseFinder<Meaning>(lists: [Meaning, string][]) {
  const byFirstWord = new Map<string, Phrase<Meaning>[]>();
  for (const [meaning, list] of lists) {
    for (const entry of entriesOf(list)) {
      const words = entry.split(/\s+/);
      const [first = ''] = words;
      byFirstWord.set(first, [...(byFirstWord.get(first) ?? []), { words, meaning }]);
    }
  }

  function phraseAt(words: string[], start: number) {
    let longest: Phrase<Meaning> | undefined;
    for (const pattern of patternsFor(words[start] ?? '')) {
      for (const phrase of byFirstWord.get(pattern) ?? []) {
        const isLonger = phrase.words.length > (longest?.words.length ?? 0);
        if (isLonger && phrase.words.every((part, offset) => fits(part, words[start + offset])))
          longest = phrase;
      }
    }
    return longest;
  }

  return function findPhrases(words: string[]): Match<Meaning>[] {
    const matches: Match<Meaning>[] = [];
    let start = 0;
    while (start < words.length) {
      const phrase = phraseAt(words, start);
      const end = start + (phrase?.words.length ?? 1);
      if (phrase) {
        const stem = phrase.words.at(-1)?.replace('*', '') ?? '';
        matches.push({
          meaning: phrase.meaning,
          start,
          end,
          ending: words[end - 1]?.slice(stem.length) ?? '',
        });
      }
      start = end;
    }
    return matches;
  };
}
