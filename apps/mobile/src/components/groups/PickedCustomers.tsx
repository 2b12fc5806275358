import { mostPickedCustomers, type Customer } from '@mohur/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeCustomerCount } from '../../lib/groups/wording';
import { CustomerLine } from '../customers/CustomerLine';
import { CustomerSheet } from '../customers/CustomerSheet';
import { Button, IconButton, Panel, Text } from '../ui';
import type { GroupFormState } from '../../lib/groups/form-values';

const shownAtATime = 25;

export function PickedCustomers({ form }: { form: GroupFormState }) {
  const { t } = useTranslation();
  const { value: customers, onChange } = useController({ control: form.control, name: 'customers' }).field;
  const [isChoosing, setIsChoosing] = useState(false);
  const [shown, setShown] = useState(shownAtATime);

  const without = ({ id }: Customer) => customers.filter((customer) => customer.id !== id);

  return (
    <>
      <Panel>
        <Text variant="section" aria-live="polite">
          {describeCustomerCount(customers.length)}
        </Text>
        <Button
          compact
          variant="secondary"
          icon="person-add-outline"
          label={t('groups.addCustomer')}
          disabled={customers.length >= mostPickedCustomers}
          onPress={() => setIsChoosing(true)}
        />
        {customers.slice(0, shown).map((customer) => (
          <CustomerLine
            key={customer.id}
            customer={customer}
            trailing={
              <IconButton
                icon="close"
                variant="quiet"
                label={t('groups.removeCustomer', { name: customer.displayName })}
                onPress={() => onChange(without(customer))}
              />
            }
          />
        ))}
        {customers.length > shown && (
          <Button
            compact
            variant="quiet"
            label={t('groups.showMore')}
            onPress={() => setShown(shown + shownAtATime)}
          />
        )}
      </Panel>
      <CustomerSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        onPick={(customer) => onChange([customer, ...without(customer)])}
      />
    </>
  );
}
