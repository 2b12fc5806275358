import { pickTranslation, type LocalizedText } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../lib/format';
import { useMembership } from './membership';

/** Reads the business's multilingual text in the app's language. */
export function useLocalize() {
  const { language } = useTranslation().i18n;
  const { defaultLanguage } = useMembership().business;
  return (translations: LocalizedText) => pickTranslation(translations, language, defaultLanguage);
}

/** Words minor units in the business's currency. */
export function useMoney() {
  const { currency } = useMembership().business;
  return (minorUnits: number) => formatMoney(minorUnits, currency);
}
