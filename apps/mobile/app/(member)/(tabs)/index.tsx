import { useTranslation } from 'react-i18next';
import { BranchPicker } from '../../../src/components/branches/BranchPicker';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { TodayAtBranch } from '../../../src/components/home/TodayAtBranch';
import { Screen } from '../../../src/components/ui';
import { useCurrentBranch, useMembership } from '../../../src/hooks/membership';

export default function HomeScreen() {
  const { t } = useTranslation();
  const { business } = useMembership();
  const branch = useCurrentBranch();
  if (!branch) return <NoBranch isTab title={t('navigation.home')} />;

  return (
    <Screen isTab title={t('navigation.home')} subtitle={business.name} action={<BranchPicker />}>
      <TodayAtBranch branch={branch} />
    </Screen>
  );
}
