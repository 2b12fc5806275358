import type { Customer } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomers } from '../../hooks/customers';
import { EmptyState, NoMatches, PagedList, Panel, SearchBar, Sheet } from '../ui';
import { CustomerLine } from './CustomerLine';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  onPick: (customer: Customer) => void;
}

export function CustomerSheet({ isOpen, onClose, onPick }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const customers = useCustomers(search, isOpen);

  function pick(customer: Customer) {
    onPick(customer);
    onClose();
  }

  return (
    <Sheet
      holdsList
      title={t('cards.chooseCustomer')}
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => setSearch('')}
      toolbar={<SearchBar label={t('cards.search')} onSearch={setSearch} />}
    >
      <PagedList
        query={customers}
        renderItem={(customer) => (
          <Panel onPress={() => pick(customer)}>
            <CustomerLine customer={customer} />
          </Panel>
        )}
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('cards.noCustomers')}
              message={t('cards.noCustomersMessage')}
            />
          )
        }
      />
    </Sheet>
  );
}
