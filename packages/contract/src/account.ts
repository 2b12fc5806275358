import { z } from 'zod';
import { newPassword, typedPassword } from './auth';
import { email, requiredText } from './values';

export const accountErrors = {
  wrong_password: { status: 422, message: "That isn't your current password." },
  reset_code_invalid: {
    status: 422,
    message: 'This code is mistyped, already used or expired. Ask for a new one.',
  },
};

export const renameAccountInput = z.object({ displayName: requiredText(80) });
export type RenameAccountInput = z.infer<typeof renameAccountInput>;

export const changePasswordInput = z.object({ currentPassword: typedPassword, newPassword });
export type ChangePasswordInput = z.infer<typeof changePasswordInput>;

export const deleteAccountInput = z.object({ currentPassword: typedPassword });
export type DeleteAccountInput = z.infer<typeof deleteAccountInput>;

export const forgotPasswordInput = z.object({ email });
export type ForgotPasswordInput = z.infer<typeof forgotPasswordInput>;

export const resetPasswordInput = z.object({ code: requiredText(100), password: newPassword });
export type ResetPasswordInput = z.infer<typeof resetPasswordInput>;
