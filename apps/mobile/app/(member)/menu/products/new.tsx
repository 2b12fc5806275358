import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../../src/components/branches/NoBranch';
import { NoCategories } from '../../../../src/components/menu/NoCategories';
import { ProductForm } from '../../../../src/components/menu/ProductForm';
import { withPermission } from '../../../../src/components/navigation/withPermission';
import { QueryScreen, Screen, ScrollBody } from '../../../../src/components/ui';
import { useCurrentBranch } from '../../../../src/hooks/membership';
import { useCategories } from '../../../../src/hooks/menu';

function NewProductScreen() {
  const { t } = useTranslation();
  const { categoryId } = useLocalSearchParams<{ categoryId?: string }>();
  const categories = useCategories();
  const branch = useCurrentBranch();
  if (!branch) return <NoBranch title={t('menu.add')} />;

  const categoryFirst = (
    <Screen title={t('menu.add')}>
      <ScrollBody>
        <NoCategories />
      </ScrollBody>
    </Screen>
  );
  return (
    <QueryScreen title={t('menu.add')} query={categories}>
      {({ items }) =>
        items.length > 0 ? <ProductForm categories={items} categoryId={categoryId} /> : categoryFirst
      }
    </QueryScreen>
  );
}

export default withPermission('menu.manage', NewProductScreen);
