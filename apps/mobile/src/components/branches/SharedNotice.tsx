import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';

/** Says why a manager can't change something that also serves branches they don't have. */
export function SharedNotice() {
  const { t } = useTranslation();
  return <Notice icon="lock-closed-outline" message={t('common.sharedWithOtherBranches')} />;
}
