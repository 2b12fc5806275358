import type { ListedReward } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { formatDate, onPhoneClock } from '../../lib/format';
import { CallButton } from '../customers/CallButton';
import { CustomerLine } from '../customers/CustomerLine';
import { Caption, Inline, Panel, Tag } from '../ui';

export function ExpiringRewardRow({ reward }: { reward: ListedReward }) {
  const { t } = useTranslation();
  const { customerName, customerPhone, rewardText, expiresAt } = reward;

  return (
    <Panel>
      <CustomerLine
        customer={{ displayName: customerName, phone: customerPhone }}
        trailing={customerPhone ? <CallButton phone={customerPhone} /> : null}
      />
      <Inline gap="small">
        {expiresAt ? (
          <Tag
            tone="gold"
            icon="gift-outline"
            label={t('rewards.until', { date: formatDate(onPhoneClock(expiresAt)) })}
          />
        ) : null}
        <Caption fill>{rewardText}</Caption>
      </Inline>
    </Panel>
  );
}
