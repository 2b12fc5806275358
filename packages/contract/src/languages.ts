import { z } from 'zod';
import { text } from './values';

/** The languages that a business can write to its customers in. */
export const contentLanguages = [
  'az',
  'en',
  'ru',
  'tr',
  'ar',
  'de',
  'es',
  'fa',
  'fr',
  'it',
  'ka',
  'uk',
] as const;
export const contentLanguage = z.enum(contentLanguages);
export type ContentLanguage = z.infer<typeof contentLanguage>;

/** A customer may read any language; `en-GB` is stored as `en`. */
export const readerLanguage = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z]{2,3}([-_][a-z0-9]{2,8}){0,3}$/)
  .overwrite((tag) => tag.replace(/[-_].*/, ''));

export type LocalizedText = Partial<Record<ContentLanguage, string>>;

export const localizedTextSchema = z.partialRecord(contentLanguage, z.string());

const withoutBlanks = (translations: LocalizedText): LocalizedText =>
  Object.fromEntries(Object.entries(translations).filter(([, translation]) => translation));

export const localizedText = (longest: number) =>
  z.partialRecord(contentLanguage, text(longest)).overwrite(withoutBlanks);

export const requiredLocalizedText = (longest: number) =>
  localizedText(longest).refine((translations) => Object.keys(translations).length > 0, 'required');

/** The text in the reader's language, else in the business's default one, else in any. */
export function pickTranslation(
  translations: Partial<Record<string, string>>,
  language: string,
  defaultLanguage: string,
): string {
  return (
    translations[language] || translations[defaultLanguage] || Object.values(translations).find(Boolean) || ''
  );
}
