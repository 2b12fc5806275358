import type { ContentLanguage, LocalizedText } from '@mohur/contract';
import { keyOf } from '../cells';

/** For what a file leaves unnamed. */
export const standardNames = {
  category: { en: 'Other', az: 'Digər', ru: 'Другое', tr: 'Diğer' },
  optionGroup: { en: 'Size', az: 'Ölçü', ru: 'Размер', tr: 'Boy' },
  choice: { en: 'Regular', az: 'Standart', ru: 'Стандарт', tr: 'Standart' },
} satisfies Record<string, LocalizedText>;

export const keysOf = (translations: LocalizedText) => [...new Set(Object.values(translations).map(keyOf))];

export const readsAs = (translations: LocalizedText, text: string) =>
  keysOf(translations).includes(keyOf(text));

/** A file may be in any of the menu's languages, but the main one is tried first. */
export function findNamed<Named extends { name: LocalizedText }>(
  records: Named[],
  text: string,
  language: ContentLanguage,
) {
  return (
    records.find(({ name }) => name[language] === text) ?? records.find(({ name }) => readsAs(name, text))
  );
}
