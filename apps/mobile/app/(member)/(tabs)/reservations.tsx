import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { ReservationBook } from '../../../src/components/reservations/ReservationBook';
import { useCurrentBranch } from '../../../src/hooks/membership';

export default function ReservationsScreen() {
  const { t } = useTranslation();
  const branch = useCurrentBranch();
  return branch ? (
    <ReservationBook branchId={branch.id} />
  ) : (
    <NoBranch isTab title={t('reservations.title')} />
  );
}
