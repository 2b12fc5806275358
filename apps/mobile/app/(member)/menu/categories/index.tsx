import { useTranslation } from 'react-i18next';
import { CategoryList } from '../../../../src/components/menu/CategoryList';
import { withPermission } from '../../../../src/components/navigation/withPermission';
import { AddButton, QueryScreen, Screen } from '../../../../src/components/ui';
import { useCategories } from '../../../../src/hooks/menu';

function CategoriesScreen() {
  const { t } = useTranslation();
  const title = t('menuCategories.title');
  return (
    <QueryScreen title={title} query={useCategories()}>
      {({ items }) => (
        <Screen
          title={title}
          footer={
            items.length > 0 && <AddButton href="/menu/categories/new" label={t('menuCategories.add')} />
          }
        >
          <CategoryList categories={items} />
        </Screen>
      )}
    </QueryScreen>
  );
}

export default withPermission('menu.manage', CategoriesScreen);
