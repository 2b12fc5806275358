import { z } from 'zod';
import { roles } from './permissions';
import { id } from './values';

export const staffStatuses = ['active', 'invited', 'revoked'] as const;
export type StaffStatus = (typeof staffStatuses)[number];

export const staffMemberSchema = z.object({
  id,
  businessId: id,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(roles),
  branchIds: z.array(id),
  status: z.enum(staffStatuses),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;
