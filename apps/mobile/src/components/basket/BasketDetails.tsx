import { orderLimits } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Basket } from '../../hooks/basket';
import { CustomerLine } from '../customers/CustomerLine';
import { CustomerSheet } from '../customers/CustomerSheet';
import { LabelledTextBox } from '../forms';
import { Button, IconButton, Panel } from '../ui';

export function BasketDetails({ basket, isCustomerFixed }: { basket: Basket; isCustomerFixed: boolean }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const removeCustomer = (
    <IconButton
      icon="close"
      label={t('basket.removeCustomer')}
      onPress={() => basket.change({ customer: null })}
    />
  );

  return (
    <>
      <LabelledTextBox
        label={t('basket.table')}
        placeholder={t('basket.tableExample')}
        value={basket.tableLabel}
        onChangeText={(tableLabel) => basket.change({ tableLabel })}
        maxLength={orderLimits.label}
        autoCorrect={false}
        returnKeyType="done"
      />
      {basket.customer ? (
        <Panel>
          <CustomerLine customer={basket.customer} trailing={!isCustomerFixed && removeCustomer} />
        </Panel>
      ) : (
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('basket.addCustomer')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      <LabelledTextBox
        multiline
        label={t('basket.note')}
        value={basket.note}
        onChangeText={(note) => basket.change({ note })}
        maxLength={orderLimits.note}
      />
      <CustomerSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        onPick={(customer) => basket.change({ customer })}
      />
    </>
  );
}
