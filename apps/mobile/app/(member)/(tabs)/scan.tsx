import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { Counter } from '../../../src/components/scan/Counter';
import { useCurrentBranch } from '../../../src/hooks/membership';

export default function ScanScreen() {
  const { t } = useTranslation();
  const branch = useCurrentBranch();
  return branch ? <Counter branch={branch} /> : <NoBranch isTab title={t('navigation.scan')} />;
}
