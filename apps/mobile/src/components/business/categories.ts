import { useTranslation } from 'react-i18next';

/** The categories that the app offers, and the name of any. One that came through the API is shown as written. */
export function useCategories() {
  const { t } = useTranslation();
  const names = new Map(Object.entries(t('business.categoryNames', { returnObjects: true })));
  return { offered: [...names.keys()], nameOf: (category: string) => names.get(category) ?? category };
}
