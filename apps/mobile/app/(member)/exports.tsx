import type { ExportKind, ExportQuery } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportBranchPicker } from '../../src/components/branches/BranchPicker';
import { ExportKinds } from '../../src/components/exports/ExportKinds';
import { ExportPeriod } from '../../src/components/exports/ExportPeriod';
import { withPermission } from '../../src/components/navigation/withPermission';
import { Button, Caption, Screen, ScrollBody } from '../../src/components/ui';
import { useReportBranch } from '../../src/hooks/branch-choice';
import { useShareExport } from '../../src/hooks/exports';
import { useIsOffline } from '../../src/stores/offline';

function ExportScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ExportKind>('customers');
  const branchId = useReportBranch()?.id;
  const [days, setDays] = useState<ExportQuery['days']>();
  const sharing = useShareExport();
  const isOffline = useIsOffline();

  return (
    <Screen
      title={t('exporting.title')}
      action={<ReportBranchPicker />}
      footer={
        <>
          <ExportPeriod kind={kind} days={days} onChange={setDays} />
          <Button
            label={t(sharing.isPending ? 'exporting.preparing' : 'exporting.share')}
            icon="share-outline"
            busy={sharing.isPending}
            disabled={isOffline}
            onPress={() => sharing.mutate({ kind, branchId, days })}
          />
        </>
      }
    >
      <ScrollBody>
        <ExportKinds value={kind} onChange={setKind} />
        <Caption>{t('exporting.format')}</Caption>
      </ScrollBody>
    </Screen>
  );
}

export default withPermission('exports.run', ExportScreen);
