import type { Card, StampResult } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCardHistory } from '../../hooks/cards';
import { formatPhone } from '../../lib/format';
import { showToast } from '../../stores/toast';
import { CallButton } from '../customers/CallButton';
import { CardRewards } from '../rewards/CardRewards';
import { StampControls } from '../stamps/StampControls';
import { Button, Inline, PagedList, Screen, Section } from '../ui';
import { HistoryRow } from './HistoryRow';
import { StampCard } from './StampCard';

export function CardDetail({ card, onRefresh }: { card: Card; onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const history = useCardHistory(card.id);
  const { displayName, phone } = card.customer;

  function announceStamp({ stamp, issuedRewards }: StampResult) {
    const text = issuedRewards.length > 0 ? t('scan.completed') : t('stamps.added', { count: stamp.count });
    showToast({ kind: 'success', text });
  }

  return (
    <Screen
      title={displayName}
      subtitle={phone ? formatPhone(phone) : undefined}
      action={phone ? <CallButton phone={phone} /> : null}
      footer={<StampControls card={card} onStamped={announceStamp} />}
    >
      <PagedList
        query={{ ...history, refetch: () => Promise.all([history.refetch(), onRefresh()]) }}
        renderItem={(event) => <HistoryRow event={event} />}
        empty={null}
        header={
          <>
            <StampCard program={card.program} stamps={card.stamps} />
            <Inline gap="small" wrap>
              <Button
                compact
                fill
                variant="secondary"
                icon="qr-code-outline"
                label={t('cards.code')}
                onPress={() => router.push(`/cards/${card.id}/code`)}
              />
              <Button
                compact
                fill
                variant="secondary"
                icon="create-outline"
                label={t('common.edit')}
                onPress={() => router.push(`/cards/${card.id}/customer`)}
              />
            </Inline>
            <CardRewards rewards={card.rewards} />
            <Section title={t('cards.history')} />
          </>
        }
      />
    </Screen>
  );
}
