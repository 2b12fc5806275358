import { useTranslation } from 'react-i18next';
import { useTargetImpact } from '../../hooks/programs';
import { Notice } from '../ui';

export function TargetImpactNotice({
  programId,
  stampsRequired,
}: {
  programId: string;
  stampsRequired: number;
}) {
  const { t } = useTranslation();
  const impact = useTargetImpact(programId, stampsRequired).data;
  if (!impact) return null;

  const affected = t('programs.affects', { count: impact.openCards });
  if (impact.rewardsDue === 0) return <Notice message={affected} />;
  return (
    <Notice
      tone="gold"
      icon="gift-outline"
      message={`${affected} ${t('programs.issues', { count: impact.rewardsDue })}`}
    />
  );
}
