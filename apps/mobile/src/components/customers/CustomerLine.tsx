import type { Customer } from '@mohur/contract';
import type { ReactNode } from 'react';
import { formatPhone } from '../../lib/format';
import { Avatar, Caption, Column, Inline, Text } from '../ui';

export function CustomerLine({
  customer,
  trailing,
}: {
  customer: Pick<Customer, 'displayName' | 'phone'>;
  trailing?: ReactNode;
}) {
  return (
    <Inline>
      <Avatar name={customer.displayName} />
      <Column gap="none" fill>
        <Text variant="strong" numberOfLines={2}>
          {customer.displayName}
        </Text>
        {customer.phone ? <Caption>{formatPhone(customer.phone)}</Caption> : null}
      </Column>
      {trailing}
    </Inline>
  );
}
