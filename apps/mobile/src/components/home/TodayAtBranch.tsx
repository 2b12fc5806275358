import type { BranchSummary } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSetup } from '../../hooks/business';
import { useToday } from '../../hooks/home';
import { formatLongDate, formatNumber } from '../../lib/format';
import { Caption, Figure, FigureGrid, QueryView, ScrollBody, Section } from '../ui';
import { GettingStarted } from './GettingStarted';
import { ScanShortcut } from './ScanShortcut';
import { Shortcuts } from './Shortcuts';

export function TodayAtBranch({ branch }: { branch: BranchSummary }) {
  const { t } = useTranslation();
  const query = useToday(branch.id);
  const { unfinished } = useSetup();

  return (
    <ScrollBody onRefresh={query.refetch}>
      {unfinished && <GettingStarted {...unfinished} />}
      <QueryView query={query}>
        {(today) => (
          <Section title={t('common.today')} action={<Caption>{formatLongDate(today.date)}</Caption>}>
            <FigureGrid>
              <Figure
                label={t('home.stamps')}
                value={formatNumber(today.stamps)}
                icon="ribbon-outline"
                tone="gold"
                onPress={() => router.push('/cards')}
              />
              <Figure
                label={t('home.redemptions')}
                value={formatNumber(today.redemptions)}
                icon="gift-outline"
                tone="gold"
                onPress={() => router.push('/rewards?status=used')}
              />
              <Figure
                label={t('home.orders')}
                value={formatNumber(today.orders)}
                icon="receipt-outline"
                onPress={() => router.navigate('/orders')}
              />
              <Figure
                label={t('home.reservations')}
                value={formatNumber(today.reservations)}
                icon="calendar-outline"
                onPress={() => router.navigate('/reservations')}
              />
            </FigureGrid>
          </Section>
        )}
      </QueryView>
      <ScanShortcut />
      <Shortcuts />
    </ScrollBody>
  );
}
