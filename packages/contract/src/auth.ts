import { z } from 'zod';
import { branchSummarySchema } from './branches';
import { businessSchema } from './business';
import { roles } from './permissions';
import { staffMemberSchema } from './staff';
import { email, requiredText } from './values';

export const authErrors = {
  not_signed_in: { status: 401, message: 'Please sign in again.' },
  wrong_credentials: { status: 401, message: 'The email or password is wrong.' },
  no_active_business: { status: 403, message: 'No active business account.' },
  invitation_invalid: {
    status: 422,
    message: 'This invitation is mistyped, already used or expired. Ask for a new one.',
  },
  email_in_use: { status: 409, message: 'This email already has an account at another business.' },
};

export const typedPassword = z.string().min(1).max(200);
export const newPassword = z.string().min(8).max(200);

export const loginInput = z.object({ email, password: typedPassword });
export type LoginInput = z.infer<typeof loginInput>;

export const acceptInvitationInput = z.object({
  code: requiredText(100),
  displayName: requiredText(80),
  password: newPassword,
});
export type AcceptInvitationInput = z.infer<typeof acceptInvitationInput>;

export const refreshTokenInput = z.object({ refreshToken: requiredText(200) });

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

/** Who is signed in, where they work, and the branches that are theirs. */
export const membershipSchema = z.object({
  staff: staffMemberSchema,
  business: businessSchema,
  role: z.enum(roles),
  branches: z.array(branchSummarySchema),
});
export type Membership = z.infer<typeof membershipSchema>;

export const signedInSchema = membershipSchema.extend(tokensSchema.shape);
export type SignedIn = z.infer<typeof signedInSchema>;
