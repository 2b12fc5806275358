import type { GroupMembers } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../lib/format';
import { describeCustomerCount } from '../../lib/groups/wording';
import { CustomerLine } from '../customers/CustomerLine';
import { Caption, Column, Divider, Panel, Text } from '../ui';

const mostShown = 5;

export function MembersPanel({ members: { count, customers } }: { members: GroupMembers }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <Column gap="none" aria-live="polite">
        <Text variant="section">{describeCustomerCount(count)}</Text>
        <Caption>{t(count > 0 ? 'groups.inGroupNow' : 'groups.nobodyNow')}</Caption>
      </Column>
      {count > 0 && <Divider />}
      {customers.slice(0, mostShown).map((customer) => (
        <CustomerLine key={customer.id} customer={customer} />
      ))}
      {count > mostShown && (
        <Caption>{t('groups.andMore', { number: formatNumber(count - mostShown) })}</Caption>
      )}
    </Panel>
  );
}
