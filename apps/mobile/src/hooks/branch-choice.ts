import type { BranchSummary } from '@mohur/contract';
import { usePreferences } from '../stores/preferences';
import { useActiveBranches, useMembership } from './membership';

/** The branch that reports are narrowed to. Without one, they cover all of the member's. */
export function useReportBranch(): BranchSummary | undefined {
  const reportBranchId = usePreferences((preferences) => preferences.reportBranchId);
  return useMembership().branches.find((branch) => branch.id === reportBranchId);
}

/** One choice serves every screen. The counter stays where it was for a choice that it can't work at. */
export function useChooseBranch() {
  const activeBranches = useActiveBranches();
  return (branchId: string | undefined) => {
    usePreferences.setState({ reportBranchId: branchId ?? null });
    if (activeBranches.some((branch) => branch.id === branchId)) usePreferences.setState({ branchId });
  };
}
