import { can, type BranchSummary, type Membership, type Permission } from '@mohur/contract';
import { useQuery } from '@tanstack/react-query';
import { i18n } from '../i18n';
import { api } from '../lib/api/client';
import { membershipQueryKey, queryClient } from '../lib/api/query-client';
import { keepMembership } from '../lib/session';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { showToast } from '../stores/toast';

export function useMembership(): Membership {
  const membership = useSession((session) => session.membership);
  if (!membership) throw new Error('This screen needs someone signed in.');
  return membership;
}

export const useCan = (permission: Permission) => can(useMembership().role, permission);

export const useActiveBranches = () => useMembership().branches.filter((branch) => branch.active);

export const useActiveBranchIds = () => useActiveBranches().map((branch) => branch.id);

export const useBranchName = (branchId: string | undefined) =>
  useMembership().branches.find((branch) => branch.id === branchId)?.name;

/** The remembered branch while it is still the member's, and otherwise their first. */
export function useCurrentBranch(): BranchSummary | undefined {
  const branches = useActiveBranches();
  const branchId = usePreferences((preferences) => preferences.branchId);
  return branches.find((branch) => branch.id === branchId) ?? branches[0];
}

function hasLostAccess(before: Membership, after: Membership) {
  return (
    before.role !== after.role || before.staff.branchIds.some((id) => !after.staff.branchIds.includes(id))
  );
}

async function reloadMembership(signal: AbortSignal) {
  const membership = await api.get<Membership>('/me', {}, signal);
  const before = useSession.getState().membership;
  await keepMembership(membership);
  if (before && hasLostAccess(before, membership)) {
    void queryClient.resetQueries({ predicate: (query) => !query.meta?.background });
    showToast({ kind: 'news', text: i18n.t('recovery.accessChanged') });
  }
  return membership;
}

/** Follows changes that an owner makes to this member's role and branches. */
export function useMembershipWatch() {
  useQuery({
    queryKey: membershipQueryKey,
    queryFn: ({ signal }) => reloadMembership(signal),
    refetchInterval: 60_000,
    notifyOnChangeProps: [],
    meta: { background: true },
  });
}

/** Reads it now, in place of an older read still on its way. Never fails: the watch tries again by itself. */
export const refreshMembership = () => queryClient.refetchQueries({ queryKey: membershipQueryKey });

/** For a write that changes the business or its branches, so that the next screen already knows. */
export async function withFreshMembership<Answer>(write: Promise<Answer>): Promise<Answer> {
  const answer = await write;
  await refreshMembership();
  return answer;
}
