import { useTranslation } from 'react-i18next';
import { ActivityRow } from '../../src/components/activity/ActivityRow';
import { withPermission } from '../../src/components/navigation/withPermission';
import { EmptyState, PagedList, Screen } from '../../src/components/ui';
import { useActivity } from '../../src/hooks/activity';

function ActivityScreen() {
  const { t } = useTranslation();
  const activity = useActivity();

  return (
    <Screen title={t('activity.title')}>
      <PagedList
        query={activity}
        renderItem={(entry) => <ActivityRow entry={entry} />}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('activity.emptyTitle')}
            message={t('activity.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

export default withPermission('activity.view', ActivityScreen);
