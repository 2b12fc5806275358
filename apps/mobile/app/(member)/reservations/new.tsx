import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { ReservationForm } from '../../../src/components/reservations/ReservationForm';
import { WithBranchToday } from '../../../src/components/reservations/WithBranchToday';
import { useCurrentBranch } from '../../../src/hooks/membership';
import { blankReservation } from '../../../src/lib/reservations/form-values';

export default function NewReservationScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const branch = useCurrentBranch();
  if (!branch) return <NoBranch title={t('reservations.add')} />;

  return (
    <WithBranchToday title={t('reservations.add')} branchId={branch.id}>
      {(today) => <ReservationForm values={blankReservation(branch.id, today, params)} />}
    </WithBranchToday>
  );
}
