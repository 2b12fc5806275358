import { unusualStampingsADay, type AnalyticsQuery, type TeamAnalytics } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useTeamAnalytics } from '../../hooks/analytics';
import { formatDate } from '../../lib/format';
import { Caption, EmptyState, Panel, QueryView, Row, RowGroup, ScrollBody, Section } from '../ui';
import { ShareBars } from './ShareBars';

function UnusualCards({ unusualCards }: Pick<TeamAnalytics, 'unusualCards'>) {
  const { t } = useTranslation();
  if (unusualCards.length === 0) return null;
  return (
    <Section title={t('analytics.unusualCards')}>
      <Caption>{t('analytics.unusualCardsHint', { times: unusualStampingsADay })}</Caption>
      <RowGroup>
        {unusualCards.map(({ cardId, customerName, staffId, staffName, date, times }) => (
          <Row
            key={`${cardId} ${staffId}`}
            icon="alert-circle-outline"
            label={customerName}
            detail={t('analytics.unusualCard', {
              name: staffName || t('activity.formerMember'),
              times,
              date: formatDate(date),
            })}
            onPress={() => router.push(`/cards/${cardId}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function StampsByMember({ staff }: Pick<TeamAnalytics, 'staff'>) {
  const { t } = useTranslation();
  if (staff.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('analytics.nothingInPeriod')}
        message={t('analytics.noStamps')}
      />
    );
  }
  return (
    <Section title={t('analytics.stampsByMember')}>
      <Panel>
        <ShareBars
          shares={staff.map(({ staffId, name, stamps }) => ({
            key: staffId,
            label: name || t('activity.formerMember'),
            value: stamps,
            color: 'gold',
          }))}
        />
      </Panel>
    </Section>
  );
}

export function TeamReport({ filters }: { filters: AnalyticsQuery }) {
  const query = useTeamAnalytics(filters);
  return (
    <ScrollBody onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ staff, unusualCards }) => (
          <>
            <UnusualCards unusualCards={unusualCards} />
            <StampsByMember staff={staff} />
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}
