import type { InviteMemberInput, MemberAccess, StaffStatus, TeamMember } from '@mohur/contract';
import { api } from '../lib/api/client';
import { keepRecord, useAction, useList, useRecord } from './requests';

export const useTeam = (status?: StaffStatus) => useList<TeamMember>('/staff', { params: { status } });

export const useTeamMember = (id: string) => useRecord<TeamMember>(`/staff/${id}`);

export const useInviteMember = () =>
  useAction((input: InviteMemberInput) => api.post<TeamMember>('/staff', input));

export function useChangeMember(id: string) {
  const path = `/staff/${id}`;
  return useAction(
    async (access: MemberAccess) => keepRecord(path, await api.patch<TeamMember>(path, access)),
    { spares: () => path },
  );
}

export const useResendInvitation = (id: string) =>
  useAction(() => api.post<TeamMember>(`/staff/${id}/resend`));

export const useRevokeMember = (id: string) => useAction(() => api.post<TeamMember>(`/staff/${id}/revoke`));
