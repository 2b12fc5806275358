import type { AnalyticsQuery, Insight } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../i18n';
import { formatNumber, formatPercent, formatRating } from '../../lib/format';
import { openTab } from '../../lib/navigation';
import { colors, radius, space } from '../../theme';
import { Caption, Column, Icon, Text, Touchable, type IconName } from '../ui';
import { openWinBackCampaign } from './win-back';

interface Advice {
  icon: IconName;
  finding: string;
  act: () => void;
}

function adviceFor(insight: Insight, { days, branchId }: AnalyticsQuery): Advice {
  switch (insight.kind) {
    case 'inactiveCustomers':
      return {
        icon: 'people-outline',
        finding: i18n.t('insights.inactiveCustomers', { ...insight, shown: formatNumber(insight.count) }),
        act: () => openWinBackCampaign(insight.days, branchId),
      };
    case 'ratingFell':
      return {
        icon: 'star-half-outline',
        finding: i18n.t('insights.ratingFell', {
          before: formatRating(insight.previousRating),
          now: formatRating(insight.rating),
        }),
        act: () => router.push({ pathname: '/feedback', params: { days, lowRating: 'true' } }),
      };
    case 'branchSlowed':
      return {
        icon: 'trending-down-outline',
        finding: i18n.t('insights.branchSlowed', {
          name: insight.name,
          percent: formatPercent(insight.drop),
        }),
        act: () => router.push({ pathname: '/campaigns/new', params: { branchId: insight.branchId } }),
      };
    case 'frequentNoShows':
      return {
        icon: 'calendar-outline',
        finding: i18n.t('insights.frequentNoShows', { percent: formatPercent(insight.rate) }),
        act: () => openTab('/reservations'),
      };
    case 'rewardsExpiring':
      return {
        icon: 'gift-outline',
        finding: i18n.t('insights.rewardsExpiring', { ...insight, shown: formatNumber(insight.count) }),
        act: () => router.push('/rewards/expiring'),
      };
  }
}

export function Insights({ insights, filters }: { insights: Insight[]; filters: AnalyticsQuery }) {
  const { t } = useTranslation();
  if (insights.length === 0) return null;
  return (
    <View style={styles.card}>
      {insights.map((insight, index) => {
        const { icon, finding, act } = adviceFor(insight, filters);
        return (
          <Touchable key={insight.kind} onPress={act} style={[styles.row, index > 0 && styles.ruled]}>
            <Icon name={icon} color="secondaryOnNavy" size={22} />
            <Column gap="none" fill>
              <Text variant="label" color="onNavy">
                {finding}
              </Text>
              <Caption color="secondaryOnNavy">{t(`insights.actions.${insight.kind}`)}</Caption>
            </Column>
            <Icon name="chevron-forward" size={18} color="secondaryOnNavy" />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.margin,
    paddingVertical: space.tight,
    borderRadius: radius.card,
    backgroundColor: colors.navy,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap, paddingVertical: space.gap },
  ruled: { borderTopWidth: 1, borderColor: colors.hairlineOnNavy },
});
