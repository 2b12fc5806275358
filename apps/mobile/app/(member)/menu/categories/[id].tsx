import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CategoryForm } from '../../../../src/components/menu/CategoryForm';
import { withPermission } from '../../../../src/components/navigation/withPermission';
import { QueryScreen } from '../../../../src/components/ui';
import { useCategory } from '../../../../src/hooks/menu';

function CategoryScreen() {
  const { t } = useTranslation();
  const query = useCategory(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('menuCategories.rename')} query={query}>
      {(category) => <CategoryForm category={category} />}
    </QueryScreen>
  );
}

export default withPermission('menu.manage', CategoryScreen);
