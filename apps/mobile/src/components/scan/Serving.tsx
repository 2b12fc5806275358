import type { AppliedCampaign, StampResult } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCard } from '../../hooks/cards';
import { useAndroidBack } from '../../hooks/navigation';
import { formatDaysAgo } from '../../lib/format';
import { StampControls } from '../stamps/StampControls';
import {
  Avatar,
  Caption,
  Column,
  Icon,
  IconButton,
  Inline,
  QueryView,
  Screen,
  ScrollBody,
  Text,
  Touchable,
} from '../ui';
import { CampaignsAtCounter } from './CampaignsAtCounter';
import { CardAtCounter } from './CardAtCounter';

interface Props {
  cardId: string;
  campaigns: AppliedCampaign[];
  onStamped: (result: StampResult) => void;
  onDone: () => void;
}

export function Serving({ cardId, campaigns, onStamped, onDone }: Props) {
  const { t } = useTranslation();
  const query = useCard(cardId);
  useAndroidBack(onDone);

  return (
    <Screen
      isTab
      title={t('scan.customer')}
      action={<IconButton icon="close" label={t('scan.next')} onPress={onDone} />}
      footer={query.data && <StampControls card={query.data} onStamped={onStamped} />}
    >
      <ScrollBody>
        <QueryView query={query}>
          {(card) => (
            <>
              <Touchable onPress={() => router.push(`/cards/${card.id}`)}>
                <Inline>
                  <Avatar name={card.customer.displayName} />
                  <Column gap="none" fill>
                    <Text variant="section">{card.customer.displayName}</Text>
                    <Caption>{t('cards.lastVisit', { when: formatDaysAgo(card.lastVisitAt) })}</Caption>
                  </Column>
                  <Icon name="chevron-forward" color="outline" />
                </Inline>
              </Touchable>
              <CampaignsAtCounter campaigns={campaigns} />
              <CardAtCounter card={card} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
