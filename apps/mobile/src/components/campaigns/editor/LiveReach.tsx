import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReach } from '../../../hooks/campaigns';
import type { CampaignFormState } from '../../../lib/campaigns/form-values';
import { dotted, formatNumber } from '../../../lib/format';
import { describeCustomerCount } from '../../../lib/groups/wording';
import { Caption } from '../../ui';

export function LiveReach({ form }: { form: CampaignFormState }) {
  const { t } = useTranslation();
  const [branchIds, audienceType, groupId] = useWatch({
    control: form.control,
    name: ['branchIds', 'audienceType', 'groupId'],
  });
  const reach = useReach({ branchIds, audienceType, groupId });
  if (!reach) return null;
  return (
    <Caption color="navy" centered aria-live="polite">
      {dotted(
        describeCustomerCount(reach.customers),
        t('campaigns.reachable', { number: formatNumber(reach.recipients) }),
      )}
    </Caption>
  );
}
