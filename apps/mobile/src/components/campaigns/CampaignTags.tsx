import type { CampaignStatus } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { describeEffect, type Effect } from '../../lib/campaigns/wording';
import { Tag } from '../ui';

export const typeIcons = {
  bonus: 'flash-outline',
  discount: 'pricetag-outline',
  offer: 'gift-outline',
} as const;

const statusIcons = {
  active: 'radio-button-on',
  scheduled: 'time-outline',
  draft: 'create-outline',
  ended: 'checkmark-done',
} as const;

export function CampaignStatusTag({ status }: { status: CampaignStatus }) {
  const { t } = useTranslation();
  const tone = status === 'active' ? 'success' : 'neutral';
  return <Tag label={t(`campaigns.statuses.${status}`)} icon={statusIcons[status]} tone={tone} />;
}

export function EffectTag({ effect }: { effect: Effect }) {
  const tone = effect.type === 'bonus' ? 'gold' : 'neutral';
  return <Tag label={describeEffect(effect)} icon={typeIcons[effect.type]} tone={tone} />;
}
