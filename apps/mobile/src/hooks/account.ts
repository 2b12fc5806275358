import type {
  ChangePasswordInput,
  DeleteAccountInput,
  ForgotPasswordInput,
  Membership,
  RenameAccountInput,
  ResetPasswordInput,
  SignedIn,
} from '@mohur/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { announceSuccess } from '../lib/announcements';
import { api } from '../lib/api/client';
import { beginSession, endSession, keepMembership } from '../lib/session';
import { useAction } from './requests';

export const useRenameAccount = () =>
  useAction((input: RenameAccountInput) => api.patch<Membership>('/me', input).then(keepMembership));

export const useChangePassword = () =>
  useMutation({ mutationFn: (input: ChangePasswordInput) => api.post('/me/password', input) });

export function useDeleteAccount() {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (input: DeleteAccountInput) => api.post('/me/delete', input),
    async onSuccess() {
      await endSession('signedOut');
      announceSuccess(t('account.deleted'));
    },
  });
}

export const useForgotPassword = () =>
  useMutation({ mutationFn: (input: ForgotPasswordInput) => api.post('/auth/forgot-password', input) });

export function useResetPassword() {
  return useMutation({
    mutationFn: (input: ResetPasswordInput) =>
      api.post<SignedIn>('/auth/reset-password', input).then(beginSession),
  });
}
