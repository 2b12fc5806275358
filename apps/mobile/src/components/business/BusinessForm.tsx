import { businessFields, contentLanguages, type ContentLanguage } from '@mohur/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBusinessCategories, useSaveBusiness } from '../../hooks/business';
import { useSchemaForm } from '../../hooks/forms';
import { useMembership } from '../../hooks/membership';
import { formatPhone } from '../../lib/format';
import { ChoiceField, FormScreen, ImageField, MultipleChoiceField, TextField } from '../forms';

export function BusinessForm() {
  const { t } = useTranslation();
  const { business } = useMembership();
  const form = useSchemaForm(businessFields, { ...business, phone: formatPhone(business.phone) });
  const save = useSaveBusiness();
  const [languages, defaultLanguage] = useWatch({
    control: form.control,
    name: ['languages', 'defaultLanguage'],
  });
  const { offered, nameOf } = useBusinessCategories();

  const categories = [...new Set([...offered, ...business.categories])];
  const mainLanguages = contentLanguages.filter(
    (language) => languages.includes(language) || language === defaultLanguage,
  );
  const toChoice = (value: ContentLanguage) => ({ value, label: t(`common.languages.${value}`) });

  return (
    <FormScreen title={t('business.edit')} form={form} save={save}>
      <TextField form={form} name="name" label={t('business.name')} keyboard="name" />
      <ImageField form={form} name="logoUrl" label={t('business.logo')} />
      <ImageField form={form} name="coverUrl" label={t('business.cover')} isWide />
      <MultipleChoiceField
        form={form}
        name="categories"
        label={t('business.categories')}
        choices={categories.map((value) => ({ value, label: nameOf(value) }))}
      />
      <TextField form={form} name="phone" label={t('business.phone')} keyboard="phone" next="email" />
      <TextField form={form} name="email" label={t('auth.email')} keyboard="email" next="website" />
      <TextField form={form} name="website" label={t('business.website')} keyboard="url" />
      <MultipleChoiceField
        form={form}
        name="languages"
        label={t('business.languages')}
        choices={contentLanguages.map(toChoice)}
      />
      <ChoiceField
        form={form}
        name="defaultLanguage"
        label={t('business.mainLanguage')}
        hint={t('business.mainLanguageHint')}
        choices={mainLanguages.map(toChoice)}
      />
    </FormScreen>
  );
}
