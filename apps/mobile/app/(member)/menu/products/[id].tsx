import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProductForm } from '../../../../src/components/menu/ProductForm';
import { withPermission } from '../../../../src/components/navigation/withPermission';
import { QueryScreen } from '../../../../src/components/ui';
import { useCategories, useProduct } from '../../../../src/hooks/menu';

function ProductScreen() {
  const { t } = useTranslation();
  const query = useProduct(useLocalSearchParams<{ id: string }>().id);
  const categories = useCategories().data?.items ?? [];
  return (
    <QueryScreen title={t('menu.edit')} query={query}>
      {(product) => <ProductForm product={product} categories={categories} />}
    </QueryScreen>
  );
}

export default withPermission('menu.manage', ProductScreen);
