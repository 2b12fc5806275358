import { useTranslation } from 'react-i18next';
import { NoBranch } from '../../../src/components/branches/NoBranch';
import { MenuAtBranch } from '../../../src/components/menu/MenuAtBranch';
import { useCurrentBranch } from '../../../src/hooks/membership';

export default function MenuScreen() {
  const { t } = useTranslation();
  const branch = useCurrentBranch();
  return branch ? <MenuAtBranch branch={branch} /> : <NoBranch title={t('menu.title')} />;
}
