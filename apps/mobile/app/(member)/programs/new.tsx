import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { ProgramForm } from '../../../src/components/programs/ProgramForm';
import { useCurrentBranch } from '../../../src/hooks/membership';

function NewProgramScreen() {
  const { t } = useTranslation();
  return useCurrentBranch() ? <ProgramForm /> : <NoBranch title={t('programs.add')} />;
}

export default withPermission('programs.manage', NewProgramScreen);
