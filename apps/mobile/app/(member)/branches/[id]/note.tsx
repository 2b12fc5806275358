import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OpeningNoteForm } from '../../../../src/components/branches/OpeningNoteForm';
import { withPermission } from '../../../../src/components/navigation/withPermission';
import { QueryScreen } from '../../../../src/components/ui';
import { useBranch } from '../../../../src/hooks/branches';

function OpeningNoteScreen() {
  const { t } = useTranslation();
  const query = useBranch(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryScreen title={t('branches.note')} query={query}>
      {(branch) => <OpeningNoteForm branch={branch} />}
    </QueryScreen>
  );
}

export default withPermission('branches.manage', OpeningNoteScreen);
