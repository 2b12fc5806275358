import { correctCustomerInput, type Customer } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useCorrectCustomer } from '../../hooks/customers';
import { useSchemaForm } from '../../hooks/forms';
import { formatPhone } from '../../lib/format';
import { FormScreen, TextField } from '../forms';

export function CustomerForm({ customer: { id, displayName, phone } }: { customer: Customer }) {
  const { t } = useTranslation();
  const form = useSchemaForm(correctCustomerInput, {
    displayName,
    phone: phone ? formatPhone(phone) : undefined,
  });
  const correct = useCorrectCustomer(id);

  return (
    <FormScreen title={t('cards.customerDetails')} form={form} save={correct}>
      <TextField form={form} name="displayName" label={t('cards.name')} keyboard="name" next="phone" />
      {phone ? <TextField form={form} name="phone" label={t('cards.phone')} keyboard="phone" /> : null}
    </FormScreen>
  );
}
