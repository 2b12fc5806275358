import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ReservationForm } from '../../../../src/components/reservations/ReservationForm';
import { QueryScreen } from '../../../../src/components/ui';
import { useReservation } from '../../../../src/hooks/reservations';
import { editableValues } from '../../../../src/lib/reservations/form-values';

export default function EditReservationScreen() {
  const { t } = useTranslation();
  const query = useReservation(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryScreen title={t('reservations.edit')} query={query}>
      {(reservation) => <ReservationForm id={reservation.id} values={editableValues(reservation)} />}
    </QueryScreen>
  );
}
