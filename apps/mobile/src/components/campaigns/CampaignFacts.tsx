import type { Campaign } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/membership';
import { describeHours } from '../../lib/campaigns/wording';
import { dotted, formatDateTime, onPhoneClock } from '../../lib/format';
import { Row, RowGroup } from '../ui';

export function CampaignFacts({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const { startAt, endAt, endedAt, branchIds, groupId } = campaign;
  const ownBranches = useMembership().branches.filter((branch) => branchIds.includes(branch.id));
  const otherCount = branchIds.length - ownBranches.length;

  return (
    <RowGroup>
      <Row icon="play-outline" label={t('campaigns.start')} detail={formatDateTime(onPhoneClock(startAt))} />
      <Row
        icon="flag-outline"
        label={t(endedAt ? 'campaigns.endedEarly' : 'campaigns.end')}
        detail={formatDateTime(onPhoneClock(endedAt ?? endAt))}
      />
      <Row icon="time-outline" label={t('campaigns.daysAndHours')} detail={describeHours(campaign)} />
      <Row
        icon="storefront-outline"
        label={t('common.branches')}
        detail={dotted(
          ...ownBranches.map((branch) => branch.name),
          otherCount > 0 && t('campaigns.otherBranches', { count: otherCount }),
        )}
      />
      <Row
        icon="people-outline"
        label={t('campaigns.audience')}
        detail={campaign.groupName ?? t('campaigns.audiences.all')}
        onPress={groupId ? () => router.push(`/groups/${groupId}`) : undefined}
      />
    </RowGroup>
  );
}
