import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { ReservationSearch } from '../../../src/components/reservations/ReservationSearch';
import { useCurrentBranch } from '../../../src/hooks/membership';

export default function ReservationSearchScreen() {
  const { t } = useTranslation();
  const branch = useCurrentBranch();
  return branch ? <ReservationSearch branch={branch} /> : <NoBranch title={t('reservations.find')} />;
}
