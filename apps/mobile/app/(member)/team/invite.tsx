import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { InviteForm } from '../../../src/components/team/InviteForm';
import { useCurrentBranch } from '../../../src/hooks/membership';

function InviteScreen() {
  const { t } = useTranslation();
  return useCurrentBranch() ? <InviteForm /> : <NoBranch title={t('team.invite')} />;
}

export default withPermission('team.manage', InviteScreen);
