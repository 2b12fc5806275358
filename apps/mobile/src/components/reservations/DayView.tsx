import type { LocalDate, Reservation } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useMinuteRefresh, useReservationDay, useReservationRequests } from '../../hooks/reservations';
import { dateOf, dueMove, inWorkingOrder } from '../../lib/reservations/schedule';
import { Column, EmptyState, PagedList, QueryView, ScrollBody } from '../ui';
import { DayHeading } from './DayHeading';
import { PinnedRequests } from './PinnedRequests';
import { ReservationRow } from './ReservationRow';
import { Timeline } from './Timeline';

const tallPhoneHeight = 700;

interface Props {
  branchId: string;
  /** Left out for today, so that the view follows the branch past midnight. */
  date: LocalDate | undefined;
  onDateChange: (date: LocalDate | undefined) => void;
  isTimeline: boolean;
}

export function DayView({ branchId, date, onDateChange, isTimeline }: Props) {
  const { t } = useTranslation();
  const isTallPhone = useWindowDimensions().height >= tallPhoneHeight;
  const requests = useReservationRequests(branchId);
  const day = useReservationDay(branchId, date);
  // Read by itself, so that the date strip stays while another day loads or fails.
  const localNow = useReservationDay(branchId).data?.localNow;
  const today = localNow && dateOf(localNow);
  const refetch = () => Promise.all([day.refetch(), requests.refetch()]);
  useMinuteRefresh();

  const header = (
    <Column gap="small">
      <PinnedRequests
        requests={requests.data ?? []}
        hasMore={requests.hasNextPage}
        showsSoonest={isTallPhone && !isTimeline}
      />
      {today ? (
        <DayHeading
          date={date ?? today}
          today={today}
          day={day.data}
          onChange={(chosen) => onDateChange(chosen === today ? undefined : chosen)}
        />
      ) : null}
    </Column>
  );

  function renderRow(reservation: Reservation) {
    const move = today && dueMove(reservation, today);
    return <ReservationRow reservation={reservation} date={date ?? today} moves={move ? [move] : []} />;
  }

  if (isTimeline) {
    return (
      <ScrollBody onRefresh={refetch}>
        {header}
        <QueryView query={day}>{(shown) => <Timeline key={shown.date} day={shown} />}</QueryView>
      </ScrollBody>
    );
  }
  return (
    <PagedList
      query={{ data: day.data && inWorkingOrder(day.data), error: day.error, refetch }}
      header={header}
      renderItem={renderRow}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('reservations.emptyTitle')}
          message={t('reservations.emptyMessage')}
        />
      }
    />
  );
}
