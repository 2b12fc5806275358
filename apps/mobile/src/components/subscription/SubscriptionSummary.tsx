import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dotted, formatDate, onPhoneClock } from '../../lib/format';
import type { SubscriptionDetails } from '../../lib/subscription-source';
import { colors } from '../../theme';
import { Caption, Column, Inline, Notice, Panel, Row, RowGroup, Tag, Text } from '../ui';

const looks = {
  active: { tone: 'success', icon: 'checkmark-circle' },
  past_due: { tone: 'danger', icon: 'alert-circle' },
  canceled: { tone: 'neutral', icon: 'close-circle' },
} as const;

export function SubscriptionSummary({ subscription }: { subscription: SubscriptionDetails }) {
  const { t } = useTranslation();
  const { plan, status, currentPeriodEnd, cardBrand, last4 } = subscription;
  const card = dotted(cardBrand, last4 && t('subscription.cardEnding', { last4 }));

  return (
    <>
      <Panel style={styles.plan}>
        <Column gap="none">
          <Caption color="secondaryOnNavy">{t('subscription.plan')}</Caption>
          <Text variant="title" color="onNavy">
            {plan}
          </Text>
        </Column>
        <Inline>
          <Tag label={t(`subscription.${status}.label`)} {...looks[status]} />
        </Inline>
      </Panel>
      <Notice
        tone={status === 'past_due' ? 'danger' : 'neutral'}
        message={t(`subscription.${status}.advice`)}
      />
      <RowGroup>
        <Row
          icon="calendar-outline"
          label={t(`subscription.${status}.date`)}
          detail={formatDate(onPhoneClock(currentPeriodEnd))}
        />
        <Row
          icon="card-outline"
          label={t('subscription.paymentMethod')}
          detail={card || t('subscription.noCard')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  plan: { borderColor: colors.navy, backgroundColor: colors.navy },
});
