import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CampaignForm } from '../../../../src/components/campaigns/editor/CampaignForm';
import { withPermission } from '../../../../src/components/navigation/withPermission';
import { QueryScreen } from '../../../../src/components/ui';
import { useCampaign } from '../../../../src/hooks/campaigns';
import { valuesOf } from '../../../../src/lib/campaigns/form-values';

function EditCampaignScreen() {
  const { t } = useTranslation();
  const query = useCampaign(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryScreen title={t('campaigns.edit')} query={query}>
      {(campaign) => <CampaignForm campaign={campaign} values={valuesOf(campaign)} />}
    </QueryScreen>
  );
}

export default withPermission('campaigns.manage', EditCampaignScreen);
