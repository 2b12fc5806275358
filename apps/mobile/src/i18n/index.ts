// Hermes has no Intl.PluralRules, which i18next needs as it starts.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferences } from '../stores/preferences';
import * as az from './locales/az';
import * as en from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, az: { translation: { ...az } satisfies typeof en } },
  lng: usePreferences.getState().language,
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ language }) => {
  if (language !== i18next.language) void i18next.changeLanguage(language);
});

export const i18n = i18next;
