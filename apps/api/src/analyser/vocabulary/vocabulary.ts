import type { ThemeKey } from '@mohur/contract';

/**
 * The words of one language, as comma-separated lists. An entry is a word or a phrase, and `*` stands
 * for any ending: `dadl*` finds dadlı and dadlıdır. Where entries overlap, the longer one wins. Write
 * them with their diacritics; spellings without are found too.
 */
export interface Vocabulary {
  themes: Record<ThemeKey, string>;
  praise: string;
  complaints: string;
  /** These lean one way, and give way to a clearer word in the same clause. */
  mildPraise: string;
  mildComplaints: string;
  /** Phrases that look like an opinion or a negation and are neither. */
  noOpinion: string;
  negatesNext: string;
  negatesPrevious: string;
  /** Straight after a stem, these turn it round: bəyən-məd-im. */
  negatingEndings: string;
  /** Single words after which the opinion may change. */
  contrasts: string;
  /** Single words that start another clause. */
  joiners: string;
}
