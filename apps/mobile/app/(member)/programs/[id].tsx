import { coversBranches } from '@mohur/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { ProgramForm } from '../../../src/components/programs/ProgramForm';
import { SharedProgram } from '../../../src/components/programs/SharedProgram';
import { QueryScreen } from '../../../src/components/ui';
import { useMembership } from '../../../src/hooks/membership';
import { useProgram } from '../../../src/hooks/programs';

function ProgramScreen() {
  const { t } = useTranslation();
  const { staff } = useMembership();
  const query = useProgram(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryScreen title={t('programs.edit')} query={query}>
      {(program) =>
        coversBranches(staff, program.branchIds) ? (
          <ProgramForm program={program} />
        ) : (
          <SharedProgram program={program} />
        )
      }
    </QueryScreen>
  );
}

export default withPermission('programs.manage', ProgramScreen);
