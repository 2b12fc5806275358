function fold(value: string): string {
  return value
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i');
}

/** The ways people type a text on a plain keyboard: Rəşad is resad, rasad, reshad or rashad. */
export function spellingsOf(value: string): string[] {
  const withDigraphs = value.normalize('NFC').replace(/ş/gi, 'sh').replace(/ç/gi, 'ch');
  const spellings = [fold(value), fold(withDigraphs)].flatMap((folded) => [
    folded.replaceAll('ə', 'e'),
    folded.replaceAll('ə', 'a'),
  ]);
  return [...new Set(spellings)];
}

/** What to store, or keep in memory, so that `searchTerms` finds these values. */
export function searchTextOf(...values: (string | null | undefined)[]): string {
  return values.flatMap((value) => (value ? spellingsOf(value) : [])).join(' ');
}

/** One entry per typed word, holding its spellings. A match has a spelling of every word. */
export function searchTerms(typed: string): string[][] {
  const looksLikePhone = /\d/.test(typed) && /^[\d\s()+.-]+$/.test(typed);
  // The zeros that start a locally dialled number aren't part of the stored international one.
  if (looksLikePhone) return [[typed.replace(/\D/g, '').replace(/^0{1,2}(?=\d)/, '')]];
  return typed.split(/\s+/).filter(Boolean).map(spellingsOf);
}

export function matchesSearch(searchText: string, terms: string[][]): boolean {
  return terms.every((spellings) => spellings.some((spelling) => searchText.includes(spelling)));
}
