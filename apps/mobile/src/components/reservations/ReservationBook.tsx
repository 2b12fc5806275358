import type { LocalDate } from '@mohur/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchPicker } from '../branches/BranchPicker';
import { Button, Column, Inline, Screen, Segments } from '../ui';
import { DayView } from './DayView';

const views = ['list', 'timeline'] as const;

export function ReservationBook({ branchId }: { branchId: string }) {
  const { t } = useTranslation();
  const [date, setDate] = useState<LocalDate>();
  const [view, setView] = useState<(typeof views)[number]>('list');

  const toolbar = (
    <Inline gap="small">
      <Column fill>
        <Segments
          label={t('reservations.view')}
          choices={views.map((value) => ({ value, label: t(`reservations.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Column>
      <Button
        compact
        variant="secondary"
        icon="search"
        label={t('common.search')}
        onPress={() => router.push('/reservations/search')}
      />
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
      <DayView branchId={branchId} date={date} onDateChange={setDate} isTimeline={view === 'timeline'} />
    </Screen>
  );
}
