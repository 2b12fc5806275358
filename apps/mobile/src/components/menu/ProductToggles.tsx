import type { BranchSummary, Product } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useSaveProduct, useSetSoldOut } from '../../hooks/menu';
import { Toggle } from '../ui';

export function SoldOutToggle({ product, branch }: { product: Product; branch: BranchSummary }) {
  const { t } = useTranslation();
  const setSoldOut = useSetSoldOut(product.id);
  return (
    <Toggle
      label={t('menu.standings.soldOut')}
      hint={t('menu.soldOutHint', { branch: branch.name })}
      value={product.soldOutBranchIds.includes(branch.id)}
      disabled={setSoldOut.isPending}
      onChange={(soldOut) => setSoldOut.mutate({ branchId: branch.id, soldOut })}
    />
  );
}

export function AvailableToggle({ product }: { product: Product }) {
  const { t } = useTranslation();
  const save = useSaveProduct(product.id);
  return (
    <Toggle
      label={t('menu.available')}
      hint={t('menu.availableHint')}
      value={product.available}
      disabled={save.isPending}
      onChange={(available) => save.mutate({ available })}
    />
  );
}
