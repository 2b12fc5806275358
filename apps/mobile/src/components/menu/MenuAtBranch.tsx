import { standingAt, type BranchSummary } from '@mohur/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../hooks/membership';
import { useMenu } from '../../hooks/menu';
import { useMenuFilter } from '../../hooks/menu-filter';
import { BranchPicker } from '../branches/BranchPicker';
import { Button, Inline, Screen } from '../ui';
import { EmptyMenu } from './EmptyMenu';
import { MenuList, MenuToolbar } from './MenuList';
import { ProductRow } from './ProductRow';
import { ProductSheet } from './ProductSheet';

function MenuActions({ categoryId }: { categoryId: string | null }) {
  const { t } = useTranslation();
  const addProduct = () =>
    router.push({ pathname: '/menu/products/new', params: categoryId ? { categoryId } : {} });
  return (
    <Inline gap="small">
      <Button
        compact
        fill
        variant="secondary"
        label={t('menuCategories.title')}
        onPress={() => router.push('/menu/categories')}
      />
      <Button compact fill icon="add" label={t('menu.add')} onPress={addProduct} />
    </Inline>
  );
}

/** Lists the products of all the member's branches, each marked with how it stands at this one. */
export function MenuAtBranch({ branch }: { branch: BranchSummary }) {
  const { t } = useTranslation();
  const canManage = useCan('menu.manage');
  const menu = useMenu();
  const filter = useMenuFilter(menu.data);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const opened = filter.categories.flatMap(({ products }) => products).find(({ id }) => id === openedId);

  return (
    <Screen
      title={t('menu.title')}
      action={<BranchPicker />}
      toolbar={<MenuToolbar filter={filter} />}
      footer={
        canManage && Boolean(menu.data?.categories.length) && <MenuActions categoryId={filter.categoryId} />
      }
    >
      <MenuList
        query={menu}
        filter={filter}
        empty={<EmptyMenu />}
        renderProduct={(product) => (
          <ProductRow
            product={product}
            standing={standingAt(product, branch.id)}
            onPress={() => setOpenedId(product.id)}
          />
        )}
      />
      {opened && (
        <ProductSheet key={opened.id} product={opened} branch={branch} onClosed={() => setOpenedId(null)} />
      )}
    </Screen>
  );
}
