import { coversBranches, mayHaveBeenSeen, type Campaign, type CampaignResults } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/membership';
import { useLocalize } from '../../hooks/wording';
import { describeDates } from '../../lib/campaigns/wording';
import { SharedNotice } from '../branches/SharedNotice';
import { SendPushButton } from '../pushes/SendPushButton';
import { IconButton, Inline, QueryView, Screen, ScrollBody, Section, Text, type Readable } from '../ui';
import { DeleteButton, EndButton, PublishButton } from './CampaignActions';
import { CampaignFacts } from './CampaignFacts';
import { CampaignPoster } from './CampaignPoster';
import { Results } from './Results';

interface Props {
  campaign: Campaign;
  results: Readable<CampaignResults>;
  onRefresh: () => Promise<unknown>;
}

export function CampaignDetail({ campaign, results, onRefresh }: Props) {
  const { t } = useTranslation();
  const body = useLocalize()(campaign.body);
  const isOwn = coversBranches(useMembership().staff, campaign.branchIds);
  const canChange = isOwn && campaign.status !== 'ended';
  const isOut = mayHaveBeenSeen(campaign);
  const edit = () => router.push(`/campaigns/${campaign.id}/edit`);

  const actions = (
    <Inline gap="small" wrap>
      <SendPushButton campaign={campaign} />
      {campaign.status === 'draft' && <PublishButton campaign={campaign} />}
    </Inline>
  );

  return (
    <Screen
      title={t('campaigns.one')}
      action={canChange && <IconButton icon="create-outline" label={t('campaigns.edit')} onPress={edit} />}
      footer={canChange && actions}
    >
      <ScrollBody onRefresh={onRefresh}>
        <CampaignPoster campaign={campaign} caption={describeDates(campaign)} />
        {body ? <Text>{body}</Text> : null}
        {!isOwn && <SharedNotice />}
        {isOut && (
          <Section title={t('campaigns.results')}>
            <QueryView query={results}>
              {(figures) => <Results campaign={campaign} results={figures} />}
            </QueryView>
          </Section>
        )}
        <CampaignFacts campaign={campaign} />
        {canChange && (isOut ? <EndButton campaign={campaign} /> : <DeleteButton campaign={campaign} />)}
      </ScrollBody>
    </Screen>
  );
}
