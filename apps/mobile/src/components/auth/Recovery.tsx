import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { clearCachedData } from '../../lib/session';
import { answerQuestion } from '../../stores/confirmation';
import { hideToast } from '../../stores/toast';
import { EmptyState } from '../ui';
import { Welcome } from './Welcome';

/** Follows a render error. A saved answer may be the cause, and would be again after a restart. */
export function Recovery({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  const { t } = useTranslation();

  async function startAgain() {
    hideToast();
    answerQuestion(false);
    await clearCachedData();
    await retry();
  }

  return (
    <Welcome>
      <EmptyState
        icon="construct-outline"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('recovery.action'), icon: 'refresh', onPress: startAgain }}
      />
    </Welcome>
  );
}
