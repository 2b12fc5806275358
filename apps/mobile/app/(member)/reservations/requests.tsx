import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { RequestList } from '../../../src/components/reservations/RequestList';
import { useCurrentBranch } from '../../../src/hooks/membership';

export default function RequestsScreen() {
  const { t } = useTranslation();
  const branch = useCurrentBranch();
  return branch ? <RequestList branch={branch} /> : <NoBranch title={t('reservations.requests')} />;
}
