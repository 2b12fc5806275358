import { deliveryStatuses, type DeliveryCounts, type Instant } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { formatDateTime, formatNumber, onPhoneClock } from '../../lib/format';
import { Caption, Column, Inline, Panel, ProgressTrack, Text } from '../ui';

export function PushProgress({ sentAt, counts }: { sentAt: Instant; counts: DeliveryCounts }) {
  const { t } = useTranslation();
  const settled = counts.sent + counts.failed;

  return (
    <Panel>
      <Inline>
        <Text variant="strong" fill>
          {t('pushes.one')}
        </Text>
        <Caption>{formatDateTime(onPhoneClock(sentAt))}</Caption>
      </Inline>
      {counts.queued > 0 && <ProgressTrack share={settled / (settled + counts.queued)} />}
      <Inline gap="small">
        {deliveryStatuses.map((status) => {
          const label = t(`pushes.statuses.${status}`);
          const count = formatNumber(counts[status]);
          return (
            <Column key={status} gap="none" fill accessible aria-label={`${label}: ${count}`}>
              <Text variant="section" color={status === 'failed' && counts.failed > 0 ? 'danger' : 'navy'}>
                {count}
              </Text>
              <Caption>{label}</Caption>
            </Column>
          );
        })}
      </Inline>
    </Panel>
  );
}
