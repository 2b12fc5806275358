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

/** `America/New_York` is New York, in America. A place that the catalogue lacks keeps its English name. */
export function usePlaceOfZone() {
  const { t } = useTranslation();
  const localNames: Record<string, string> = t('timeZonePlaces', { returnObjects: true });
  return (zone: string) => {
    const parts = zone.split('/').map((part) => localNames[part] ?? part.replaceAll('_', ' '));
    return { city: parts.at(-1) ?? zone, region: parts.at(-2) };
  };
}
