import { campaignStatuses, type CampaignStatus } from '@mohur/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CampaignRow } from '../../../src/components/campaigns/CampaignRow';
import { withPermission } from '../../../src/components/navigation/withPermission';
import { AddButton, ChipTabs, EmptyState, PagedList, Screen } from '../../../src/components/ui';
import { useCampaigns } from '../../../src/hooks/campaigns';

function CampaignsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<CampaignStatus>();
  const campaigns = useCampaigns(status);
  const choices = [
    { value: undefined, label: t('common.all') },
    ...campaignStatuses.map((value) => ({ value, label: t(`campaigns.statuses.${value}`) })),
  ];

  return (
    <Screen
      title={t('campaigns.title')}
      footer={campaigns.data?.length !== 0 && <AddButton href="/campaigns/new" label={t('campaigns.add')} />}
      toolbar={<ChipTabs choices={choices} value={status} onChange={setStatus} />}
    >
      <PagedList
        query={campaigns}
        renderItem={(campaign) => <CampaignRow campaign={campaign} />}
        kindOf={(campaign) => campaign.status}
        empty={
          <EmptyState
            icon="megaphone-outline"
            title={t(`campaigns.emptyTitles.${status ?? 'all'}`)}
            message={t('campaigns.emptyMessage')}
            action={{ label: t('campaigns.addFirst'), onPress: () => router.push('/campaigns/new') }}
          />
        }
      />
    </Screen>
  );
}

export default withPermission('campaigns.manage', CampaignsScreen);
