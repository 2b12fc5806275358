import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CampaignDetail } from '../../../../src/components/campaigns/CampaignDetail';
import { withPermission } from '../../../../src/components/navigation/withPermission';
import { QueryScreen } from '../../../../src/components/ui';
import { useCampaign, useCampaignResults } from '../../../../src/hooks/campaigns';

function CampaignScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCampaign(id);
  const results = useCampaignResults(id, query.data);
  const refresh = () => Promise.all([query.refetch(), results.refetch()]);

  return (
    <QueryScreen title={t('campaigns.one')} query={query}>
      {(campaign) => <CampaignDetail campaign={campaign} results={results} onRefresh={refresh} />}
    </QueryScreen>
  );
}

export default withPermission('campaigns.manage', CampaignScreen);
