import { useTranslation } from 'react-i18next';
import { BranchPicker } from '../../../src/components/branches/BranchPicker';
import { HomeWithoutBranch } from '../../../src/components/home/HomeWithoutBranch';
import { TodayAtBranch } from '../../../src/components/home/TodayAtBranch';
import { Screen } from '../../../src/components/ui';
import { useCurrentBranch, useMembership } from '../../../src/hooks/membership';

export default function HomeScreen() {
  const { t } = useTranslation();
  const { business } = useMembership();
  const branch = useCurrentBranch();

  return (
    <Screen isTab title={t('navigation.home')} subtitle={business.name} action={<BranchPicker />}>
      {branch ? <TodayAtBranch branch={branch} /> : <HomeWithoutBranch />}
    </Screen>
  );
}
