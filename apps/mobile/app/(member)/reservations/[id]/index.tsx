import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ReservationDetail } from '../../../../src/components/reservations/ReservationDetail';
import { QueryScreen } from '../../../../src/components/ui';
import { useReservation } from '../../../../src/hooks/reservations';

export default function ReservationScreen() {
  const { t } = useTranslation();
  const query = useReservation(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryScreen title={t('reservations.one')} query={query}>
      {(reservation) => <ReservationDetail reservation={reservation} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
