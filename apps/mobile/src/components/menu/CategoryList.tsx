import type { MenuCategory } from '@mohur/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteCategory, useReorderCategories } from '../../hooks/menu';
import { useLocalize } from '../../hooks/wording';
import { announceProblem } from '../../lib/announcements';
import { confirm } from '../../stores/confirmation';
import { sizes, space } from '../../theme';
import { Caption, IconButton, Panel, ReorderList, Text, Touchable } from '../ui';
import { NoCategories } from './NoCategories';

function CategoryRow({ category, handle }: { category: MenuCategory; handle: ReactNode }) {
  const { t } = useTranslation();
  const name = useLocalize()(category.name);
  const deleteCategory = useDeleteCategory();
  const { isShared, productCount: count } = category;

  async function askAndDelete() {
    const agreed = await confirm({
      title: t('menu.deleteTitle', { name }),
      message:
        count > 0 ? t('menuCategories.deleteWithProducts', { count }) : t('menuCategories.deleteEmpty'),
      action: t('menuCategories.delete'),
      destructive: true,
    });
    if (agreed) deleteCategory.mutate(category);
  }

  const explainLock = () => announceProblem(t('common.sharedWithOtherBranches'));
  const rename = () => router.push(`/menu/categories/${category.id}`);

  return (
    <Panel style={styles.row}>
      {handle}
      <Touchable onPress={isShared ? explainLock : rename} style={styles.name}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Caption>{t('menuCategories.productCount', { count })}</Caption>
      </Touchable>
      <IconButton
        variant="quiet"
        icon={isShared ? 'lock-closed-outline' : 'trash-outline'}
        label={t(isShared ? 'menuCategories.locked' : 'menuCategories.deleteNamed', { name })}
        onPress={isShared ? explainLock : askAndDelete}
      />
    </Panel>
  );
}

export function CategoryList({ categories }: { categories: MenuCategory[] }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const reorder = useReorderCategories();

  return (
    <ReorderList
      items={reorder.isPending ? reorder.variables : categories}
      nameOf={(category) => localize(category.name)}
      renderItem={(category, handle) => <CategoryRow category={category} handle={handle} />}
      onReorder={reorder.mutate}
      header={categories.length > 0 ? <Caption>{t('menuCategories.hint')}</Caption> : undefined}
      empty={<NoCategories />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.small,
    paddingVertical: space.gap,
  },
  name: { flex: 1, justifyContent: 'center', minHeight: sizes.target },
});
