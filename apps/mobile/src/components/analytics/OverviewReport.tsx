import type { Analytics, AnalyticsQuery } from '@mohur/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useAnalytics } from '../../hooks/analytics';
import { openTab } from '../../lib/navigation';
import { space } from '../../theme';
import { bodyPadding, EmptyState, FigureGrid, QueryView, Section, usePullToRefresh } from '../ui';
import { figureNames, useFigureLooks, type FigureName } from './figures';
import { FigureTile } from './FigureTile';
import { Insights } from './Insights';
import { TrendPanel } from './TrendPanel';

const isQuiet = ({ totals, previous }: Analytics) =>
  figureNames.every((name) => !totals[name] && !previous[name]);

function QuietPeriod() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t('analytics.nothingInPeriod')}
      message={t('analytics.quietHint')}
      action={{
        label: t('home.scan'),
        icon: 'scan-outline',
        onPress: () => openTab('/scan'),
      }}
    />
  );
}

interface AllFiguresProps {
  analytics: Analytics;
  charted: FigureName;
  onChart: (name: FigureName) => void;
}

function AllFigures({ analytics, charted, onChart }: AllFiguresProps) {
  const { t } = useTranslation();
  const looks = useFigureLooks();
  return (
    <Section title={t('analytics.allFigures')}>
      <FigureGrid>
        {figureNames.map((name) => (
          <FigureTile
            key={name}
            label={t(`analytics.figures.${name}`)}
            look={looks[name]}
            total={analytics.totals[name]}
            previous={analytics.previous[name]}
            selected={name === charted}
            onPress={() => onChart(name)}
          />
        ))}
      </FigureGrid>
    </Section>
  );
}

export function OverviewReport({ filters }: { filters: AnalyticsQuery }) {
  const query = useAnalytics(filters);
  const pull = usePullToRefresh(query.refetch);
  const looks = useFigureLooks();
  const page = useRef<ScrollView>(null);
  const [charted, setCharted] = useState<FigureName>('stamps');

  function chart(name: FigureName) {
    setCharted(name);
    page.current?.scrollTo({ y: 0 });
  }

  return (
    <ScrollView ref={page} contentContainerStyle={styles.page} refreshControl={<RefreshControl {...pull} />}>
      <QueryView query={query}>
        {(analytics) => (
          <>
            {isQuiet(analytics) ? (
              <QuietPeriod />
            ) : (
              <TrendPanel
                key={`${charted} ${filters.days} ${filters.branchId}`}
                name={charted}
                look={looks[charted]}
                total={analytics.totals[charted]}
                previous={analytics.previous[charted]}
                days={analytics.series.map((day) => ({ date: day.date, value: day[charted] }))}
              />
            )}
            <Insights insights={analytics.insights} filters={filters} />
            {!isQuiet(analytics) && <AllFigures analytics={analytics} charted={charted} onChart={chart} />}
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { ...bodyPadding, flexGrow: 1, gap: space.margin },
});
