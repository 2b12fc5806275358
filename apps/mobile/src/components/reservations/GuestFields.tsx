import type { CreateReservationInput, Customer } from '@mohur/contract';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../lib/format';
import { CustomerSheet } from '../customers/CustomerSheet';
import { TextField } from '../forms';
import { Button, IconButton, Notice } from '../ui';

const asEdit = { shouldDirty: true, shouldValidate: true };

export function GuestFields({ form }: { form: UseFormReturn<CreateReservationInput> }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const customerId = useWatch({ control: form.control, name: 'customerId' });

  function link({ id, displayName, phone }: Customer) {
    form.setValue('customerId', id, asEdit);
    form.setValue('guestName', displayName, asEdit);
    form.setValue('guestPhone', phone && formatPhone(phone), asEdit);
  }

  return (
    <>
      <TextField
        form={form}
        name="guestName"
        label={t('reservations.guestName')}
        keyboard="name"
        next="guestPhone"
        trailing={
          <IconButton
            icon="people-outline"
            variant="quiet"
            label={t('cards.chooseCustomer')}
            onPress={() => setIsChoosing(true)}
          />
        }
      />
      {customerId ? (
        <Notice icon="link-outline" message={t('reservations.linkedCustomer')}>
          <Button
            compact
            variant="secondary"
            label={t('reservations.unlinkCustomer')}
            onPress={() => form.setValue('customerId', null, asEdit)}
          />
        </Notice>
      ) : null}
      <TextField
        form={form}
        name="guestPhone"
        label={t('reservations.guestPhone')}
        keyboard="phone"
        next="partySize"
      />
      <CustomerSheet isOpen={isChoosing} onClose={() => setIsChoosing(false)} onPick={link} />
    </>
  );
}
