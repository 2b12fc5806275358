import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { WalkInForm } from '../../../src/components/reservations/WalkInForm';
import { WithBranchToday } from '../../../src/components/reservations/WithBranchToday';
import { useCurrentBranch } from '../../../src/hooks/membership';
import { usualType } from '../../../src/lib/reservations/schedule';

export default function WalkInScreen() {
  const { t } = useTranslation();
  const branch = useCurrentBranch();
  if (!branch) return <NoBranch title={t('reservations.walkInGuest')} />;

  return (
    <WithBranchToday title={t('reservations.walkInGuest')} branchId={branch.id}>
      {(today) => <WalkInForm branchId={branch.id} usualType={usualType(today)} />}
    </WithBranchToday>
  );
}
