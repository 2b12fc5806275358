import type { BranchSummary } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReservationSearch } from '../../hooks/reservations';
import { Caption, NoMatches, PagedList, Screen, ScrollBody, SearchBar } from '../ui';
import { ReservationRow } from './ReservationRow';

function Matches({ branchId, search }: { branchId: string; search: string }) {
  const matches = useReservationSearch(branchId, search);
  return (
    <PagedList
      query={matches}
      renderItem={(reservation) => <ReservationRow reservation={reservation} />}
      empty={<NoMatches />}
    />
  );
}

export function ReservationSearch({ branch }: { branch: BranchSummary }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  return (
    <Screen
      title={t('reservations.find')}
      subtitle={branch.name}
      toolbar={<SearchBar autoFocus label={t('reservations.search')} onSearch={setSearch} />}
    >
      {search ? (
        <Matches branchId={branch.id} search={search} />
      ) : (
        <ScrollBody>
          <Caption centered>{t('reservations.searchHint')}</Caption>
        </ScrollBody>
      )}
    </Screen>
  );
}
