import { settleOrder, type Order } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useBasket } from '../../hooks/basket';
import { useBasketDiscount } from '../../hooks/campaigns';
import { useAfterSave } from '../../hooks/forms';
import { useBranchName } from '../../hooks/membership';
import { useMenu } from '../../hooks/menu';
import { useSteps } from '../../hooks/navigation';
import { useSaveOrder } from '../../hooks/orders';
import { useMoney } from '../../hooks/wording';
import { announceSuccess } from '../../lib/announcements';
import { refusalOf } from '../../lib/api/failures';
import { dotted } from '../../lib/format';
import { goBack } from '../../lib/navigation';
import { useIsOffline } from '../../stores/offline';
import { DiscountLine } from '../orders/OrderLines';
import { Button, DeliberateButton, Notice, Panel, Screen, ScrollBody } from '../ui';
import { BasketDetails } from './BasketDetails';
import { BasketLines } from './BasketLines';
import { ProductPicker } from './ProductPicker';

/** Takes a new order, starting from the menu, or edits one, starting from its lines. */
export function OrderEditor({ branchId, order }: { branchId: string; order?: Order }) {
  const { t } = useTranslation();
  const money = useMoney();
  const isOffline = useIsOffline();
  const branchName = useBranchName(branchId);
  const menu = useMenu(branchId);
  const basket = useBasket(menu.data, order);
  const campaign = useBasketDiscount(branchId, basket.input.customerId, order);
  const save = useSaveOrder(branchId, order);
  const [step, setStep] = useSteps(order ? 'review' : 'menu', {
    isChanged: basket.isChanged,
    isSaved: save.isSuccess,
  });

  useAfterSave(save.isSuccess, () => {
    announceSuccess(t(order ? 'basket.changed' : 'basket.placed', { number: save.data?.number }));
    goBack();
  });

  const frame = {
    title: order ? t('orders.numbered', { number: order.number }) : t('orders.add'),
    subtitle: branchName,
  };
  const bill = settleOrder(basket.lines, campaign);
  const total = money(bill.total);
  const isEmpty = basket.lines.length === 0;
  const isSaving = save.isPending || save.isSuccess;

  if (step === 'menu') {
    const review = (
      <Button
        label={dotted(t('basket.review'), total)}
        disabled={isEmpty}
        onPress={() => setStep('review')}
      />
    );
    return <ProductPicker {...frame} footer={review} menu={menu} basket={basket} branchId={branchId} />;
  }

  const submit = (
    <DeliberateButton
      label={dotted(t(order ? 'common.save' : 'basket.place'), total)}
      disabled={isEmpty || isOffline}
      busy={isSaving}
      onPress={() => save.mutate(basket.input)}
    />
  );
  return (
    <Screen {...frame} footer={submit}>
      <ScrollBody>
        {order?.version !== basket.version && !isSaving && (
          <Notice tone="danger" icon="alert-circle-outline" message={t('basket.changedElsewhere')}>
            <Button compact variant="secondary" label={t('basket.startAgain')} onPress={basket.startAgain} />
          </Notice>
        )}
        {save.isError && !refusalOf(save.error) && (
          <Notice tone="danger" icon="help-circle-outline" message={t('basket.unanswered')} />
        )}
        <BasketLines basket={basket} branchId={branchId} onAddMore={() => setStep('menu')} />
        {campaign && (
          <Panel>
            <DiscountLine campaign={campaign} amount={money(bill.discount)} />
          </Panel>
        )}
        <BasketDetails basket={basket} isCustomerFixed={order?.source === 'online'} />
      </ScrollBody>
    </Screen>
  );
}
