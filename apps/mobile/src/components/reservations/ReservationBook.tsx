import type { LocalDate } from '@mohur/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../hooks/membership';
import { useReservationSearch } from '../../hooks/reservations';
import { BranchPicker } from '../branches/BranchPicker';
import { Button, Column, IconButton, Inline, NoMatches, PagedList, Screen, SearchBar } from '../ui';
import { DayView } from './DayView';
import { ReservationRow } from './ReservationRow';

function SearchResults({ branchId, search }: { branchId: string; search: string }) {
  const matches = useReservationSearch(branchId, search);
  return (
    <PagedList
      query={matches}
      renderItem={(reservation) => <ReservationRow reservation={reservation} />}
      empty={<NoMatches />}
    />
  );
}

export function ReservationBook({ branchId }: { branchId: string }) {
  const { t } = useTranslation();
  const canManage = useCan('resources.manage');
  const [date, setDate] = useState<LocalDate>();
  const [search, setSearch] = useState('');
  const [isTimeline, setIsTimeline] = useState(false);

  const toolbar = (
    <Inline gap="small">
      <Column fill>
        <SearchBar label={t('reservations.search')} onSearch={setSearch} />
      </Column>
      {!search && (
        <IconButton
          icon={isTimeline ? 'list-outline' : 'time-outline'}
          label={t(isTimeline ? 'reservations.showList' : 'reservations.showTimeline')}
          onPress={() => setIsTimeline(!isTimeline)}
        />
      )}
      {!search && canManage && (
        <IconButton
          icon="settings-outline"
          label={t('resources.title')}
          onPress={() => router.push('/resources')}
        />
      )}
    </Inline>
  );

  const footer = (
    <Inline gap="small">
      <Button
        compact
        fill
        variant="secondary"
        icon="walk-outline"
        label={t('reservations.walkIn')}
        onPress={() => router.push('/reservations/walk-in')}
      />
      <Button
        compact
        fill
        icon="add"
        label={t('reservations.add')}
        onPress={() => router.push({ pathname: '/reservations/new', params: { date } })}
      />
    </Inline>
  );

  return (
    <Screen isTab title={t('reservations.title')} action={<BranchPicker />} toolbar={toolbar} footer={footer}>
      {search ? (
        <SearchResults branchId={branchId} search={search} />
      ) : (
        <DayView branchId={branchId} date={date} onDateChange={setDate} isTimeline={isTimeline} />
      )}
    </Screen>
  );
}
