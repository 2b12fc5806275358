import type { BranchSummary } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useChooseBranch, useReportBranch } from '../../hooks/branch-choice';
import { useActiveBranches, useCurrentBranch, useMembership } from '../../hooks/membership';
import { ChoicePill, type Choice } from '../ui';

type BranchChoice = Choice<string | undefined>;

const choiceOf = ({ id, name }: BranchSummary): BranchChoice => ({
  value: id,
  label: name,
  icon: 'location-outline',
});

/** For a screen that works at one branch. */
export function BranchPicker() {
  const { t } = useTranslation();
  const branches = useActiveBranches();
  const current = useCurrentBranch();
  const choose = useChooseBranch();
  if (!current) return null;

  return (
    <ChoicePill
      label={t('common.branch')}
      choices={branches.map(choiceOf)}
      value={current.id}
      onChange={choose}
    />
  );
}

/** For a report, which can also cover every branch, or a deactivated one. */
export function ReportBranchPicker() {
  const { t } = useTranslation();
  const { branches } = useMembership();
  const current = useReportBranch();
  const choose = useChooseBranch();
  if (branches.length < 2) return null;

  const everyBranch: BranchChoice = { value: undefined, label: t('common.allBranches'), icon: 'map-outline' };
  return (
    <ChoicePill
      label={t('common.branch')}
      choices={[everyBranch, ...branches.map(choiceOf)]}
      value={current?.id}
      onChange={choose}
    />
  );
}
