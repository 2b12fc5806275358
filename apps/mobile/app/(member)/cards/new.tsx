import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { JoinForm } from '../../../src/components/cards/JoinForm';
import { NoPrograms } from '../../../src/components/programs/NoPrograms';
import { QueryScreen, Screen, ScrollBody } from '../../../src/components/ui';
import { useCurrentBranch } from '../../../src/hooks/membership';
import { usePrograms } from '../../../src/hooks/programs';

export default function JoinScreen() {
  const { t } = useTranslation();
  const { search = '' } = useLocalSearchParams<{ search?: string }>();
  const branch = useCurrentBranch();
  const query = usePrograms({ branchId: branch?.id, status: 'active' });
  if (!branch) return <NoBranch title={t('cards.join')} />;

  if (query.data?.length === 0) {
    return (
      <Screen title={t('cards.join')}>
        <ScrollBody>
          <NoPrograms title={t('programs.noneAtBranch')} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <QueryScreen title={t('cards.join')} query={query}>
      {(programs) => <JoinForm branchId={branch.id} programs={programs} search={search} />}
    </QueryScreen>
  );
}
