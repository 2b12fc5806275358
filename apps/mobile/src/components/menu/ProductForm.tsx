import type { MenuCategory, Product } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useSaveProduct } from '../../hooks/menu';
import { useProductForm } from '../../hooks/product-form';
import { useLocalize } from '../../hooks/wording';
import { BranchesField } from '../branches/BranchesField';
import { ChoiceField, FormScreen, ImageField, LocalizedTextField, PriceField, ToggleField } from '../forms';
import { OptionGroupsField } from './OptionGroupsField';

interface Props {
  categories: MenuCategory[];
  product?: Product;
  /** Where a new product starts out. */
  categoryId?: string;
}

export function ProductForm({ categories, product, categoryId = categories[0]?.id }: Props) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const form = useProductForm(product, categoryId);
  const save = useSaveProduct(product?.id);

  return (
    <FormScreen title={t(product ? 'menu.edit' : 'menu.add')} form={form} save={save}>
      <LocalizedTextField form={form} name="name" label={t('menu.name')} />
      <PriceField form={form} name="price" label={t('menu.price')} />
      <ChoiceField
        form={form}
        name="categoryId"
        label={t('menu.category')}
        choices={categories.map(({ id, name }) => ({ value: id, label: localize(name) }))}
      />
      <ImageField form={form} name="imageUrl" label={t('menu.photo')} />
      <LocalizedTextField form={form} name="description" label={t('menu.description')} multiline />
      <BranchesField form={form} name="branchIds" label={t('common.branches')} />
      <ToggleField form={form} name="available" label={t('menu.available')} hint={t('menu.availableHint')} />
      <OptionGroupsField form={form} />
    </FormScreen>
  );
}
