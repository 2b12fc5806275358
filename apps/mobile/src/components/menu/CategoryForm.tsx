import { menuCategoryFields, type MenuCategory } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/forms';
import { useSaveCategory } from '../../hooks/menu';
import { FormScreen, LocalizedTextField } from '../forms';

export function CategoryForm({ category }: { category?: MenuCategory }) {
  const { t } = useTranslation();
  const form = useSchemaForm(menuCategoryFields, { name: category?.name ?? {} });
  const save = useSaveCategory(category?.id);

  return (
    <FormScreen title={t(category ? 'menuCategories.rename' : 'menuCategories.add')} form={form} save={save}>
      <LocalizedTextField
        form={form}
        name="name"
        label={t('menuCategories.name')}
        hint={t('menuCategories.nameHint')}
      />
    </FormScreen>
  );
}
