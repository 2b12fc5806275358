import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollBody, type ScreenProps } from '../ui';

/** Stands in for a screen that works at one branch, when the member has none. */
export function NoBranch(frame: Pick<ScreenProps, 'title' | 'isTab'>) {
  const { t } = useTranslation();
  return (
    <Screen {...frame}>
      <ScrollBody>
        <EmptyState
          icon="location-outline"
          title={t('navigation.noBranchTitle')}
          message={t('navigation.noBranchMessage')}
        />
      </ScrollBody>
    </Screen>
  );
}
