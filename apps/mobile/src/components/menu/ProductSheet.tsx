import { coversBranches, type BranchSummary, type Product } from '@mohur/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan, useMembership } from '../../hooks/membership';
import { useDeleteProduct } from '../../hooks/menu';
import { useLocalize } from '../../hooks/wording';
import { formatMoney, withPriceDifference } from '../../lib/format';
import { confirm } from '../../stores/confirmation';
import { SharedNotice } from '../branches/SharedNotice';
import { Button, Caption, Column, Inline, Row, RowGroup, Sheet, Text, Thumbnail } from '../ui';
import { AvailableToggle, SoldOutToggle } from './ProductToggles';

function ProductOptions({ product }: { product: Product }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  return (
    <RowGroup title={t('menuOptions.title')}>
      {product.optionGroups.map(({ id, name, choices }) => (
        <Row
          key={id}
          label={localize(name)}
          detail={choices
            .map((choice) =>
              withPriceDifference(localize(choice.name), choice.priceDifference, product.currency),
            )
            .join(' · ')}
        />
      ))}
    </RowGroup>
  );
}

interface Props {
  product: Product;
  branch: BranchSummary;
  onClosed: () => void;
}

export function ProductSheet({ product, branch, onClosed }: Props) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { staff } = useMembership();
  const canManage = useCan('menu.manage');
  const canChange = canManage && coversBranches(staff, product.branchIds);
  const deleteProduct = useDeleteProduct();
  const [leavingTo, leaveTo] = useState<'close' | 'edit' | 'delete' | null>(null);
  const description = localize(product.description);

  async function askAndDelete() {
    const agreed = await confirm({
      title: t('menu.deleteTitle', { name: localize(product.name) }),
      message: t('menu.deleteMessage'),
      action: t('menu.delete'),
      destructive: true,
    });
    if (agreed) deleteProduct.mutate(product.id);
  }

  function finish() {
    onClosed();
    if (leavingTo === 'edit') router.push(`/menu/products/${product.id}`);
    if (leavingTo === 'delete') void askAndDelete();
  }

  const actions = (
    <Inline gap="small">
      <Button variant="danger" label={t('common.delete')} onPress={() => leaveTo('delete')} />
      <Button fill icon="create-outline" label={t('common.edit')} onPress={() => leaveTo('edit')} />
    </Inline>
  );

  return (
    <Sheet
      title={localize(product.name)}
      isOpen={leavingTo === null}
      onClose={() => leaveTo('close')}
      onClosed={finish}
      footer={canChange && actions}
    >
      <Inline gap="margin">
        <Thumbnail url={product.imageUrl} icon="restaurant-outline" size={84} />
        <Column gap="tight" fill>
          <Text variant="section">{formatMoney(product.price, product.currency)}</Text>
          {description ? <Caption>{description}</Caption> : null}
        </Column>
      </Inline>
      <RowGroup>
        {canManage && product.branchIds.includes(branch.id) && (
          <SoldOutToggle product={product} branch={branch} />
        )}
        {canChange && <AvailableToggle product={product} />}
      </RowGroup>
      <ProductOptions product={product} />
      {canManage && !canChange && <SharedNotice />}
    </Sheet>
  );
}
