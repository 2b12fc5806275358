import type { Campaign } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLocalize } from '../../hooks/wording';
import { describeDates } from '../../lib/campaigns/wording';
import { dotted } from '../../lib/format';
import { Caption, Chevron, Column, Inline, Panel, Text, Thumbnail, Touchable } from '../ui';
import { CampaignPoster } from './CampaignPoster';
import { CampaignStatusTag, EffectTag, typeIcons } from './CampaignTags';

/** Only a campaign that is running gets the dark card, so those stand out in the list. */
export function CampaignRow({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const dates = describeDates(campaign);
  const audience = campaign.groupName ?? t('campaigns.audiences.all');
  const open = () => router.push(`/campaigns/${campaign.id}`);

  if (campaign.status === 'active') {
    return (
      <Touchable onPress={open}>
        <CampaignPoster campaign={campaign} caption={dotted(dates, audience)} />
      </Touchable>
    );
  }
  return (
    <Panel onPress={open}>
      <Inline>
        <Thumbnail url={campaign.coverUrl} icon={typeIcons[campaign.type]} size={48} />
        <Column gap="none" fill>
          <Text variant="strong">{localize(campaign.title)}</Text>
          <Caption>{dates}</Caption>
          <Caption numberOfLines={1}>{audience}</Caption>
        </Column>
        <Chevron />
      </Inline>
      <Inline gap="small" wrap>
        <CampaignStatusTag status={campaign.status} />
        <EffectTag effect={campaign} />
      </Inline>
    </Panel>
  );
}
