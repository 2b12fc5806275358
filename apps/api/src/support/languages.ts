import { pickTranslation, type LocalizedText } from '@mohur/contract';
import type { Actor } from './access';

export const inMainLanguage = ({ business }: Actor, translations: LocalizedText) =>
  pickTranslation(translations, business.defaultLanguage, business.defaultLanguage);

/** The server's own words exist in the app's two languages. Readers of any other get English. */
export const wordingIn = <Wording>(language: string, wordings: Record<'en' | 'az', Wording>) =>
  language === 'az' ? wordings.az : wordings.en;
